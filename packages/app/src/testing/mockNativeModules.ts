// These packages call native code that the jest-expo presets do not mock.

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageManipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// The app has no Reanimated animation, but expo-router's testing library loads the package.
jest.mock('react-native-reanimated', () => ({}));

// Jest performs no layout, and FlashList renders no rows until it has measured them.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  return { FlashList: (props) => createElement(FlatList, { initialNumToRender: 100, ...props }) };
});
