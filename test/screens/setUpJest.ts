import { ReadableStream } from 'node:stream/web';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import '@wildland/app/src/testing/mockNativeModules';

// @exodus/bytes selects its decoders on load by whether `Buffer` exists. A phone has none.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

// The presets replace two globals that undici needs to read a binary response.
globalThis.ReadableStream = ReadableStream;
performance.markResourceTiming = () => {};

const initialWindow = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: initialWindow }));

// On a first run, a screen that loads a module on demand waits for Babel to compile it.
configure({ asyncUtilTimeout: 45_000 });
if (process.env.CI) jest.retryTimes(2, { logErrorsBeforeRetry: true });

// React records a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
