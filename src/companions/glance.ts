import { t } from '../i18n';
import { isCheckingFinish } from '../race/phase';
import {
  activeYard,
  currentYardNumber,
  hasEnded,
  metresToGo,
  type LiveRace,
} from '../race/liveRace';
import { bellAt, cutoffAt } from '../race/schedule';
import { darkPalette, type Tone } from '../theme/palettes';
import type { Face, Glance } from '../types/companions';
import type { Race } from '../types/race';
import type { Unit } from '../types/settings';
import { distanceLeftText } from '../utils/distanceText';
import { totalDistanceText } from '../utils/runText';

export function glanceAt(live: LiveRace, unit: Unit): Glance {
  const { race } = live;
  if (hasEnded(race)) return { current: overFace(race, unit), afterBell: null };
  if (!activeYard(live)) {
    const afterBell = runningFace(race, race.formatSnapshot.yardDistanceM, unit);
    return { current: corralFace(race, unit), afterBell };
  }

  const running = runningFace(race, metresToGo(live), unit);
  const undecided = { ...running, ...badge('hourglass', 'warning'), countdownTo: null };
  if (isCheckingFinish(live)) {
    return { current: { ...undecided, caption: t('race.checkingFinish') }, afterBell: null };
  }
  // This shows only if the app sends no update at the cutoff, so the result is not known.
  const afterBell = {
    ...undecided,
    caption: t('companions.bellHasRung'),
    distance: t('companions.checkThePhone'),
  };
  return { current: running, afterBell };
}

function corralFace(race: Race, unit: Unit): Face {
  const yard = currentYardNumber(race);
  return {
    ...badge('bell.fill', 'green'),
    title: t('race.nextYard', { yard }),
    shortTitle: String(yard),
    caption: t('race.toTheBell'),
    countdownTo: bellAt(race, yard),
    distance: totalText(race, unit),
  };
}

function runningFace(race: Race, toGoM: number, unit: Unit): Face {
  const yard = currentYardNumber(race);
  return {
    ...badge('figure.run', 'orange'),
    title: t('race.yard', { yard }),
    shortTitle: String(yard),
    caption: t('race.timeLeft'),
    countdownTo: cutoffAt(race, yard),
    distance: t('companions.toGo', { distance: distanceLeftText(toGoM, unit), unit }),
  };
}

function overFace(race: Race, unit: Unit): Face {
  return {
    ...badge('flag.checkered', 'text'),
    title: t('race.over.title'),
    shortTitle: String(race.yardsCompleted),
    caption: t('common.yardCount', { count: race.yardsCompleted }),
    countdownTo: null,
    distance: totalText(race, unit),
  };
}

function totalText(race: Race, unit: Unit): string {
  return t('companions.total', { distance: `${totalDistanceText(race, unit)} ${unit}` });
}

function badge(symbol: string, tone: Tone): Pick<Face, 'symbol' | 'rgb'> {
  return { symbol, rgb: parseInt(darkPalette[tone].slice(1), 16) };
}
