const { basename } = require('node:path');

const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');

/** `shared` holds `{ uri, name, bytes, options }` for each time that the sheet opened. */
const shareSheet = { shared: [] };

const mockSharing = {
  async shareAsync(uri, options) {
    if (!uri.startsWith('file://') || !disk.isFile(uri)) {
      throw codedError(isIos ? 'ERR_FILE_PERMISSION' : 'ERR_SHARING_INVALID_ARGS');
    }
    shareSheet.shared.push({ uri, name: basename(disk.pathOf(uri)), bytes: disk.read(uri), options });
  },
};

jest.mock('expo-sharing', () => mockSharing);

beforeEach(() => void (shareSheet.shared = []));

module.exports = { shareSheet };
