const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 };

/** expo-battery. Its level is a 32-bit float, or -1 when the phone does not say. */
export function createBattery(system) {
  const getPowerStateAsync = () => ({
    batteryLevel: Math.fround(system.battery.level),
    batteryState: system.battery.isCharging ? BatteryState.CHARGING : BatteryState.UNPLUGGED,
  });

  return {
    load: (app) => ({ BatteryState, ...app.nativeCalls('battery', { getPowerStateAsync }) }),
  };
}
