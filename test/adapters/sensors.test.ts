import * as ExpoBattery from 'expo-battery';
import { battery } from '../../src/adapters/battery';
import { motionSensor } from '../../src/adapters/motionSensor';
import type { Gravity } from '../../src/ports/device';
import { isIos } from './platform';

const mockAccelerometerListeners = new Set<(reading: Gravity) => void>();

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval() {},
    addListener(listener: (reading: Gravity) => void) {
      mockAccelerometerListeners.add(listener);
      return { remove: () => mockAccelerometerListeners.delete(listener) };
    },
  },
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));

describe('motionSensor', () => {
  beforeEach(() => mockAccelerometerListeners.clear());

  test('an upright phone reads y: -1', () => {
    const readings: number[] = [];
    motionSensor.subscribeToGravity(({ y }) => readings.push(y));

    mockAccelerometerListeners.forEach((listener) => listener({ x: 0, y: isIos ? -1 : 1, z: 0 }));

    expect(readings).toEqual([-1]);
  });

  test('unsubscribing stops the sensor', () => {
    motionSensor.subscribeToGravity(() => {})();

    expect(mockAccelerometerListeners.size).toBe(0);
  });
});

test.each([
  [Math.fround(0.05), 'UNPLUGGED', { levelPercent: 5, isPluggedIn: false }],
  [0.5, 'CHARGING', { levelPercent: 50, isPluggedIn: true }],
  [0.8, 'NOT_CHARGING', { levelPercent: 80, isPluggedIn: true }],
  [1, 'FULL', { levelPercent: 100, isPluggedIn: true }],
  [-1, 'UNPLUGGED', null],
  [0.5, 'UNKNOWN', null],
] as const)('battery reports level %d in state %s as %j', async (level, state, expectedStatus) => {
  jest.mocked(ExpoBattery.getBatteryLevelAsync).mockResolvedValue(level);
  jest.mocked(ExpoBattery.getBatteryStateAsync).mockResolvedValue(ExpoBattery.BatteryState[state]);

  expect(await battery.getStatus()).toEqual(expectedStatus);
});
