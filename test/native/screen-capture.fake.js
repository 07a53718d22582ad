const { codedError, isIos } = require('./device');

const appWindow = {};

const mockScreenCapture = {
  async preventScreenCapture() {
    if (!appWindow.attached) throw codedError(isIos ? 'ERR_NO_KEY_WINDOW' : 'ERR_MISSING_ACTIVITY');
    appWindow.secure = true;
  },
  allowScreenCapture: async () => void (appWindow.secure = false),
  ...(isIos && { enableAppSwitcherProtection: async (blur) => void (appWindow.switcherBlur = blur) }),
};

jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => ({
  __esModule: true,
  default: mockScreenCapture,
}));

beforeEach(() => void Object.assign(appWindow, { attached: true, secure: false, switcherBlur: 0 }));

module.exports = { appWindow };
