import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// The library's mock of its native module lacks these members, and reads them when it is imported.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
NativeModules.RNMBXModule.addCustomHeaderWithOptions = jest.fn();
NativeModules.RNMBXModule.removeCustomHeader = jest.fn();

// The camera sends its commands to a view's tag, which the test renderer does not assign.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
