import { Platform } from 'react-native';
import { wakeAfter } from '../../modules/wake-up';
import type { Cancel, Clock } from '../types/devices';
import { createClock } from './createClock';
import { timerClock } from './timerClock';

// A leg lasts only seconds, so a cancelled one is left to run out.
function startNativeTimer(delayMs: number, onElapsed: () => void): Cancel {
  let cancelled = false;
  void wakeAfter(delayMs).then(() => {
    if (!cancelled) onElapsed();
  });
  return () => {
    cancelled = true;
  };
}

// Android stops setTimeout when the screen goes off. On iOS, tracking keeps it running.
export const clock: Clock = Platform.OS === 'android' ? createClock(startNativeTimer) : timerClock;
