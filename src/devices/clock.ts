import { Platform } from 'react-native';
import type { Clock } from '../types/devices';
import { startAndroidTimer } from './androidTimer';
import { createClock } from './createClock';
import { timerClock } from './timerClock';

// Android stops setTimeout when the screen goes off. On iOS, tracking keeps it running.
export const clock: Clock = Platform.OS === 'android' ? createClock(startAndroidTimer) : timerClock;
