import type { AlertCueKind } from '../types/cues';
import type { EpochMs, Yard } from '../types/race';
import { MINUTE_MS } from '../utils/time';
import { hasStopped, metresFromStart } from './distance/pace';
import { activeYard, type LiveRace } from './liveRace';
import { expectedRestMs } from './outlook';

const SET_OFF_M = 20;
const SET_OFF_WITHIN_MS = MINUTE_MS;
const NO_GPS_AFTER_MS = MINUTE_MS;
const NEAR_LINE_SHARE = 0.9;
const NEAR_CHAIR_M = 50;
const WHISTLES_BEGIN_MS = 3 * MINUTE_MS;

export type Alert = 'notStarted' | 'noGps' | 'behindPace' | 'stoppedNearLine' | 'stoppedNearChair';

interface Telling {
  cue: AlertCueKind;
  everyMs: number;
  /** The whistles say the distance left, which is all that this one has to say. */
  yieldsToWhistles?: true;
}

export const ALERTS: Record<Alert, Telling> = {
  notStarted: { cue: 'notStarted', everyMs: 30_000, yieldsToWhistles: true },
  noGps: { cue: 'noGps', everyMs: 2 * MINUTE_MS },
  behindPace: { cue: 'behindPace', everyMs: 5 * MINUTE_MS, yieldsToWhistles: true },
  stoppedNearLine: { cue: 'stoppedShort', everyMs: 30_000 },
  // On laps, this may be just a stop for a drink.
  stoppedNearChair: { cue: 'stoppedShort', everyMs: 2 * MINUTE_MS },
};

/** The one alert that holds: the first that applies. One that has fallen silent comes last. */
export function alertAt(live: LiveRace, now: EpochMs): Alert | null {
  const yard = activeYard(live);
  if (!yard || now >= yard.cutoffAt) return null;
  const alerts = alertsThatApply(live, yard, now);
  return alerts.find((alert) => !hasFallenSilent(alert, yard, now)) ?? alerts[0] ?? null;
}

function alertsThatApply(live: LiveRace, yard: Yard, now: EpochMs): Alert[] {
  const from = alertsBeginAt(live, yard);
  const share = yard.distanceM / live.race.formatSnapshot.yardDistanceM;
  const isStanding = hasStopped(live.odometer);
  const isNearChair = () => metresFromStart(live.odometer) <= NEAR_CHAIR_M;
  const hasNoRest = () => (expectedRestMs(live) ?? Infinity) <= 0;

  const alerts: Alert[] = [];
  if (now >= from.notStarted && yard.distanceM < SET_OFF_M) alerts.push('notStarted');
  if (now >= from.noGps) alerts.push('noGps');
  if (now >= from.behindPace && hasNoRest()) alerts.push('behindPace');
  if (isStanding && share > NEAR_LINE_SHARE) alerts.push('stoppedNearLine');
  if (isStanding && share > 0.5 && isNearChair()) alerts.push('stoppedNearChair');
  return alerts;
}

/** The earliest instants of the alerts that time alone can bring on. */
export function alertsBeginAt(
  { lastUsableFixAt, odometer }: LiveRace,
  { startAt, cutoffAt }: Yard,
) {
  // Until the yard has a fix of its own, the minute without one runs from the bell.
  const lastFixAt = odometer.track ? lastUsableFixAt : null;
  return {
    notStarted: startAt + SET_OFF_WITHIN_MS,
    noGps: (lastFixAt ?? startAt) + NO_GPS_AFTER_MS,
    behindPace: startAt + (cutoffAt - startAt) / 4,
  };
}

export function hasFallenSilent(alert: Alert, yard: Yard, now: EpochMs): boolean {
  return ALERTS[alert].yieldsToWhistles === true && now >= yard.cutoffAt - WHISTLES_BEGIN_MS;
}

/** The cue of the alert that held at the last catch-up. */
export function currentAlertCue(live: LiveRace): AlertCueKind | null {
  const { current } = live.alerts;
  return current && activeYard(live) ? ALERTS[current.name].cue : null;
}
