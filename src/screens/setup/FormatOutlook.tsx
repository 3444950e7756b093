import { useState } from 'react';
import Figure from '../../components/common/Figure';
import FigureGrid from '../../components/common/FigureGrid';
import { useEverySecond } from '../../hooks/useEverySecond';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { FormatValues } from '../../race/formatDraft';
import { firstBellAfter } from '../../race/schedule';
import type { Unit } from '../../types/settings';
import { DASH, slowestPaceText, timeOfDay } from '../../utils/timeText';

interface FormatOutlookProps {
  format: FormatValues | null;
  unit: Unit;
}

export default function FormatOutlook({ format, unit }: FormatOutlookProps) {
  const { clock, phoneInfo } = useServices();
  const [now, setNow] = useState(clock.now);
  useEverySecond(setNow);

  const firstBellAt = format && firstBellAfter(now, format.intervalSec, clock.utcOffsetMs);
  const firstBell = firstBellAt
    ? timeOfDay(firstBellAt, phoneInfo.uses24HourClock())
    : { value: DASH };
  return (
    <FigureGrid>
      <Figure label={t('format.firstBell')} {...firstBell} />
      <Figure
        label={t('format.slowestPace')}
        value={format ? slowestPaceText(format, unit) : DASH}
        unit={`/${unit}`}
      />
    </FigureGrid>
  );
}
