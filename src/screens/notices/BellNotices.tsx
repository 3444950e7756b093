import Banner from '../../components/common/Banner';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import { bellRisks, type BellRisk } from '../../race/readiness';

const ICONS = {
  notifications: 'notifications-off',
  exactAlarms: 'alarm',
  volume: 'volume-mute',
} as const;

/** A warning for each thing that could lose a bell, with the way to mend it. */
export default function BellNotices() {
  const { stores, permissions, settings } = useServices();
  const status = useSlice(stores.permissions, (state) => state.status);
  const volume = useSlice(stores.settings, (state) => state.volume);
  if (!status) return null;

  function mend(risk: BellRisk): void {
    if (risk === 'volume') settings.change({ volume: 1 });
    else void permissions.openSettings(risk);
  }

  return bellRisks(status, volume).map((risk) => (
    <Banner
      key={risk}
      icon={ICONS[risk]}
      tone="warning"
      title={t(`permissions.risk.${risk}.title`)}
      detail={t(`permissions.risk.${risk}.detail`)}
      action={{ label: t(`permissions.risk.${risk}.action`), onPress: () => mend(risk) }}
    />
  ));
}
