import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { createAlarm } from '../alarm';
import { attempt, attemptWithin } from '../attempt';
import type { Ducking } from './ducking';

const LONGEST_SPEECH_MS = 20_000;

interface Line {
  at: EpochMs;
  words: () => string | null;
}

/** Says lines at their instants, in order, and never over a sound. */
export interface Voice {
  sayAt: (at: EpochMs, words: Line['words']) => void;
  /** Holds back the lines that wait until a sound has ended. */
  holdUntil: (at: EpochMs) => void;
  hush: () => void;
}

export function createVoice({ clock, speech }: Devices, stores: Stores, ducking: Ducking): Voice {
  let lines: Line[] = [];
  const alarm = createAlarm(clock, sayDueLines);

  function setLines(next: Line[]): void {
    lines = next;
    if (lines.length === 0) alarm.clear();
    else alarm.setFor(Math.min(...lines.map((line) => line.at)));
  }

  function sayDueLines(): void {
    const now = clock.now();
    const due = lines.filter(({ at }) => at <= now);
    setLines(lines.filter(({ at }) => at > now));

    if (!stores.settings.getState().voice) return;
    for (const line of due) {
      const words = line.words();
      if (words) void say(words);
    }
  }

  async function say(words: string): Promise<void> {
    const { volume } = stores.settings.getState();
    ducking.hold();
    const wasSaid = await attemptWithin(clock, LONGEST_SPEECH_MS, 'speak', () =>
      speech.say(words, volume),
    );
    // The phone queues lines, so one that is stuck would hold up all that follow.
    if (!wasSaid) void attempt('stop speaking', speech.stop);
    ducking.release();
  }

  return {
    sayAt: (at, words) => setLines([...lines, { at, words }]),
    holdUntil: (at) => setLines(lines.map((line) => ({ ...line, at: Math.max(line.at, at) }))),
    hush: () => setLines([]),
  };
}
