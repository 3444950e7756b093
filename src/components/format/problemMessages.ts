import { t } from '../../i18n';
import {
  INTERVAL_MINUTES,
  NAME_LENGTH,
  problemsOf,
  YARD_DISTANCE_M,
  type FormatDraft,
} from '../../race/formatDraft';
import { exactDistanceText } from '../../utils/distanceText';

/** The error beside each field. An empty field gets one only when nothing else is wrong. */
export function problemMessages(draft: FormatDraft) {
  const { name, distance, interval } = problemsOf(draft);
  const isLastProblem = [name, distance, interval].filter(Boolean).length === 1;
  const shows = (text: string) => text !== '' || isLastProblem;
  const distanceRange = {
    min: exactDistanceText(YARD_DISTANCE_M.min, draft.unit),
    max: exactDistanceText(YARD_DISTANCE_M.max, draft.unit),
    unit: draft.unit,
  };

  return {
    name: name && shows(draft.name) ? t(`format.problem.name.${name}`, NAME_LENGTH) : null,
    distance:
      distance && shows(draft.distanceText)
        ? t(`format.problem.distance.${distance}`, distanceRange)
        : null,
    interval:
      interval && shows(draft.intervalText)
        ? t(`format.problem.interval.${interval}`, INTERVAL_MINUTES)
        : null,
  };
}
