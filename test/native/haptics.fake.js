const { isIos } = require('./device');

/** The effects that reached the native module, by its own names. */
const vibrator = { played: [] };

async function play(effect = 'selection') {
  vibrator.played.push(effect);
}

const mockHaptics = {
  impactAsync: play,
  notificationAsync: play,
  selectionAsync: play,
  ...(!isIos && { performHapticsAsync: play }),
};

jest.mock('../../node_modules/expo-haptics/src/ExpoHaptics', () => ({
  __esModule: true,
  default: mockHaptics,
}));

beforeEach(() => void (vibrator.played = []));

module.exports = { vibrator };
