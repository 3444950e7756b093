import Banner from '../../components/common/Banner';
import type { Action } from '../../components/common/PillButton';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import { locationProblem, locationSettingsPage, type LocationProblem } from '../../race/readiness';

export default function LocationNotice() {
  const { stores, permissions } = useServices();
  const status = useSlice(stores.permissions, (state) => state.status);
  const tracking = useSlice(stores.tracking, (state) => state.status);
  const problem = locationProblem(status, tracking);
  if (!problem) return null;

  function actionFor(cause: LocationProblem): Action | undefined {
    // The app is already trying again.
    if (cause === 'failedToStart') return undefined;
    return {
      label: t('permissions.openSettings'),
      onPress: () => void permissions.openSettings(locationSettingsPage(cause)),
    };
  }

  return (
    <Banner
      icon="navigate"
      tone="error"
      title={t('permissions.cannotTrack')}
      detail={t(`permissions.problem.${problem}`)}
      action={actionFor(problem)}
    />
  );
}
