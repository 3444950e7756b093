import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import type { PlayedCueKind } from '../types/cues';
import type { Haptics } from '../types/devices';

interface Pulse {
  feedback: NotificationFeedbackType;
  /** Android waits and buzzes by turns. iOS buzzes for a fixed 400 ms after each number's wait. */
  vibrationMs?: number[];
}

const WARNING: Pulse = { feedback: NotificationFeedbackType.Warning };

// Haptics are off in iOS's Low Power Mode and too faint for a pocket on Android, so the cues
// that decide a race vibrate as well.
const PULSES: Record<PlayedCueKind, Pulse> = {
  threeMinutes: WARNING,
  twoMinutes: WARNING,
  oneMinute: WARNING,
  countdown: WARNING,
  turnaround: WARNING,
  stoppedShort: WARNING,
  bell: { feedback: NotificationFeedbackType.Warning, vibrationMs: [0, 700, 450, 700, 450, 700] },
  finish: { feedback: NotificationFeedbackType.Success, vibrationMs: [0, 450, 450, 450] },
  missed: { feedback: NotificationFeedbackType.Error, vibrationMs: [0, 1500] },
};

export const haptics: Haptics = {
  async pulse(kind) {
    const { feedback, vibrationMs } = PULSES[kind];
    try {
      await notificationAsync(feedback);
    } finally {
      // Last, because on Android a haptic cuts a running vibration short.
      if (vibrationMs) Vibration.vibrate(vibrationMs);
    }
  },
};
