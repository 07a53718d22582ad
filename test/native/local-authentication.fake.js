const { isIos } = require('./device');

const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** `level` 0 is a phone with no screen lock. `accepts` may be a promise, which keeps the prompt open. */
const screenLock = {};

const mockAuthentication = {
  SecurityLevel,
  getEnrolledLevelAsync: async () => screenLock.level,

  async authenticateAsync(options) {
    if (options.promptMessage === '') throw new Error('`options.promptMessage` must be a non-empty string');
    if (screenLock.level === SecurityLevel.NONE) {
      return { success: false, error: isIos ? 'passcode_not_set' : 'not_enrolled' };
    }
    screenLock.prompts.push(options);
    return (await screenLock.accepts) ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

jest.mock('expo-local-authentication', () => mockAuthentication);

beforeEach(() => void Object.assign(screenLock, { level: SecurityLevel.SECRET, accepts: true, prompts: [] }));

module.exports = { screenLock };
