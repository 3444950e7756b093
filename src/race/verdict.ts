import type { EpochMs, Yard } from '../types/race';
import { ODOMETER_AT_BELL } from './distance/odometer';
import { activeYard, currentYardNumber, metresToGo, nextBellAt, type LiveRace } from './liveRace';
import { bellAt, cutoffAt } from './schedule';

/** How long after a cutoff a late fix can still prove a finish. */
export const VERDICT_WAIT_MS = 60_000;
/** Longer than a phone holds back a batch. */
const NEXT_FIX_WAIT_MS = 20_000;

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

/** Adds to the active yard's distance. A done yard counts exactly the yard distance. */
export function addDistance(live: LiveRace, yard: Yard, metres: number, at: EpochMs): LiveRace {
  if (metres === 0) return live;

  const { yardDistanceM, courseType } = live.race.formatSnapshot;
  const distanceM = metres >= metresToGo(live) ? yardDistanceM : yard.distanceM + metres;
  const race = { ...live.race, totalDistanceM: (yard.index - 1) * yardDistanceM + distanceM };
  if (distanceM < yardDistanceM) {
    const turnaroundPrompted = courseType === 'outAndBack' && distanceM >= yardDistanceM / 2;
    return { ...live, race, yard: { ...yard, distanceM, turnaroundPrompted } };
  }
  return {
    ...live,
    race: { ...race, state: 'corral', yardsCompleted: yard.index },
    yard: { ...yard, distanceM, status: 'done', finishedAt: Math.max(at, yard.startAt) },
  };
}

/** When the fixes in doubt are judged, unless later ones settle it first. */
export function doubtEndsAt(live: LiveRace): EpochMs {
  const { doubt } = live.whereabouts;
  if (!doubt) return Infinity;
  const verdictAt = (activeYard(live)?.cutoffAt ?? Infinity) + VERDICT_WAIT_MS;
  // Only a finish cannot wait for the next fix: the runner may have gone indoors.
  if (doubt.isJump || !doubt.finish) return verdictAt;
  return Math.min((live.lastUsableFixAt ?? doubt.latest.t) + NEXT_FIX_WAIT_MS, verdictAt);
}

/** A yard is missed once no fix, late or in doubt, can still finish it. */
export function missYardIfDecided(live: LiveRace, latestFixAt: EpochMs, now: EpochMs): LiveRace {
  const yard = activeYard(live);
  if (!yard) return live;
  const isShownShort = latestFixAt >= yard.cutoffAt && !live.whereabouts.doubt?.finish;
  const isDecided = isShownShort || now >= yard.cutoffAt + VERDICT_WAIT_MS;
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
