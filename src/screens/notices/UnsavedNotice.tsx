import Banner from '../../components/common/Banner';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';

export default function UnsavedNotice() {
  const failure = useSlice(useServices().stores.saves, (saves) => saves.failure);
  if (!failure) return null;
  return (
    <Banner
      icon="save"
      tone="warning"
      title={t('common.unsaved.title')}
      detail={t(`common.unsaved.${failure}`)}
    />
  );
}
