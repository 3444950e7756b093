import { t } from '../../i18n';
import {
  INTERVAL_MINUTES,
  NAME_LENGTH,
  problemsOf,
  YARD_DISTANCE_M,
  type FormatDraft,
  type FormatField,
} from '../../race/formatDraft';
import { exactDistanceText } from '../../utils/distanceText';

/** The error beside each field. One not yet typed in gets it only when nothing else is wrong. */
export function problemMessages(draft: FormatDraft, typedIn: Set<FormatField>) {
  const { name, distance, interval } = problemsOf(draft);
  const isLastProblem = [name, distance, interval].filter(Boolean).length === 1;
  const shows = (field: FormatField) => typedIn.has(field) || isLastProblem;
  const distanceRange = {
    min: exactDistanceText(YARD_DISTANCE_M.min, draft.unit),
    max: exactDistanceText(YARD_DISTANCE_M.max, draft.unit),
    unit: draft.unit,
  };

  return {
    name: name && shows('name') ? t(`format.problem.name.${name}`, NAME_LENGTH) : null,
    distance:
      distance && shows('distance')
        ? t(`format.problem.distance.${distance}`, distanceRange)
        : null,
    interval:
      interval && shows('interval')
        ? t(`format.problem.interval.${interval}`, INTERVAL_MINUTES)
        : null,
  };
}
