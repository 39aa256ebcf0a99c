// The library's JavaScript runs unchanged. Only its native dialogs and its native view are mocks.
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../app-services';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options: object) => mockOpenDialog({ mode: 'date', ...options }),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: object) => mockOpenDialog({ mode: 'time', ...options }),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const INITIAL_VALUE = new Date('2027-06-15T18:00');
const PICKED_VALUE = new Date('2027-06-20T07:30');

function renderPicker(props: Partial<DateTimePickerProps>) {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      label="When"
      mode="date"
      value={INITIAL_VALUE}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

/** Picks `value`, or dismisses the picker if it is null. Returns the options of the native picker. */
async function operatePicker(value: Date | null): Promise<object> {
  const timestamp = value?.getTime();
  if (Platform.OS === 'android') {
    mockOpenDialog.mockResolvedValue({
      action: value ? 'dateSetAction' : 'dismissedAction',
      timestamp,
    });
    await userEvent.press(screen.getByRole('button', { name: /^When/ }));
    return mockOpenDialog.mock.lastCall[0];
  }
  const nativeView = screen.getByLabelText('When');
  fireEvent(nativeView, value ? 'change' : 'pickerDismiss', { nativeEvent: { timestamp } });
  return nativeView.props;
}

it.each(['date', 'time'] as const)('shows the native %s picker', async (mode) => {
  renderPicker({ mode });

  expect(await operatePicker(null)).toMatchObject({ mode });
});

it.each(['date', 'time'] as const)('reports a picked %s', async (mode) => {
  const onChange = renderPicker({ mode });

  await operatePicker(PICKED_VALUE);

  expect(onChange.mock.calls).toEqual([[PICKED_VALUE]]);
});

it('reports nothing when it is dismissed', async () => {
  const onChange = renderPicker({ mode: 'date' });

  await operatePicker(null);

  expect(onChange).not.toHaveBeenCalled();
});

it('passes the minimum date to the native picker', async () => {
  renderPicker({ minimumDate: new Date('2027-03-10T20:00:00Z') });

  expect(await operatePicker(null)).toMatchObject({ minimumDate: 1_804_708_800_000 });
});
