// What jest-expo leaves out. Each library's own mock is used where it ships one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's own set-up file names an export that this version lacks. Without a size, it renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const mockSubscription = () => ({ remove() {} });
const mockGranted = async () => ({ granted: true, canAskAgain: true, status: 'granted' });

jest.mock('expo-network', () => ({ addNetworkStateListener: mockSubscription }));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGranted,
  getBackgroundPermissionsAsync: mockGranted,
  requestForegroundPermissionsAsync: mockGranted,
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: mockGranted },
}));

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(mockGranted),
  requestPermissionsAsync: jest.fn(mockGranted),
  useLastNotificationResponse: () => null,
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play() {}, pause() {}, remove() {}, release() {} }),
}));

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(mockSubscription),
  purchaseErrorListener: jest.fn(mockSubscription),
}));

// The archive of fonts and world map exists only after a build.
jest.mock('../../src/lib/maps/map-resources', () => ({
  prepareMapResources: async () => ({
    glyphs: 'file:///fonts/{fontstack}/{range}.pbf',
    world: { url: 'pmtiles://file:///world.pmtiles' },
    storedMap: () => ({ url: 'pmtiles://file:///area.pmtiles' }),
  }),
}));

// MapLibre's components and Android's date pickers run as they are, over native modules that do nothing.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const idle = new Proxy({}, { get: () => mockSubscription });
  return {
    ...registry,
    getEnforcing: (name) => (/^MLRN|^RNC\w+Picker$/.test(name) ? idle : registry.getEnforcing(name)),
  };
});
