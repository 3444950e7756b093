import Banner from '../../components/common/Banner';
import { useLive } from '../../hooks/useLive';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import { isStoppedShort } from '../../race/cues';
import { metresToGo } from '../../race/liveRace';
import { expectedRestMs } from '../../race/outlook';
import { isAtTurnaround, isCheckingFinish } from '../../race/phase';
import { toGoWords } from '../../utils/toGoWords';

/** The one thing that the runner most needs to know, if there is any. */
export default function YardAlert() {
  const unit = useUnit();
  const isChecking = useLive(isCheckingFinish);
  const toGo = useLive((live) => (isStoppedShort(live) ? toGoWords(metresToGo(live), unit) : null));
  const mustTurn = useLive(isAtTurnaround);
  const isTooSlow = useLive((live, now) => (expectedRestMs(live, now) ?? Infinity) <= 0);

  if (isChecking)
    return <Banner filled icon="hourglass" tone="warning" title={t('race.checkingFinish')} />;
  if (toGo)
    return (
      <Banner filled icon="alert-circle" tone="error" title={t('cues.stoppedShort', { toGo })} />
    );
  if (mustTurn)
    return <Banner filled icon="return-up-back" tone="orange" title={t('cues.turnaround')} />;
  if (isTooSlow) return <Banner icon="warning" tone="warning" title={t('race.missesCutoff')} />;
  return null;
}
