import type { EpochMs, Fix, TrackPoint, Yard } from '../types/race';
import { isTimed, nextStoppedShortCueAt, nextTimedCueAt, timedCueToPlay, type Cue } from './cues';
import { isUsable, restFixAfter } from './distance/fixQuality';
import { measureFix } from './distance/odometer';
import { activeYard, hasEnded, type LiveRace } from './liveRace';
import { creditDistance, missYardIfDecided, startYardIfDue, VERDICT_WAIT_MS } from './verdict';

/** With no fixes the race is still looked at this often, which notices a lost permission. */
const LONGEST_SLEEP_MS = 30_000;

/** A race's next state, with what it leaves to store and to play. */
export interface Step {
  live: LiveRace;
  doneYards: Yard[];
  points: TrackPoint[];
  cues: Cue[];
}

export function stepTo(live: LiveRace): Step {
  return { live, doneYards: [], points: [], cues: [] };
}

/** What is true now, given any fixes that have just arrived. Safe to repeat. */
export function catchUp(live: LiveRace, fixes: Fix[], now: EpochMs): Step {
  const step = stepTo(live);
  if (hasEnded(live.race)) return step;

  const batch = fixes.filter(isReadable).sort((a, b) => a.t - b.t);
  let latestFixAt = -Infinity;
  for (const fix of batch) {
    // A fix dated in the future counts as taken now, so a phone whose clock runs slow still
    // measures. It proves nothing about a cutoff.
    if (fix.t <= now) latestFixAt = fix.t;
    applyFix(step, { ...fix, t: Math.min(fix.t, now) });
  }

  step.live = missYardIfDecided(startYardIfDue(step.live, now), latestFixAt, now);
  if (hasEnded(step.live.race)) step.cues.push({ kind: 'missed' });
  addTimedCue(step, now);
  addStoppedShortCue(step, now);
  return step;
}

/**
 * The catch-up of a launch. Timed cues that passed while the app was dead have rung as
 * notifications, so none is played. Other cues play only if fixes came with the launch.
 */
export function resume(live: LiveRace, fixes: Fix[], now: EpochMs): Step {
  const step = catchUp(live, fixes, now);
  const cues = fixes.length > 0 ? step.cues.filter((cue) => !isTimed(cue)) : [];
  return { ...step, cues };
}

/** When a race under way needs its next catch-up, if no fix comes first. */
export function nextCatchUpAt(live: LiveRace, now: EpochMs): EpochMs {
  const verdictAt = (activeYard(live)?.cutoffAt ?? Infinity) + VERDICT_WAIT_MS;
  return Math.min(
    nextTimedCueAt(live),
    nextStoppedShortCueAt(live),
    verdictAt,
    now + LONGEST_SLEEP_MS,
  );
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
    step.cues.push({ kind: 'finish' });
  } else if (credited?.turnaroundPrompted && !yard.turnaroundPrompted) {
    step.cues.push({ kind: 'turnaround' });
  }
}

function addTimedCue(step: Step, now: EpochMs): void {
  if (now < nextTimedCueAt(step.live)) return;
  const cue = timedCueToPlay(step.live, now);
  // It goes first: its instant matters, and the last bell comes before its verdict.
  if (cue) step.cues.unshift(cue);
  step.live = { ...step.live, cuedUntil: now };
}

function addStoppedShortCue(step: Step, now: EpochMs): void {
  if (now < nextStoppedShortCueAt(step.live)) return;
  step.cues.push({ kind: 'stoppedShort' });
  step.live = { ...step.live, lastStoppedShortCueAt: now };
}
