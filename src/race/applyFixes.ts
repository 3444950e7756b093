import type { EpochMs, Fix } from '../types/race';
import { dateFixes, type DatedFix } from './distance/fixClock';
import { isUsable } from './distance/fixQuality';
import {
  checkFix,
  isStillSeated,
  settleDoubt,
  type Finding,
  type Stakes,
  type Whereabouts,
} from './distance/whereabouts';
import { activeYard, type LiveRace } from './liveRace';
import { stepTo, type Step } from './step';
import { doubtEndsAt, missYardIfDecided, startYardIfDue } from './verdict';
import { addToYard, forgetStart, isInRest, measureAll } from './yardPoints';

/** Starts, measures, finishes and misses yards, up to now. The batch may be empty. */
export function applyFixes(step: Step, fixes: Fix[], now: EpochMs): void {
  const batch = dateBatch(step, fixes.filter(isReadable).map(asPlainJson), now);
  for (const fix of batch) applyFix(step, fix);

  if (now >= doubtEndsAt(step.live)) {
    applyFinding(step, settleDoubt(step.live.whereabouts, stakesOf(step.live)));
  }
  const latestFixAt = batch.at(-1)?.t ?? -Infinity;
  step.live = missYardIfDecided(startYardIfDue(step.live, now), latestFixAt, now);
}

function isReadable({ t, lat, lon }: Fix): boolean {
  return Number.isFinite(t) && Number.isFinite(lat) && Number.isFinite(lon);
}

// JSON has no NaN or Infinity, and a resumed yard must measure exactly as an unbroken one.
function asPlainJson(fix: Fix): Fix {
  const finiteOrNull = (value: number | null) => (Number.isFinite(value) ? value : null);
  return {
    ...fix,
    accuracyM: finiteOrNull(fix.accuracyM),
    speedMps: finiteOrNull(fix.speedMps),
    altitudeM: finiteOrNull(fix.altitudeM),
  };
}

function dateBatch(step: Step, delivery: Fix[], now: EpochMs): DatedFix[] {
  const { fixClock, lastUsableFixAt, race } = step.live;
  const arrival = { now, firstBellAt: race.firstBellAt, lastUsableFixAt };
  const { clock, fixes } = dateFixes(fixClock, delivery, arrival);
  // The last fix stays as old as it was, wherever the clock has gone.
  const stepBackMs = clock.steadyAheadMs - fixClock.steadyAheadMs;
  step.live = {
    ...step.live,
    fixClock: clock,
    lastUsableFixAt: lastUsableFixAt === null ? null : lastUsableFixAt - stepBackMs,
  };
  return fixes;
}

function applyFix(step: Step, dated: DatedFix): void {
  const fix = addToYard(step, dated);
  const { live } = step;
  // A phone begins with the last position that it has, however old.
  const isCached = fix.steadyMs < live.createdAt;
  if (isCached || !isUsable(fix)) return;

  step.live = { ...live, lastUsableFixAt: Math.max(live.lastUsableFixAt ?? fix.t, fix.t) };
  if (isInRest(live, fix) && isStillSeated(live.whereabouts, fix)) return;
  applyFinding(step, checkFix(whereaboutsOf(live), fix, stakesOf(live)));
}

/** A seated runner's fixes are not kept, but they were still there at the latest one. */
function whereaboutsOf(live: LiveRace): Whereabouts {
  const { whereabouts, lastUsableFixAt: t, fixClock } = live;
  if (!whereabouts.last || whereabouts.doubt || t === null) return whereabouts;
  const last = { ...whereabouts.last, t, steadyMs: t + fixClock.steadyAheadMs };
  return isInRest(live, last) ? { ...whereabouts, last } : whereabouts;
}

function stakesOf(live: LiveRace): Stakes {
  const yard = activeYard(live);
  return {
    isMeasuring: yard !== null && live.odometer.track !== null,
    isAtStart: (yard?.distanceM ?? 0) === 0,
    wouldFinish(fixes) {
      const trial = stepTo(live);
      measureAll(trial, fixes, live.whereabouts.last);
      return trial.doneYards.length > 0;
    },
  };
}

function applyFinding(step: Step, { whereabouts, trusted, wasStartWrong }: Finding): void {
  if (wasStartWrong) forgetStart(step);
  measureAll(step, trusted, wasStartWrong ? null : step.live.whereabouts.last);
  step.live = { ...step.live, whereabouts };
}
