/** In-memory adapters. `storedPaths` holds the path of each file in the file store. */
export function createFakeAdapters() {
  const secrets = new Map();
  const storedPaths = new Set();
  const subscribe = () => jest.fn(() => () => undefined);
  return {
    storedPaths,
    secrets: {
      read: async (key) => secrets.get(key) ?? null,
      write: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    files: {
      importFile: async (_uri, path) => storedPaths.add(path).size,
      download: async ({ path }) => void storedPaths.add(path),
      exists: (path) => storedPaths.has(path),
      getUri: (path) => `file:///${path}`,
      remove: async (removed) =>
        storedPaths.forEach((path) => path.startsWith(removed) && storedPaths.delete(path)),
      clearCaches: jest.fn(),
      prepareUpload: async () => ({ data: new FormData() }),
      view: jest.fn(),
      share: jest.fn(),
      saveToPhotoLibrary: jest.fn(),
    },
    picker: {
      pickImages: jest.fn(),
      convertToJpeg: jest.fn(),
      pickDocument: jest.fn(),
      pickVideo: jest.fn(),
    },
    notifier: {
      subscribeToDeviceToken: subscribe(),
      subscribeToTaps: subscribe(),
      isPermitted: async () => true,
      showAlert: jest.fn(),
      setBadgeCount: jest.fn(),
      dismissAll: jest.fn(),
    },
    system: {
      subscribeToLinks: subscribe(),
      openUrl: jest.fn(),
      openSettings: jest.fn(),
      playHaptic: jest.fn(),
    },
    map: {},
    calls: {},
    DateTimePicker: () => null,
  };
}
