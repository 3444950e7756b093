import Banner from '../../components/common/Banner';
import type { Action } from '../../components/common/PillButton';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import { bellRisks, type BellRisk } from '../../race/readiness';

const ICONS = {
  notifications: 'notifications-off',
  exactAlarms: 'alarm',
  mediaVolume: 'volume-mute',
  volume: 'volume-mute',
  ringer: 'notifications-off',
} as const;

/** A warning for each thing that could lose a bell, with the way to mend it. */
export default function BellNotices() {
  const { stores, permissions, settings, cues } = useServices();
  const status = useSlice(stores.permissions, (state) => state.status);
  const volume = useSlice(stores.settings, (state) => state.volume);
  const isMuted = useSlice(stores.phone, (state) => state.isMuted);
  const isRingerSilenced = useSlice(stores.phone, (state) => state.isRingerSilenced);
  if (!status) return null;

  function mendFor(risk: BellRisk): Action | undefined {
    if (risk === 'ringer') return undefined;
    const label = t(`permissions.risk.${risk}.action`);
    // An iPhone may report its new volume only once something plays.
    if (risk === 'mediaVolume') return { label, onPress: () => void cues.playSample('bell') };
    if (risk === 'volume') return { label, onPress: () => settings.change({ volume: 1 }) };
    return { label, onPress: () => void permissions.openSettings(risk) };
  }

  return bellRisks(status, volume, { isMuted, isRingerSilenced }).map((risk) => (
    <Banner
      key={risk}
      icon={ICONS[risk]}
      tone="warning"
      title={t(`permissions.risk.${risk}.title`)}
      detail={t(`permissions.risk.${risk}.detail`)}
      action={mendFor(risk)}
    />
  ));
}
