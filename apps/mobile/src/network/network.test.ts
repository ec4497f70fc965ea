import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function watchConnectivity(initialState: object) {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue(initialState);
  network.watchConnectivity(listener);
  await new Promise(setImmediate);
  return { listener, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test('reports the state at the start and after a change', async () => {
  const { listener, emitState } = await watchConnectivity({ type: 'NONE', isConnected: false });

  emitState({ type: 'CELLULAR', isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not report a repeated state', async () => {
  const { listener, emitState } = await watchConnectivity({ type: 'WIFI', isConnected: true });

  emitState({ type: 'WIFI', isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('is online on a transport that the library does not know', async () => {
  const { listener } = await watchConnectivity({ type: 'UNKNOWN', isConnected: false });

  expect(listener).toHaveBeenCalledWith(true);
});
