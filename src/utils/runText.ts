import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { t } from '../i18n';
import { completedDistanceM } from '../race/results';
import type { Format, Race, Run } from '../types/race';
import type { Unit } from '../types/settings';
import { distanceText, exactDistanceText, readingBelowM } from './distanceText';

dayjs.extend(utc);

/** What the clock read at the first bell in the place of the run, wherever the phone is now. */
export function localStartOf(run: Run): Dayjs {
  return dayjs.utc(run.firstBellAt + run.utcOffsetMs);
}

export function runDateText(run: Run): string {
  return localStartOf(run).format('D MMM YYYY');
}

export function startTimeText(run: Run, uses24HourClock: boolean): string {
  return localStartOf(run).format(uses24HourClock ? 'HH:mm' : 'h:mm\u00a0A');
}

/** Without the unit. It never reads as if the unfinished yard were whole. */
export function totalDistanceText(race: Race, unit: Unit): string {
  const completedM = completedDistanceM(race);
  const mostM = readingBelowM(completedM + race.formatSnapshot.yardDistanceM, unit);
  return distanceText(Math.max(completedM, Math.min(race.totalDistanceM, mostM)), unit);
}

/** "4.167 mi every 60 min". */
export function formatLine(format: Format, unit: Unit): string {
  return t('common.formatLine', {
    distance: `${exactDistanceText(format.yardDistanceM, unit)} ${unit}`,
    minutes: format.intervalSec / 60,
  });
}
