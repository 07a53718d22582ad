/** expo-file-system's native module, over the fake disk. The library's own JavaScript runs on top. */
const { posix } = require('node:path');

const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');
const { faults } = require('./faults.fake');

/** Android parses each URI with java.net.URI, which is stricter than the URL class that escaped it. */
const ILLEGAL_IN_JAVA = /[\s"<>[\\\]^`{|}]/;

class Entry {
  constructor(uri) {
    this.location = uri.replace(/\/$/, '');
  }

  get path() {
    faults.assertAlive();
    if (!isIos && ILLEGAL_IN_JAVA.test(this.location)) throw new Error('Illegal character in path');
    return disk.pathOf(this.location);
  }

  validatePath() {
    if (!this.location.startsWith('file://')) throw new Error(`URI is not absolute: ${this.location}`);
  }

  beginCreating({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite)
      throw codedError(isIos ? 'ERR_FILE_ALREADY_EXISTS' : 'ERR_UNABLE_TO_CREATE');
    if (!intermediates && !disk.isFolder(posix.dirname(this.path))) throw codedError('ERR_UNABLE_TO_CREATE');
    faults.step(`create ${this.path}`);
    if (this.exists) disk.remove(this.path);
  }

  delete() {
    if (!this.exists) throw codedError('ERR_UNABLE_TO_DELETE');
    faults.step(`delete ${this.path}`);
    disk.remove(this.path);
  }
}

class FileHandle {
  offset = 0;

  constructor(file, mode) {
    Object.assign(this, { file, mode });
  }

  readBytes(length) {
    if (this.mode !== 'r') throw codedError('ERR_UNABLE_TO_READ_HANDLE');
    const bytes = disk.read(this.file.path, this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    if (this.mode !== 'wa') throw codedError('ERR_UNABLE_TO_WRITE_HANDLE');
    disk.append(this.file.path, bytes);
  }

  close() {
    this.mode = 'closed';
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return this.location;
  }

  get exists() {
    return disk.isFile(this.path);
  }

  get size() {
    return this.exists ? this.bytesSync().length : null;
  }

  create(options) {
    this.beginCreating(options);
    disk.write(this.path, []);
  }

  open(mode) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return new FileHandle(this, mode);
  }

  bytesSync() {
    return disk.read(this.path);
  }

  async bytes() {
    return this.bytesSync();
  }

  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${this.location}/`;
  }

  get exists() {
    return disk.isFolder(this.path);
  }

  create(options) {
    if (options?.idempotent && this.exists) return;
    this.beginCreating(options);
    disk.makeFolder(this.path);
  }

  listAsRecords() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    return disk.children(this.path).map((uri) => ({ uri, isDirectory: disk.isFolder(uri) }));
  }
}

const mockFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: disk.roots.document,
  cacheDirectory: disk.roots.cache,
  get availableDiskSpace() {
    return disk.free;
  },
};

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: mockFileSystem,
}));
