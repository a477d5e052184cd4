import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionSensor } from '../ports/device';

const UPDATE_INTERVAL_MS = 200;
/** iOS reports gravity, and Android the force that opposes it. */
const GRAVITY_SIGN = Platform.OS === 'ios' ? 1 : -1;

export const motionSensor: MotionSensor = {
  subscribeToGravity(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener({ x: GRAVITY_SIGN * x, y: GRAVITY_SIGN * y, z: GRAVITY_SIGN * z }),
    );
    return () => subscription.remove();
  },
};
