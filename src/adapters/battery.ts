import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import type { Battery } from '../ports/device';

export const battery: Battery = {
  async getStatus() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    // expo-battery reports a level from 0 to 1, or -1 if it is unknown.
    if (level < 0 || state === BatteryState.UNKNOWN) return null;
    return { levelPercent: Math.round(level * 100), isPluggedIn: state !== BatteryState.UNPLUGGED };
  },
};
