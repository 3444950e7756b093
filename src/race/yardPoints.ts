import type { Yard } from '../types/race';
import type { DatedFix } from './distance/fixClock';
import { measureFix } from './distance/odometer';
import { activeYard, metresToGo, type LiveRace } from './liveRace';
import type { Step } from './step';
import { addDistance, startYardIfDue } from './verdict';

/** A fix belongs to the yard in which it was taken, whenever it arrives. */
export function addToYard(step: Step, fix: DatedFix): DatedFix {
  if (fix.sequence !== null) return fix;
  step.live = startYardIfDue(step.live, fix.t);
  const yard = yardOf(step.live, fix);
  if (!yard) return fix;

  const { odometer } = step.live;
  const numbered = { ...fix, sequence: odometer.nextSequence };
  step.live = { ...step.live, odometer: { ...odometer, nextSequence: numbered.sequence + 1 } };
  storePoint(step, yard, numbered, { accepted: false });
  return numbered;
}

function yardOf(live: LiveRace, fix: DatedFix): Yard | null {
  const yard = activeYard(live);
  return yard && !isInRest(live, fix) && fix.t < yard.cutoffAt ? yard : null;
}

export function isInRest(live: LiveRace, { t, steadyMs }: DatedFix): boolean {
  const yard = activeYard(live);
  // A clock that steps back past the bell does not take the runner back to the chair.
  const followsStart = steadyMs > (live.odometer.track?.origin.steadyMs ?? Infinity);
  return !yard || (t < yard.startAt && !followsStart);
}

export function forgetStart(step: Step): void {
  const { odometer } = step.live;
  const yard = activeYard(step.live);
  if (!yard || !odometer.track) return;
  storePoint(step, yard, odometer.track.path.end, { accepted: false });
  step.live = { ...step.live, odometer: { ...odometer, track: null } };
}

export function measureAll(step: Step, trusted: DatedFix[], cameFrom: DatedFix | null): void {
  // A fix that proves a finish after the cutoff only then has a yard to belong to.
  trusted.forEach((fix, i) => measure(step, addToYard(step, fix), trusted[i - 1] ?? cameFrom));
}

function measure(step: Step, fix: DatedFix, cameFrom: DatedFix | null): void {
  const yard = yardOf(step.live, fix);
  if (!yard) return;

  const { odometer } = step.live;
  const { track, addedM, accepted, replaced } = measureFix(odometer, fix, {
    startAt: yard.startAt,
    distanceM: yard.distanceM,
    toGoM: metresToGo(step.live),
    cameFrom,
  });
  if (replaced) storePoint(step, yard, replaced, { accepted: false });
  for (const each of accepted) storePoint(step, yard, each, { accepted: true });
  step.live = addDistance({ ...step.live, odometer: { ...odometer, track } }, yard, addedM, fix.t);

  const measured = step.live.yard;
  if (measured?.status === 'done') {
    step.doneYards.push(measured);
    step.cues.push({ kind: 'finish', yard: measured });
  } else if (measured?.turnaroundPrompted && !yard.turnaroundPrompted) {
    step.cues.push({ kind: 'turnaround' });
  }
}

function storePoint(step: Step, yard: Yard, fix: DatedFix, verdict: { accepted: boolean }): void {
  const { t, lat, lon, accuracyM, speedMps, altitudeM, sequence } = fix;
  if (sequence === null) return;
  // Most points are accepted as they arrive, and need only one write.
  const latest = step.points.at(-1);
  if (latest?.yardIndex === yard.index && latest.sequence === sequence) step.points.pop();
  const recorded = { t, lat, lon, accuracyM, speedMps, altitudeM };
  step.points.push({ ...recorded, yardIndex: yard.index, sequence, ...verdict });
}
