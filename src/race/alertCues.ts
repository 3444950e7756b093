import type { EpochMs, Yard } from '../types/race';
import { hasPassed, MINUTE_MS } from '../utils/time';
import { alertAt, ALERTS, alertsBeginAt, hasFallenSilent } from './alerts';
import { activeYard, NO_ALERTS, type AlertMemory, type LiveRace } from './liveRace';
import type { Step } from './step';

const REPEAT_FOR_MS = 10 * MINUTE_MS;
const NEXT_FIX_WITHIN_MS = 15_000;

/** Notes which alert holds, and adds its cue if it is time to tell the runner. */
export function addAlertCues(step: Step, now: EpochMs): void {
  const yard = activeYard(step.live);
  if (!yard) return remember(step, NO_ALERTS);
  if (step.doneYards.length > 0) remember(step, NO_ALERTS);
  if (isCatchingUp(step.live, now)) return;

  addGpsBack(step, yard, now);
  const name = alertAt(step.live, now);
  const { current, toldAt } = step.live.alerts;
  const since = current && current.name === name ? current.since : now;
  remember(step, { current: name && { name, since } });

  if (!name || hasFallenSilent(name, yard, now)) return;
  // Counted from its last telling in this yard, so an alert that comes and goes does not nag.
  const isDue = hasPassed(ALERTS[name].everyMs, toldAt[name] ?? -Infinity, now);
  if (!isDue || now > since + REPEAT_FOR_MS) return;
  step.cues.push({ kind: ALERTS[name].cue });
  remember(step, { toldAt: { ...toldAt, [name]: now } });
}

/** When an alert may next begin or repeat, if no fix comes first. */
export function nextAlertCheckAt(live: LiveRace, now: EpochMs): EpochMs {
  const yard = activeYard(live);
  if (!yard) return Infinity;
  const instants = Object.values(alertsBeginAt(live, yard));
  const { current, toldAt } = live.alerts;
  if (current) instants.push((toldAt[current.name] ?? -Infinity) + ALERTS[current.name].everyMs);
  return Math.min(...instants.filter((at) => at > now));
}

function addGpsBack(step: Step, yard: Yard, now: EpochMs): void {
  const { noGps: noGpsToldAt, ...others } = step.live.alerts.toldAt;
  const isBack = now < alertsBeginAt(step.live, yard).noGps && now < yard.cutoffAt;
  if (noGpsToldAt === undefined || !isBack) return;
  step.cues.push({ kind: 'gpsBack' });
  remember(step, { toldAt: others });
}

/** Just after a relaunch or a gap, the distance is about to catch up with the runner. */
function isCatchingUp(
  { trackingSince, lastUsableFixAt, whereabouts }: LiveRace,
  now: EpochMs,
): boolean {
  const isRecent = (at: EpochMs | null) => at !== null && !hasPassed(NEXT_FIX_WITHIN_MS, at, now);
  if (!isRecent(lastUsableFixAt)) return isRecent(trackingSince);
  return whereabouts.doubt !== null && !whereabouts.doubt.isJump;
}

function remember(step: Step, changes: Partial<AlertMemory>): void {
  step.live = { ...step.live, alerts: { ...step.live.alerts, ...changes } };
}
