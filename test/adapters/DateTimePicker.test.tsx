import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../src/adapters/views/DateTimePicker';
import { describeOnPlatform, isIos } from './platform';

/** The options of the iOS control or of the open Android dialog. */
let mockPicker: {
  is24Hour?: boolean;
  value: Date;
  timeZoneName?: string;
  onValueChange: (event: object, date: Date) => void;
} | null;

jest.mock('@react-native-community/datetimepicker', () => {
  function showPicker(options: typeof mockPicker) {
    mockPicker = options;
    return null;
  }
  return { __esModule: true, default: showPicker, DateTimePickerAndroid: { open: showPicker } };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{}], getCalendars: () => [{ uses24hourClock: true }] }));

let pickedTimesMs: number[];

beforeEach(() => {
  mockPicker = null;
  pickedTimesMs = [];
  render(
    <DateTimePicker
      mode="time"
      wallClockMs={Date.UTC(2027, 6, 8, 7, 0)}
      valueLabel="07:00"
      accessibilityLabel="Stop time"
      accentColor="#ffb829"
      backgroundColor="#262930"
      colorScheme="dark"
      onChange={(wallClockMs) => pickedTimesMs.push(wallClockMs)}
    />,
  );
});

test('reports the picked value', () => {
  const date = new Date('2027-07-08T06:30Z');
  if (!isIos) fireEvent.press(screen.getByRole('button', { name: 'Stop time' }));

  mockPicker?.onValueChange({}, date);

  expect(pickedTimesMs).toEqual([date.getTime()]);
});

test("shows wallClockMs whatever the phone's time zone", () => {
  if (!isIos) fireEvent.press(screen.getByRole('button', { name: 'Stop time' }));

  expect(mockPicker?.value.toLocaleTimeString('en-GB', { timeZone: mockPicker.timeZoneName })).toBe('07:00:00');
});

describeOnPlatform('android', () => {
  test('opens no dialog before a press', () => {
    expect(mockPicker).toBeNull();
  });

  test("the dialog follows the phone's 24-hour setting", () => {
    fireEvent.press(screen.getByText('07:00'));

    expect(mockPicker?.is24Hour).toBe(true);
  });
});
