import { configure } from '@testing-library/react-native';

// These packages call native code that the jest-expo presets do not mock.
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

configure({ asyncUtilTimeout: 15_000 });
