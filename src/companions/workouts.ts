import { yardEndAt, yardStopAt, yardTimeMs } from '../race/results';
import type { WorkoutEvent, WorkoutOutline, WorkoutPoint, WorkoutYard } from '../types/companions';
import type { Run, Yard } from '../types/race';
import { HOUR_MS } from '../utils/time';

/** Past this, HealthKit raises an exception that Swift cannot catch. */
const WORKOUT_LIMIT_MS = 96 * HOUR_MS;

export interface Workout {
  outline: WorkoutOutline;
  yards: Yard[];
}

/** A run as one workout, or as several split at a bell if it is too long for one. */
export function workoutsOf(run: Run, yards: Yard[], version: number): Workout[] {
  const workouts: Workout[] = [];
  // A yard in which the runner never set off would be a segment of no length.
  for (const yard of yards.filter((each) => each.distanceM > 0 && yardTimeMs(run, each) > 0)) {
    const endAt = yardEndAt(run, yard);
    const latest = workouts.at(-1);
    if (latest && endAt - latest.outline.startAt < WORKOUT_LIMIT_MS) {
      latest.outline.endAt = endAt;
      latest.yards.push(yard);
    } else {
      const sync = { id: `${run.id}/workout/${yard.index}`, version };
      const routeSync = { id: `${run.id}/route/${yard.index}`, version };
      workouts.push({ outline: { sync, routeSync, startAt: yard.startAt, endAt }, yards: [yard] });
    }
  }
  return workouts;
}

export function workoutYard(
  run: Run,
  outline: WorkoutOutline,
  yard: Yard,
  route: WorkoutPoint[],
): WorkoutYard {
  const { startAt, distanceM } = yard;
  const stopAt = yardStopAt(run, yard, route);

  const events: WorkoutEvent[] = [];
  if (startAt > outline.startAt) events.push({ kind: 'resume', startAt, endAt: startAt });
  events.push({ kind: 'segment', startAt, endAt: stopAt });
  if (stopAt < yardEndAt(run, yard)) events.push({ kind: 'pause', startAt: stopAt, endAt: stopAt });

  const sync = { id: `${run.id}/distance/${yard.index}`, version: outline.sync.version };
  return { sync, startAt, stopAt, distanceM, events, route };
}
