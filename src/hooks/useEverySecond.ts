import { useEffect } from 'react';
import { createAlarm } from '../services/alarm';
import type { EpochMs } from '../types/race';
import { useServices } from './useServices';

/** Calls back on each whole second, while the app is in the foreground. */
export function useEverySecond(onTick: (now: EpochMs) => void): void {
  const { clock, stores } = useServices();

  useEffect(() => {
    const alarm = createAlarm(clock, tick);
    function tick(): void {
      if (!stores.foreground.getState().inForeground) return alarm.clear();
      const now = clock.now();
      onTick(now);
      alarm.setFor((Math.floor(now / 1000) + 1) * 1000);
    }

    tick();
    const unsubscribe = stores.foreground.subscribe(tick);
    return () => {
      unsubscribe();
      alarm.clear();
    };
  }, [clock, stores, onTick]);
}
