import type { EpochMs, Yard } from '../types/race';
import { MINUTE_MS } from '../utils/time';
import { alertAt, ALERTS, alertsBeginAt, hasFallenSilent, type Alert } from './alerts';
import { activeYard, NO_ALERTS, type AlertMemory, type LiveRace } from './liveRace';
import type { Step } from './step';

const REPEAT_FOR_MS = 10 * MINUTE_MS;
const FIRST_FIX_WITHIN_MS = 15_000;

/** Notes which alert holds, and adds its cue if it is time to tell the runner. */
export function addAlertCues(step: Step, now: EpochMs): void {
  const yard = activeYard(step.live);
  if (!yard) return remember(step, NO_ALERTS);
  if (step.doneYards.length > 0) remember(step, NO_ALERTS);
  if (isAwaitingFirstFix(step.live, now)) return;

  addGpsBack(step, yard, now);
  const name = alertAt(step.live, now);
  const { current, toldAt } = step.live.alerts;
  const since = current && current.name === name ? current.since : now;
  remember(step, { current: name && { name, since } });

  if (!name || hasFallenSilent(name, yard, now)) return;
  if (now < repeatAt(step.live.alerts, name) || now > since + REPEAT_FOR_MS) return;
  step.cues.push({ kind: ALERTS[name].cue });
  remember(step, { toldAt: { ...toldAt, [name]: now } });
}

/** When an alert may next begin or repeat, if no fix comes first. */
export function nextAlertCheckAt(live: LiveRace, now: EpochMs): EpochMs {
  const yard = activeYard(live);
  if (!yard) return Infinity;
  const instants = Object.values(alertsBeginAt(live, yard));
  if (live.alerts.current) instants.push(repeatAt(live.alerts, live.alerts.current.name));
  return Math.min(...instants.filter((at) => at > now));
}

function addGpsBack(step: Step, yard: Yard, now: EpochMs): void {
  const { noGps: noGpsToldAt, ...others } = step.live.alerts.toldAt;
  const isBack = now < alertsBeginAt(step.live, yard).noGps && now < yard.cutoffAt;
  if (noGpsToldAt === undefined || !isBack) return;
  step.cues.push({ kind: 'gpsBack' });
  remember(step, { toldAt: others });
}

/** Just after a relaunch, the stored position is old because the app was dead, not the GPS. */
function isAwaitingFirstFix({ launchedAt, lastUsableFixAt }: LiveRace, now: EpochMs): boolean {
  const isRecent = (at: EpochMs | null) => at !== null && now - at < FIRST_FIX_WITHIN_MS;
  return isRecent(launchedAt) && !isRecent(lastUsableFixAt);
}

/** Counted from its last telling in this yard, so an alert that comes and goes does not nag. */
function repeatAt({ toldAt }: AlertMemory, name: Alert): EpochMs {
  return (toldAt[name] ?? -Infinity) + ALERTS[name].everyMs;
}

function remember(step: Step, changes: Partial<AlertMemory>): void {
  step.live = { ...step.live, alerts: { ...step.live.alerts, ...changes } };
}
