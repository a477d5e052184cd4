import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../src/adapters/views/DateTimePicker';
import { describeOn, isIos } from './platform';

/** The options of the iOS control or of the open Android dialog. */
let mockPicker: { is24Hour?: boolean; onValueChange: (event: object, date: Date) => void } | null;

jest.mock('@react-native-community/datetimepicker', () => {
  function showPicker(options: typeof mockPicker) {
    mockPicker = options;
    return null;
  }
  return { __esModule: true, default: showPicker, DateTimePickerAndroid: { open: showPicker } };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{}], getCalendars: () => [{ uses24hourClock: true }] }));

let pickedDates: Date[];

beforeEach(() => {
  mockPicker = null;
  pickedDates = [];
  render(
    <DateTimePicker
      mode="time"
      value={new Date(2027, 0, 8, 7, 0)}
      valueLabel="07:00"
      accessibilityLabel="Stop time"
      accentColor="#ffb829"
      backgroundColor="#262930"
      colorScheme="dark"
      onChange={(date) => pickedDates.push(date)}
    />,
  );
});

test('reports the picked value', () => {
  const date = new Date(2027, 0, 8, 6, 30);
  if (!isIos) fireEvent.press(screen.getByRole('button', { name: 'Stop time' }));

  mockPicker?.onValueChange({}, date);

  expect(pickedDates).toEqual([date]);
});

describeOn('android', () => {
  test('opens no dialog before a press', () => {
    expect(mockPicker).toBeNull();
  });

  test("the dialog follows the phone's 24-hour setting", () => {
    fireEvent.press(screen.getByText('07:00'));

    expect(mockPicker?.is24Hour).toBe(true);
  });
});
