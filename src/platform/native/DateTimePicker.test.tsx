import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const picker = jest.fn(() => null);
  return { __esModule: true, default: picker, DateTimePickerAndroid: { open: picker } };
});

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDateTimePicker mode="date" label="Week" locale="ko" value="2027-01-11" {...handlers} />
  );
  return { ...handlers, pickerProps: DateTimePicker.mock.lastCall[0] };
}

test("a date passes through the phone's zone unshifted", () => {
  const { pickerProps, onChange } = renderPicker();

  pickerProps.onValueChange({}, new Date(2027, 0, 18, 23, 30));

  expect(pickerProps.value).toEqual(new Date(2027, 0, 11));
  expect(onChange).toHaveBeenCalledWith('2027-01-18');
});

test("a choice closes Android's dialog and leaves iOS's picker open", () => {
  const { pickerProps, onClose } = renderPicker();

  pickerProps.onValueChange({}, new Date());

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
