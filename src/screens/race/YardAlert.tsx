import Banner from '../../components/common/Banner';
import { useLive } from '../../hooks/useLive';
import { useUnit } from '../../hooks/useUnit';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { t } from '../../i18n';
import { currentAlertCue } from '../../race/alerts';
import { isAtTurnaround, isCheckingFinish } from '../../race/phase';
import { alertWords } from '../../utils/alertWords';

const ALERT_LOOKS = {
  notStarted: { icon: 'notifications', tone: 'error' },
  noGps: { icon: 'cloud-offline', tone: 'error' },
  behindPace: { icon: 'warning', tone: 'warning' },
  stoppedShort: { icon: 'alert-circle', tone: 'error' },
} as const;

/** What the runner has just been told, for as long as it holds. */
export default function YardAlert() {
  const unit = useUnit();
  const isChecking = useLive(isCheckingFinish);
  const mustTurn = useLive(isAtTurnaround);
  const kind = useLive(currentAlertCue);
  const words = useLive((live, now) => alertWords(live, unit, now));
  const isCauseKnown = useLocationProblem() !== null && kind === 'noGps';

  if (isChecking)
    return <Banner filled icon="hourglass" tone="warning" title={t('race.checkingFinish')} />;
  return (
    <>
      {mustTurn && (
        <Banner filled icon="return-up-back" tone="orange" title={t('cues.turnaround')} />
      )}
      {kind && words && (
        <Banner filled {...ALERT_LOOKS[kind]} title={isCauseKnown ? t('race.noGps') : words} />
      )}
    </>
  );
}
