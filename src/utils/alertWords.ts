import { t } from '../i18n';
import { currentAlertCue } from '../race/alerts';
import { currentYardNumber, metresToGo, nextBellAt, type LiveRace } from '../race/liveRace';
import type { EpochMs } from '../types/race';
import type { Unit } from '../types/settings';
import { MINUTE_MS } from './time';
import { toGoWords } from './toGo';

/** What the voice says, and Running shows, for the alert that holds. */
export function alertWords(live: LiveRace, unit: Unit, now: EpochMs): string | null {
  const kind = currentAlertCue(live);
  if (!kind) return null;
  return t(`cues.alert.${kind}`, {
    yard: currentYardNumber(live.race),
    toGo: toGoWords(metresToGo(live), unit),
    timeLeft: t('cues.minutes', { count: Math.ceil((nextBellAt(live) - now) / MINUTE_MS) }),
  });
}
