import Banner from '../../components/common/Banner';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';

export default function BatteryNotice() {
  const percent = useSlice(useServices().stores.phone, (phone) => phone.lowBatteryPercent);
  if (percent === null) return null;
  return <Banner icon="battery-dead" tone="warning" title={t('cues.lowBattery', { percent })} />;
}
