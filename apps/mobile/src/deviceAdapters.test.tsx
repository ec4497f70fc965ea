import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { NativeModules, Platform } from 'react-native';
import { DateInput } from './DateInput';
import { network } from './network';
import { secureStorage } from './secureStorage';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('@wildland/app/src/ui/ModalSheet', () => ({ ModalSheet: ({ children }) => children }));

describe('network', () => {
  async function watchConnectivity(initialState) {
    const listener = jest.fn();
    Network.getNetworkStateAsync.mockResolvedValue(initialState);
    network.watchConnectivity(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());
    return { listener, emitState: Network.addNetworkStateListener.mock.lastCall[0] };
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
});

test('secure storage keeps a value readable while the phone is locked', async () => {
  await secureStorage.setItem('sessionToken', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe('SQLite driver', () => {
  test('creates the schema through the bridge module on first use', async () => {
    const setUpWithSchema = jest.fn().mockResolvedValue(undefined);
    NativeModules.WMDatabaseBridge = {
      initialize: async () => ({ code: 'schema_needed' }),
      setUpWithSchema,
    };
    const { openSqliteDriver } = await import('./sqliteDriver');

    await openSqliteDriver();

    expect(setUpWithSchema.mock.lastCall[2]).toContain('create table "document_chunks"');
  });
});

test('the date input reports the chosen day in local time', () => {
  const onChange = jest.fn();
  render(<DateInput label="Start date" value="2026-08-13" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Start date' }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(2026, 7, 11, 23, 30)));

  expect(onChange).toHaveBeenCalledWith('2026-08-11');
});
