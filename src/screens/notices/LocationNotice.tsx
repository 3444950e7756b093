import Banner from '../../components/common/Banner';
import type { Action } from '../../components/common/PillButton';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { locationSettingsPage, type LocationProblem } from '../../race/readiness';

export default function LocationNotice() {
  const { permissions } = useServices();
  const problem = useLocationProblem();
  if (!problem) return null;

  function actionFor(cause: LocationProblem): Action | undefined {
    // The app is already trying again.
    if (cause === 'failedToStart') return undefined;
    if (cause === 'unasked') {
      return { label: t('permissions.allowLocation'), onPress: () => void permissions.request() };
    }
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
