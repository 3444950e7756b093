import type { EpochMs, Fix, Yard } from '../types/race';
import { isUsable, restFixAfter } from './distance/fixQuality';
import { measureFix } from './distance/odometer';
import { activeYard } from './liveRace';
import type { Step } from './step';
import { creditDistance, missYardIfDecided, startYardIfDue } from './verdict';

/** Starts, measures, finishes and misses yards, up to now. The batch may be empty. */
export function applyFixes(step: Step, fixes: Fix[], now: EpochMs): void {
  const batch = fixes.filter(isReadable).sort((a, b) => a.t - b.t);
  let latestFixAt = -Infinity;
  for (const fix of batch) {
    // A fix dated in the future counts as taken now, so a phone whose clock runs slow still
    // measures. It proves nothing about a cutoff.
    if (fix.t <= now) latestFixAt = fix.t;
    applyFix(step, { ...fix, t: Math.min(fix.t, now) });
  }

  step.live = missYardIfDecided(startYardIfDue(step.live, now), latestFixAt, now);
}

function isReadable({ t, lat, lon }: Fix): boolean {
  return Number.isFinite(t) && Number.isFinite(lat) && Number.isFinite(lon);
}

/** A fix belongs to the yard that its own timestamp falls in, whenever it arrives. */
function applyFix(step: Step, fix: Fix): void {
  step.live = startYardIfDue(step.live, fix.t);
  if (isUsable(fix)) {
    const lastUsableFixAt = Math.max(step.live.lastUsableFixAt ?? fix.t, fix.t);
    step.live = { ...step.live, lastUsableFixAt };
  }

  const yard = activeYard(step.live);
  if (!yard || fix.t < yard.startAt) {
    step.live = { ...step.live, restFix: restFixAfter(step.live.restFix, fix) };
  } else if (fix.t < yard.cutoffAt) {
    applyRunningFix(step, yard, fix);
  }
}

function applyRunningFix(step: Step, yard: Yard, fix: Fix): void {
  const { odometer, points } = measureFix(step.live.odometer, fix, {
    index: yard.index,
    startAt: yard.startAt,
    yardDistanceM: step.live.race.formatSnapshot.yardDistanceM,
    restFix: step.live.restFix,
  });
  step.points.push(...points);
  step.live = creditDistance({ ...step.live, odometer }, yard, fix.t);

  const credited = step.live.yard;
  if (credited?.status === 'done') {
    step.live = { ...step.live, restFix: fix };
    step.doneYards.push(credited);
    step.cues.push({ kind: 'finish', yard: credited });
  } else if (credited?.turnaroundPrompted && !yard.turnaroundPrompted) {
    step.cues.push({ kind: 'turnaround' });
  }
}
