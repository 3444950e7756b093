import { t } from '../i18n';
import { completedDistanceM } from '../race/results';
import type { Run } from '../types/race';
import { distanceWithUnit } from '../utils/distanceText';
import { runDateText, startTimeText, totalDistanceText } from '../utils/runText';
import { useServices } from './useServices';
import { useUnit } from './useUnit';

/** What a run's row says. As the personal best, its distance is that of its completed yards. */
export function useRunWords(run: Run, { asBest = false } = {}) {
  const { phoneInfo } = useServices();
  const unit = useUnit();

  const start = `${runDateText(run)}, ${startTimeText(run, phoneInfo.uses24HourClock())}`;
  const distance = asBest
    ? distanceWithUnit(completedDistanceM(run), unit)
    : `${totalDistanceText(run, unit)} ${unit}`;
  const yards = t('common.yardCount', { count: run.yardsCompleted });
  const summary = t('runs.summary', { start, yards, distance, name: run.formatSnapshot.name });
  return { start, distance, summary };
}
