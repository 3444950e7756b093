import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import type { PlayedCueKind } from '../types/cues';
import type { Haptics } from '../types/devices';

const { Success, Warning, Error: Failure } = NotificationFeedbackType;

/** Android waits and buzzes by turns. iOS buzzes for a fixed 400 ms after each number's wait. */
const ONCE = [0, 600];
const TWICE = [0, 450, 450, 450];
const THREE_TIMES = [0, 450, 450, 450, 450, 450];
const URGENT = [0, 700, 450, 700, 450, 700];

// Haptics are off in iOS's background and too faint for a pocket on Android, so every cue
// vibrates as well.
const PULSES: Record<PlayedCueKind, { feedback: NotificationFeedbackType; vibrationMs: number[] }> =
  {
    threeMinutes: { feedback: Warning, vibrationMs: THREE_TIMES },
    twoMinutes: { feedback: Warning, vibrationMs: TWICE },
    oneMinute: { feedback: Warning, vibrationMs: ONCE },
    countdown: { feedback: Warning, vibrationMs: ONCE },
    bell: { feedback: Warning, vibrationMs: URGENT },
    turnaround: { feedback: Warning, vibrationMs: THREE_TIMES },
    finish: { feedback: Success, vibrationMs: TWICE },
    missed: { feedback: Failure, vibrationMs: [0, 1500] },
    notStarted: { feedback: Failure, vibrationMs: URGENT },
    noGps: { feedback: Failure, vibrationMs: URGENT },
    behindPace: { feedback: Failure, vibrationMs: URGENT },
    stoppedShort: { feedback: Failure, vibrationMs: URGENT },
    gpsBack: { feedback: Success, vibrationMs: ONCE },
  };

export const haptics: Haptics = {
  async pulse(kind) {
    const { feedback, vibrationMs } = PULSES[kind];
    try {
      await notificationAsync(feedback);
    } finally {
      // Last, because on Android a haptic cuts a running vibration short.
      Vibration.vibrate(vibrationMs);
    }
  },
};
