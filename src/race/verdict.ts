import type { EpochMs, Yard } from '../types/race';
import { ODOMETER_AT_BELL } from './distance/odometer';
import { activeYard, currentYardNumber, nextBellAt, type LiveRace } from './liveRace';
import { bellAt, cutoffAt } from './schedule';

/** How long after a cutoff a late fix can still prove a finish. */
export const VERDICT_WAIT_MS = 60_000;

/** Starts the next yard, if the runner is in the corral and its bell has rung by `instant`. */
export function startYardIfDue(live: LiveRace, instant: EpochMs): LiveRace {
  const { race } = live;
  if (race.state !== 'corral' || instant < nextBellAt(live)) return live;

  const index = currentYardNumber(race);
  const yard: Yard = {
    raceId: race.id,
    index,
    startAt: bellAt(race, index),
    cutoffAt: cutoffAt(race, index),
    finishedAt: null,
    distanceM: 0,
    turnaroundPrompted: false,
    status: 'active',
  };
  return { ...live, race: { ...race, state: 'running' }, yard, odometer: ODOMETER_AT_BELL };
}

/** Gives the active yard its measured distance. A done yard counts exactly the yard distance. */
export function creditDistance(live: LiveRace, yard: Yard, measuredAt: EpochMs): LiveRace {
  const { yardDistanceM, courseType } = live.race.formatSnapshot;
  const distanceM = Math.min(live.odometer.distanceM, yardDistanceM);
  if (distanceM === yard.distanceM) return live;

  const race = { ...live.race, totalDistanceM: (yard.index - 1) * yardDistanceM + distanceM };
  if (distanceM < yardDistanceM) {
    const turnaroundPrompted = courseType === 'outAndBack' && distanceM >= yardDistanceM / 2;
    return { ...live, race, yard: { ...yard, distanceM, turnaroundPrompted } };
  }
  return {
    ...live,
    race: { ...race, state: 'corral', yardsCompleted: yard.index },
    yard: { ...yard, distanceM, status: 'done', finishedAt: measuredAt },
  };
}

/** A yard is missed once no late fix can still finish it. */
export function missYardIfDecided(live: LiveRace, latestFixAt: EpochMs, now: EpochMs): LiveRace {
  const yard = activeYard(live);
  if (!yard) return live;
  const isDecided = latestFixAt >= yard.cutoffAt || now >= yard.cutoffAt + VERDICT_WAIT_MS;
  return isDecided ? missYard(live, yard) : live;
}

export function quitRace(live: LiveRace, now: EpochMs): LiveRace {
  const yard = activeYard(live);
  if (yard && now >= yard.cutoffAt) return missYard(live, yard);

  // The clock may have stepped back since the last bell or finish.
  const endedAt = Math.max(now, live.yard?.finishedAt ?? live.yard?.startAt ?? now);
  return {
    ...live,
    race: { ...live.race, state: 'quit', endReason: 'quit', endedAt },
    yard: yard ? { ...yard, status: 'missed' } : live.yard,
  };
}

function missYard(live: LiveRace, yard: Yard): LiveRace {
  return {
    ...live,
    race: { ...live.race, state: 'finished', endReason: 'missedCutoff', endedAt: yard.cutoffAt },
    yard: { ...yard, status: 'missed' },
  };
}
