import { t } from '../i18n';
import { hasEnded, type LiveRace } from '../race/liveRace';
import { bellAt, bellsRungBy } from '../race/schedule';
import type { WristTap, WristUpdate } from '../types/companions';
import type { EpochMs, Race } from '../types/race';
import type { Settings } from '../types/settings';
import { glanceAt } from './glance';

const TAP_STALE_AFTER_MS = 10_000;
/** A watch cuts one haptic short to play the next. */
const TAP_LENGTH_MS = 2000;

type WristState = Omit<WristUpdate, 'launchedAt' | 'sequence'>;

export function wristState(
  live: LiveRace | null,
  verdictTap: WristTap | null,
  { unit, haptics }: Settings,
  now: EpochMs,
): WristState {
  if (!live) return { glance: null, taps: [], offer: null, awakeUntil: now };

  const allTaps = verdictTap ? [...bellTaps(live), verdictTap] : bellTaps(live);
  const taps = haptics ? allTaps.filter(({ staleAt }) => staleAt > now) : [];
  const hasTapsToCome = haptics && !hasEnded(live.race);
  return {
    glance: glanceAt(live, unit),
    taps,
    offer: hasTapsToCome ? t('companions.wristDown', { returnObjects: true }) : null,
    awakeUntil: Math.max(now, ...taps.map(({ staleAt }) => staleAt)),
  };
}

/** The tap for a finish or a miss. Just after a bell, it waits for the bell's own tap to end. */
export function tapForVerdict(kind: 'finish' | 'missed', race: Race, now: EpochMs): WristTap {
  const lastBellAt = bellAt(race, bellsRungBy(race, now));
  return tap(kind, Math.max(now, lastBellAt + TAP_LENGTH_MS));
}

/**
 * The two bells ahead let a watch out of reach tap by itself. The bell behind is there because
 * the update that it causes may arrive before the watch has tapped for it.
 */
function bellTaps({ race, yard }: LiveRace): WristTap[] {
  const yardNumbers = yard ? [yard.index, yard.index + 1, yard.index + 2] : [1, 2];
  return yardNumbers
    .map((yardNumber) => tap('bell', bellAt(race, yardNumber)))
    .filter(({ at }) => at <= (race.endedAt ?? Infinity));
}

function tap(kind: WristTap['kind'], at: EpochMs): WristTap {
  return { id: `${kind}-${at}`, kind, at, staleAt: at + TAP_STALE_AFTER_MS };
}
