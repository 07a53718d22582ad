/** The phone's storage, in memory. Every call takes a file:// URI or a bare path. */
const { posix } = require('node:path');

const { isIos } = require('./device');
const { faults } = require('./faults.fake');

const CAPACITY = 64e9;
const CONTAINER = 'var/mobile/Containers/Data/Application/APP';
const EXTERNAL = 'file:///storage/emulated/0/Android/data/app';

const roots = isIos
  ? {
      document: `file:///${CONTAINER}/Documents/`,
      cache: `file:///${CONTAINER}/Library/Caches/`,
      temporary: `file:///private/${CONTAINER}/tmp/`,
    }
  : {
      document: 'file:///data/user/0/app/files/',
      cache: 'file:///data/user/0/app/cache/',
      temporary: 'file:///data/user/0/app/cache/',
      externalFiles: `${EXTERNAL}/files/`,
      externalCache: `${EXTERNAL}/cache/`,
    };

/** Bytes by path. An open database is a function that gives its bytes. */
const contents = new Map();
const folders = new Set();

function pathOf(uri) {
  const path = uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
  if (!path.startsWith('/')) throw new Error(`Not a local file: ${uri}`);
  return posix.resolve(path).replace(/^\/private\//, '/');
}

const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
const isWithin = (path, folder) => `${path}/`.startsWith(posix.join(folder, '/'));

const disk = {
  roots,
  pathOf,
  uriOf,
  /** What the app's own writes may still take. */
  free: CAPACITY,
  /** Paths of the folders that iOS leaves out of its backups. */
  excludedFromBackup: new Set(),

  fill: (bytesLeft = 0) => void (disk.free = bytesLeft),
  makeRoom: () => void (disk.free = CAPACITY),

  isFile: (uri) => contents.has(pathOf(uri)),
  isFolder: (uri) => folders.has(pathOf(uri)),

  /** The URI of every file under a folder, or on the whole phone. */
  list: (folder = '/') =>
    [...contents.keys()]
      .filter((path) => isWithin(path, pathOf(folder)))
      .sort()
      .map(uriOf),

  children: (folder) =>
    [...folders, ...contents.keys()].filter((path) => posix.dirname(path) === pathOf(folder)).map(uriOf),

  read(uri, start, end) {
    const content = contents.get(pathOf(uri));
    if (!content) throw new Error(`No such file: ${uri}`);
    return new Uint8Array((typeof content === 'function' ? content() : content).subarray(start, end));
  },

  /** Plants a file and its folders. This is no step, and works on a full disk. */
  write(uri, content) {
    disk.makeFolder(posix.dirname(pathOf(uri)));
    contents.set(pathOf(uri), typeof content === 'function' ? content : Buffer.from(content));
  },

  /** Adds to a file as native code does: it is a step, and it takes space. */
  append(uri, bytes) {
    const add = (length) => {
      disk.write(uri, Buffer.concat([contents.get(pathOf(uri)) ?? Buffer.of(), bytes.subarray(0, length)]));
      disk.free -= length;
    };
    const fitting = Math.min(bytes.length, disk.free);
    faults.step(`write ${pathOf(uri)}`, () => add(Math.floor(fitting / 2)));
    add(fitting);
    if (fitting < bytes.length) throw new Error(isIos ? '공간이 부족합니다.' : 'No space left on device');
  },

  makeFolder(uri) {
    for (let path = pathOf(uri); path !== '/'; path = posix.dirname(path)) folders.add(path);
  },

  remove(uri) {
    const target = pathOf(uri);
    if (contents.delete(target)) return;
    for (const entries of [contents, folders, disk.excludedFromBackup]) {
      for (const path of entries.keys()) if (isWithin(path, target)) entries.delete(path);
    }
  },

  /** A phone on which the app was just installed. */
  reset() {
    faults.restart();
    disk.remove('/');
    disk.makeRoom();
    Object.values(roots).forEach(disk.makeFolder);
  },
};

disk.reset();
beforeEach(() => disk.reset());

module.exports = { disk };
