import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { createDeviceTimePicker } from './timePicker';

// The library loads its four Android dialog modules on import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const PICKED_DATE = new Date(2027, 0, 15, 18, 5);
const { mockAndroidDialogDateChange, mockAndroidDialogDismissal } = jest.requireActual(
  '@react-native-community/datetimepicker/jest',
);

function renderTimeField(value: string) {
  const { TimeField } = createDeviceTimePicker();
  const onChange = jest.fn();
  render(
    <TimeField
      value={value}
      onChange={onChange}
      accessibilityLabel="Time"
      isDark={false}
      renderButton={(time, openPicker) => <Button title={time} onPress={openPicker} />}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

if (Platform.OS === 'ios') {
  test('passes the value to the picker as a local time', () => {
    renderTimeField('06:45');

    const { value } = screen.UNSAFE_getByType(DateTimePicker).props;
    expect([value.getHours(), value.getMinutes()]).toEqual([6, 45]);
  });

  test('reports the picked time as HH:mm', () => {
    const onChange = renderTimeField('07:00');

    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
    });

    expect(onChange.mock.calls).toEqual([['18:05']]);
  });
} else {
  test('reports the time picked in the dialog as HH:mm', async () => {
    mockAndroidDialogDateChange(PICKED_DATE);
    const onChange = renderTimeField('07:00');

    fireEvent.press(screen.getByRole('button', { name: /7:00/ }));

    await waitFor(() => expect(onChange.mock.calls).toEqual([['18:05']]));
  });

  test('reports nothing when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();
    const onChange = renderTimeField('07:00');

    fireEvent.press(screen.getByRole('button'));
    await new Promise((resolve) => setTimeout(resolve));

    expect(onChange).not.toHaveBeenCalled();
  });
}
