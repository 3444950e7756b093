import { t } from '../../i18n';
import { currentAlertCue } from '../../race/alerts';
import { isAlertCue, type Cue } from '../../race/cues';
import {
  activeYard,
  currentYardNumber,
  finishTimeMs,
  metresToGo,
  type LiveRace,
} from '../../race/liveRace';
import { isCheckingFinish } from '../../race/phase';
import { locationProblem } from '../../race/readiness';
import type { Stores } from '../../stores/createStores';
import type { AlertCueKind } from '../../types/cues';
import type { EpochMs, Yard } from '../../types/race';
import { alertWords } from '../../utils/alertWords';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { toGoWords } from '../../utils/toGo';

/** What the voice says after a cue's sound, by how the race stands when it speaks. */
export function cueWords(cue: Cue, stores: Stores, now: EpochMs): string | null {
  const { live } = stores.race.getState();
  if (!live) return null;
  if (isAlertCue(cue)) return wordsOfAlert(cue.kind, live, stores, now);

  const { race, yard } = live;
  const { unit } = stores.settings.getState();
  const toGo = yard && yard.status !== 'done' ? toGoWords(metresToGo(live), unit) : null;

  switch (cue.kind) {
    case 'threeMinutes':
    case 'twoMinutes':
    case 'oneMinute':
    case 'gpsBack':
      return sentences(t(`cues.${cue.kind}`), toGo);
    case 'countdown':
      // Its numbers are said between the pips.
      return null;
    case 'bell':
      if (yard?.index === cue.yardNumber) return t('cues.go', { yard: cue.yardNumber });
      if (isCheckingFinish(live)) return t('race.checkingFinish');
      return sentences(t('cues.timeIsUp'), toGo);
    case 'turnaround':
      return t('cues.turnaround');
    case 'finish':
      return sentences(finishWords(cue.yard), restWords(cue.yard, live, now), batteryWords(stores));
    case 'missed':
      return t('cues.missed', { count: race.yardsCompleted });
  }
}

function wordsOfAlert(
  kind: AlertCueKind,
  live: LiveRace,
  stores: Stores,
  now: EpochMs,
): string | null {
  const cause = locationProblem(
    stores.permissions.getState().status,
    stores.tracking.getState().status,
  );
  if (kind === 'noGps' && cause) return t(`cues.lostLocation.${cause}`);
  if (kind !== currentAlertCue(live)) return null;
  return alertWords(live, stores.settings.getState().unit, now);
}

function finishWords(yard: Yard): string {
  const ms = finishTimeMs(yard) ?? 0;
  const parts = [
    { unit: 'hours', count: Math.floor(ms / HOUR_MS) },
    { unit: 'minutes', count: Math.floor((ms % HOUR_MS) / MINUTE_MS) },
    { unit: 'seconds', count: Math.floor((ms % MINUTE_MS) / 1000) },
  ] as const;
  const time = parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => t(`cues.${unit}`, { count }))
    .join(' ');
  return t('cues.finish', { yard: yard.index, time });
}

function restWords(done: Yard, live: LiveRace, now: EpochMs): string {
  if (activeYard(live)) return t('cues.hasStarted', { yard: currentYardNumber(live.race) });
  return t('cues.rest', { count: Math.max(0, Math.floor((done.cutoffAt - now) / MINUTE_MS)) });
}

function batteryWords(stores: Stores): string | null {
  const percent = stores.phone.getState().lowBatteryPercent;
  return percent === null ? null : t('cues.lowBattery', { percent });
}

function sentences(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join('. ');
}
