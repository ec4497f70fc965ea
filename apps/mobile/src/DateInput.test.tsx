import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@wildland/app/src/ui/ModalSheet', () => ({ ModalSheet: ({ children }) => children }));

test('reports the chosen day in local time', () => {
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
