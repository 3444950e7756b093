import type { EpochMs, Fix } from '../types/race';
import { addAlertCues, nextAlertCheckAt } from './alertCues';
import { applyFixes } from './applyFixes';
import { isTimed, nextTimedCueAt, timedCueToPlay } from './cues';
import { activeYard, hasEnded, metresCovered, type LiveRace } from './liveRace';
import { stepTo, type Step } from './step';
import { doubtEndsAt, VERDICT_WAIT_MS } from './verdict';

/** With no fixes the race is still looked at this often, which notices a lost permission. */
const LONGEST_SLEEP_MS = 10_000;

/** What is true now, given any fixes that have just arrived. Safe to repeat. */
export function catchUp(live: LiveRace, fixes: Fix[], now: EpochMs): Step {
  const step = stepTo(live);
  if (hasEnded(live.race)) return step;

  applyFixes(step, fixes, now);
  if (hasEnded(step.live.race)) step.cues.push({ kind: 'missed' });
  noteTurnaround(step);
  addTimedCue(step, now);
  addAlertCues(step, now);
  return step;
}

/**
 * The catch-up of a launch. Timed cues that passed while the app was dead have rung as
 * notifications, so none is played. Nor is a miss, unless fixes came with the launch to decide it.
 */
export function resume(live: LiveRace, fixes: Fix[], now: EpochMs): Step {
  const step = catchUp({ ...live, trackingSince: now }, fixes, now);
  const hasEndedEarlier = hasEnded(step.live.race) && fixes.length === 0;
  const cues = hasEndedEarlier ? [] : step.cues.filter((cue) => !isTimed(cue));
  return { ...step, cues };
}

/** When a race under way needs its next catch-up, if no fix comes first. */
export function nextCatchUpAt(live: LiveRace, now: EpochMs): EpochMs {
  const verdictAt = (activeYard(live)?.cutoffAt ?? Infinity) + VERDICT_WAIT_MS;
  return Math.min(
    nextTimedCueAt(live),
    nextAlertCheckAt(live, now),
    doubtEndsAt(live),
    verdictAt,
    now + LONGEST_SLEEP_MS,
  );
}

function addTimedCue(step: Step, now: EpochMs): void {
  if (now < nextTimedCueAt(step.live)) return;
  const cue = timedCueToPlay(step.live, now);
  // It goes first: its instant matters, and the last bell comes before its verdict.
  if (cue) step.cues.unshift(cue);
  step.live = { ...step.live, cuedUntil: now };
}

function noteTurnaround(step: Step): void {
  if (!step.cues.some(({ kind }) => kind === 'turnaround')) return;
  step.live = { ...step.live, turnaroundAtM: metresCovered(step.live) };
}
