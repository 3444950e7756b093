import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import { hasPassed } from '../../utils/time';
import { attempt } from '../attempt';

const LOW_BATTERY_PERCENT = 30;
const READ_EVERY_MS = { onScreen: 2000, inPocket: 60_000 };

/** Reads the phone's volume and battery, for the warnings. */
export interface PhoneStateService {
  readLoudness: () => Promise<void>;
  readIfDue: () => void;
}

export function createPhoneStateService(
  { battery, clock, loudness }: Devices,
  stores: Stores,
): PhoneStateService {
  let readAt = -Infinity;

  async function readLoudness(): Promise<void> {
    await attempt('read the volume', () =>
      stores.phone.setState({
        isMuted: loudness.mediaVolume() === 0,
        isRingerSilenced: loudness.isRingerSilenced(),
      }),
    );
  }

  async function readBattery(): Promise<void> {
    const { percent, isCharging } = await battery.read();
    const isLow = percent !== null && percent <= LOW_BATTERY_PERCENT && !isCharging;
    stores.phone.setState({ lowBatteryPercent: isLow ? percent : null });
  }

  return {
    readLoudness,
    readIfDue() {
      const { inForeground } = stores.foreground.getState();
      const everyMs = inForeground ? READ_EVERY_MS.onScreen : READ_EVERY_MS.inPocket;
      if (!hasPassed(everyMs, readAt, clock.now())) return;
      readAt = clock.now();
      void readLoudness();
      void attempt('read the battery', readBattery);
    },
  };
}
