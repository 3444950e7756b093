import { t } from '../../i18n';
import { firstGapFor, isAlertCue, isTimed, nextTimedCue, type Cue } from '../../race/cues';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { PlayedCueKind } from '../../types/cues';
import type { Cancel, Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { CUE_SOUNDS } from '../../utils/cueSounds';
import { attempt } from '../attempt';
import type { AlertNoticeService } from './alertNoticeService';
import type { BackupBellService } from './backupBellService';
import { cueWords } from './cueWords';
import { createDucking } from './ducking';
import type { PhoneStateService } from './phoneStateService';
import { createSpeaker } from './speaker';
import { createVoice } from './voice';

const PIP_LENGTH_MS = 200;
const COUNT = ['three', 'two', 'one'] as const;

export interface CueService {
  /** Sound, vibration, then speech. A timed cue starts at once, and any other waits for a gap. */
  play: (cues: Cue[]) => void;
  /** Gets the race's next timed cue ready. Safe to repeat. */
  prepareNext: () => void;
  /** Lets the runner hear how loud a cue is, unless a real one is in the way. */
  playSample: (kind: 'bell' | 'oneMinute') => Promise<void>;
  /** Drops whatever was still to be played or said. */
  hush: () => void;
}

interface Helpers {
  backupBells: BackupBellService;
  alertNotices: AlertNoticeService;
  phoneState: PhoneStateService;
}

export function createCueService(
  devices: Devices,
  stores: Stores,
  { backupBells, alertNotices, phoneState }: Helpers,
): CueService {
  const { clock, haptics, toasts } = devices;
  const ducking = createDucking(devices.sounds);
  const speaker = createSpeaker(devices, ducking);
  const voice = createVoice(devices, stores, ducking);
  const waitingCues = new Set<Cancel>();
  let busy = { from: 0, until: 0 };

  /** When the sounds that play or wait will have ended. */
  function quietAt(now: EpochMs): EpochMs {
    const hasClockSteppedBack = now < busy.from;
    return hasClockSteppedBack ? now : Math.max(now, busy.until);
  }

  function firstGapAt(kind: PlayedCueKind, now: EpochMs): EpochMs {
    return firstGapFor(kind, raceUnderWay(stores), quietAt(now));
  }

  function reserve(kind: PlayedCueKind, startAt: EpochMs): void {
    const now = clock.now();
    busy = { from: now, until: Math.max(quietAt(now), startAt + CUE_SOUNDS[kind].lengthMs) };
    voice.holdUntil(busy.until);
  }

  function vibrate(kind: PlayedCueKind): void {
    if (stores.settings.getState().haptics) void attempt('vibrate', () => haptics.pulse(kind));
  }

  /** Resolves to whether the runner could hear the app play it. */
  async function sound(cue: Cue): Promise<boolean> {
    const hasPlayed = await speaker.play(cue, stores.settings.getState().volume);
    await phoneState.readLoudness();
    return hasPlayed && !stores.phone.getState().isMuted;
  }

  async function begin(cue: Cue): Promise<void> {
    const isLeftToNotification =
      (isTimed(cue) || isAlertCue(cue)) && backupBells.ringInPlaceOfApp();
    const sounding = isLeftToNotification ? false : sound(cue);
    vibrate(cue.kind);

    const wasHeard = await sounding;
    if (isTimed(cue) && wasHeard) backupBells.confirmHeard(cue);
    if (isAlertCue(cue)) alertNotices.backUp(cue.kind, wasHeard);
  }

  function beginAt(startAt: EpochMs, cue: Cue): void {
    const cancel = clock.wakeAt(startAt, () => {
      waitingCues.delete(cancel);
      // An alert that has ended meanwhile has no words left.
      if (wordsFor(cue)) void begin(cue);
    });
    waitingCues.add(cancel);
  }

  function play(cue: Cue): void {
    const now = clock.now();
    const startAt = isTimed(cue) ? now : firstGapAt(cue.kind, now);
    if (startAt === now) void begin(cue);
    else beginAt(startAt, cue);

    reserve(cue.kind, startAt);
    if (cue.kind === 'countdown') countBetweenPips(now);
    else voice.sayAt(busy.until, () => wordsFor(cue));
  }

  function wordsFor(cue: Cue): string | null {
    return cueWords(cue, stores, clock.now());
  }

  function countBetweenPips(firstPipAt: EpochMs): void {
    COUNT.forEach((number, pip) => {
      const pipAt = firstPipAt + pip * 1000;
      // Another cue's sound may hold a number back until it is no longer true.
      const words = () => (clock.now() < pipAt + 1000 ? t(`cues.count.${number}`) : null);
      voice.sayAt(pipAt + PIP_LENGTH_MS, words);
    });
  }

  return {
    play: (cues) => cues.forEach(play),
    prepareNext() {
      const live = raceUnderWay(stores);
      speaker.expect(live ? nextTimedCue(live) : undefined);
    },
    async playSample(kind) {
      const now = clock.now();
      if (firstGapAt(kind, now) > now) return;
      reserve(kind, now);
      vibrate(kind);
      const hasPlayed = await speaker.play({ kind }, stores.settings.getState().volume);
      if (hasPlayed) await phoneState.readLoudness();
      else toasts.show('error', t('race.testBellFailed'));
    },
    hush() {
      waitingCues.forEach((cancel) => cancel());
      waitingCues.clear();
      speaker.expect(undefined);
      voice.hush();
    },
  };
}
