import type { Clock } from '../types/devices';
import { createClock } from './createClock';

export const timerClock: Clock = createClock((delayMs, onElapsed) => {
  const timer = setTimeout(onElapsed, delayMs);
  return () => clearTimeout(timer);
});
