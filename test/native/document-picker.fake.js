const { randomUUID } = require('node:crypto');
const { extname } = require('node:path');

const { isIos } = require('./device');
const { disk } = require('./disk.fake');

const INBOX = `${disk.roots.temporary}app.id-Inbox/`;

const documentPicker = {
  /** `[{ name, bytes }]`. None cancels. */
  chosen: [],
  /** iOS does this by itself, about a minute after a pick. */
  emptyInbox: () => disk.remove(INBOX),
};

function assetOf({ name, bytes }, copyToCache) {
  const systemUri = isIos ? INBOX + encodeURIComponent(name) : `content://documents/${randomUUID()}`;
  const cacheUri = `${disk.roots.cache}DocumentPicker/${randomUUID()}${extname(name)}`;
  if (isIos) disk.write(systemUri, bytes);
  if (copyToCache) disk.write(cacheUri, bytes);
  return { uri: copyToCache ? cacheUri : systemUri, name, size: bytes.length };
}

const mockDocumentPicker = {
  async getDocumentAsync({ multiple = false, copyToCacheDirectory = true }) {
    const chosen = documentPicker.chosen.slice(0, multiple ? Infinity : 1);
    if (chosen.length === 0) return { canceled: true, assets: null };
    return { canceled: false, assets: chosen.map((file) => assetOf(file, copyToCacheDirectory)) };
  },
};

jest.mock('expo-document-picker', () => mockDocumentPicker);

beforeEach(() => void (documentPicker.chosen = []));

module.exports = { documentPicker };
