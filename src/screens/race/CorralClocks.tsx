import Figure from '../../components/common/Figure';
import CountdownRing from '../../components/race/CountdownRing';
import { useLargeText } from '../../hooks/useLargeText';
import { useLive } from '../../hooks/useLive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { t } from '../../i18n';
import { nextBellAt } from '../../race/liveRace';
import { elapsedMs } from '../../race/results';
import { durationText, timeLeftText } from '../../utils/timeText';

export function Countdown() {
  const reducesMotion = useReducedMotion();
  const isLarge = useLargeText();
  const msLeft = useLive((live, now) => Math.ceil((nextBellAt(live) - now) / 1000) * 1000);
  const restMs = useLive((live) => nextBellAt(live) - (live.yard?.finishedAt ?? live.createdAt));

  const figure = <Figure variant="hero" label={t('race.toTheBell')} value={timeLeftText(msLeft)} />;
  if (reducesMotion || isLarge) return figure;
  return <CountdownRing shareLeft={Math.max(0, msLeft / restMs)}>{figure}</CountdownRing>;
}

export function Elapsed() {
  const value = useLive(({ race }, now) => durationText(elapsedMs(race, now)));
  return <Figure label={t('race.elapsed')} value={value} />;
}
