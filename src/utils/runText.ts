import { t } from '../i18n';
import type { Format, Run } from '../types/race';
import type { Unit } from '../types/settings';
import { distanceWithUnit, exactDistanceText } from './distanceText';
import { dateText } from './timeText';

export function runSummary(run: Run, unit: Unit): string {
  return t('runs.summary', {
    date: dateText(run.firstBellAt),
    yards: t('common.yardCount', { count: run.yardsCompleted }),
    distance: distanceWithUnit(run.totalDistanceM, unit),
    name: run.formatSnapshot.name,
  });
}

/** "4.167 mi every 60 min". */
export function formatLine(format: Format, unit: Unit): string {
  return t('common.formatLine', {
    distance: `${exactDistanceText(format.yardDistanceM, unit)} ${unit}`,
    minutes: format.intervalSec / 60,
  });
}
