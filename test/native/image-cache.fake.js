/** expo-image's caches. A test adds an entry to see that it goes. */
const mockImageCache = { disk: new Set(), memory: new Set() };

jest.mock('../../node_modules/expo-image/src/ImageModule', () => {
  const clear = (cache) => async () => {
    cache.clear();
    return true;
  };
  return {
    __esModule: true,
    default: {
      ...jest.requireActual('../../node_modules/expo-image/src/ImageModule').default,
      clearDiskCache: clear(mockImageCache.disk),
      clearMemoryCache: clear(mockImageCache.memory),
    },
  };
});

beforeEach(() => Object.values(mockImageCache).forEach((cache) => cache.clear()));

module.exports = { imageCache: mockImageCache };
