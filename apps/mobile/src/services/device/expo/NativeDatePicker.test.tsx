import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import { renderWithProviders } from '../../../testing/renderWithProviders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function chooseDate(date: Date) {
  if (Platform.OS === 'android') {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date);
    return;
  }
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));
}

it.each([0, 23])('reports the local calendar date of hour %i', async (hour) => {
  const onSelect = jest.fn();
  await renderWithProviders(
    <NativeDatePicker title="Expiry" value={null} onSelect={onSelect} onDismiss={jest.fn()} />,
  );

  chooseDate(new Date(2027, 2, 1, hour, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-03-01');
});
