import { BatteryState, getPowerStateAsync } from 'expo-battery';
import type { Battery } from '../types/devices';

export const battery: Battery = {
  async read() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // An unknown level is -1.
      percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: batteryState === BatteryState.CHARGING,
    };
  },
};
