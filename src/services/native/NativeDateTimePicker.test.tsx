import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/render';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-01-16T11:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };
const onConfirm = jest.fn();
const onCancel = jest.fn();

function getAndroidDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

async function selectDate(): Promise<void> {
  if (Platform.OS === 'android') {
    return getAndroidDialog()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);
  }
  const picker = await screen.findByTestId('date-time-picker');
  await fireEvent(picker, 'valueChange', CHANGE_EVENT, SELECTED_DATE);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

async function dismissPicker(): Promise<void> {
  if (Platform.OS === 'android') {
    return getAndroidDialog()?.onDismiss?.();
  }
  await fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
}

beforeEach(() =>
  renderWithProviders(
    <NativeDateTimePicker
      mode="date"
      value={new Date(0)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  ),
);

test('confirms the selected value', async () => {
  await selectDate();

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('reports a dismissal as a cancellation', async () => {
  await dismissPicker();

  expect(onCancel).toHaveBeenCalled();
});
