const { isIos } = require('./device');
const { disk } = require('./disk.fake');
const { faults } = require('./faults.fake');

const barePath = (uri) => uri.replace('file://', '');

const mockFs = {
  TemporaryDirectoryPath: barePath(disk.roots.temporary),
  ExternalDirectoryPath: isIos ? '' : disk.pathOf(disk.roots.externalFiles),
  ExternalCachesDirectoryPath: isIos ? '' : disk.pathOf(disk.roots.externalCache),

  async mkdir(uri, { NSURLIsExcludedFromBackupKey } = {}) {
    const path = disk.pathOf(barePath(uri));
    faults.step(`create ${path}`);
    disk.makeFolder(path);
    if (isIos && NSURLIsExcludedFromBackupKey) disk.excludedFromBackup.add(path);
  },
};

jest.mock('@dr.pogodin/react-native-fs', () => mockFs);
