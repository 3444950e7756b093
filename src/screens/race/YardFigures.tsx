// Each figure follows its own text, so a tick or a fix redraws only those that it changes.
import Figure from '../../components/common/Figure';
import ProgressBar from '../../components/common/ProgressBar';
import { useLive } from '../../hooks/useLive';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import { speedMps } from '../../race/distance/pace';
import { metresCovered, metresToGo, nextBellAt } from '../../race/liveRace';
import { expectedRestMs } from '../../race/outlook';
import { coveredText } from '../../utils/distanceText';
import { DASH, durationText, paceText, timeLeftText } from '../../utils/timeText';
import { toGoFigure } from '../../utils/toGo';

export function DistanceToGo() {
  const unit = useUnit();
  const value = useLive((live) => toGoFigure(metresToGo(live), unit).value);
  const shownUnit = useLive((live) => toGoFigure(metresToGo(live), unit).unit);
  return <Figure variant="hero" label={t('race.toGo')} value={value} unit={shownUnit} />;
}

export function YardProgress() {
  const percent = useLive((live) =>
    Math.floor((100 * metresCovered(live)) / live.race.formatSnapshot.yardDistanceM),
  );
  return <ProgressBar label={t('race.progress')} percent={percent} />;
}

export function TimeLeft() {
  const value = useLive((live, now) => timeLeftText(nextBellAt(live) - now));
  return <Figure variant="clock" label={t('race.timeLeft')} value={value} />;
}

export function Covered() {
  const unit = useUnit();
  const value = useLive((live) =>
    coveredText(metresCovered(live), live.race.formatSnapshot.yardDistanceM, unit),
  );
  return <Figure label={t('race.covered')} value={value} unit={unit} />;
}

export function Pace() {
  const unit = useUnit();
  const value = useLive(({ odometer }, now) => paceText(speedMps(odometer, now), unit));
  return <Figure label={t('race.pace')} value={value} unit={`/${unit}`} />;
}

export function ExpectedRest() {
  const value = useLive((live) => {
    const restMs = expectedRestMs(live);
    return restMs !== null && restMs > 0 ? durationText(restMs) : DASH;
  });
  return <Figure label={t('race.expectedRest')} value={value} />;
}
