import { t } from '../../i18n';
import type { Cue } from '../../race/cues';
import { activeYard, metresToGo, nextBellAt, type LiveRace } from '../../race/liveRace';
import { isCheckingFinish } from '../../race/phase';
import type { EpochMs } from '../../types/race';
import type { Unit } from '../../types/settings';
import { MINUTE_MS } from '../../utils/time';
import { toGoWords } from '../../utils/toGoWords';

/** What the voice says after a cue's sound, by how the race stands when it speaks. */
export function cueWords(cue: Cue, live: LiveRace, unit: Unit, now: EpochMs): string | null {
  const { race, yard } = live;
  const toGo = yard && yard.status !== 'done' ? toGoWords(metresToGo(live), unit) : null;

  switch (cue.kind) {
    case 'threeMinutes':
    case 'twoMinutes':
    case 'oneMinute': {
      const warning = t(`cues.${cue.kind}`);
      return toGo ? t('cues.stillOut', { warning, toGo }) : warning;
    }
    case 'countdown':
      // Its numbers are said between the pips.
      return null;
    case 'bell':
      if (yard?.index === cue.yardNumber) return t('cues.go', { yard: cue.yardNumber });
      if (isCheckingFinish(live)) return t('race.checkingFinish');
      return t('cues.stillOut', { warning: t('cues.timeIsUp'), toGo });
    case 'turnaround':
      return t('cues.turnaround');
    case 'finish':
      return finishWords(live, now);
    case 'stoppedShort':
      return toGo && t('cues.stoppedShort', { toGo });
    case 'missed':
      return t('cues.missed', { count: race.yardsCompleted });
  }
}

function finishWords(live: LiveRace, now: EpochMs): string {
  const yard = live.race.yardsCompleted;
  if (activeYard(live)) return t('cues.finishAfterBell', { yard, next: yard + 1 });
  const restMinutes = Math.max(0, Math.floor((nextBellAt(live) - now) / MINUTE_MS));
  return t('cues.finish', { yard, count: restMinutes });
}
