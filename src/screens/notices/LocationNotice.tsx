import Banner from '../../components/common/Banner';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import { locationProblem, locationSettingsPage } from '../../race/readiness';

export default function LocationNotice() {
  const { stores, permissions } = useServices();
  const problem = useSlice(stores.permissions, ({ status }) => status && locationProblem(status));
  if (!problem) return null;

  const page = locationSettingsPage(problem);
  return (
    <Banner
      icon="navigate"
      tone="error"
      title={t('permissions.cannotTrack')}
      detail={t(`permissions.problem.${problem}`)}
      action={{
        label: t('permissions.openSettings'),
        onPress: () => void permissions.openSettings(page),
      }}
    />
  );
}
