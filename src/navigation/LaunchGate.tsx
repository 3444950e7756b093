import { useEffect } from 'react';
import FailurePage from '../components/common/FailurePage';
import ScreenGuard from '../components/common/ScreenGuard';
import { useServices } from '../hooks/useServices';
import { useSlice } from '../hooks/useSlice';
import { t } from '../i18n';
import ScreenStack from './ScreenStack';

/** Holds the splash until the database has answered, so that a launch opens on the right screen. */
export default function LaunchGate() {
  const { stores, launch, race, dialogs, hideSplash } = useServices();
  const state = useSlice(stores.launch, ({ status }) => status);

  useEffect(() => {
    if (state !== 'loading') hideSplash();
  }, [state, hideSplash]);

  if (state === 'loading') return null;
  if (state === 'ready') {
    return (
      // Otherwise a Race over that keeps throwing would be all that the app could ever open.
      <ScreenGuard onRecover={race.close}>
        <ScreenStack />
      </ScreenGuard>
    );
  }
  if (state === 'newerDatabase') return <FailurePage failure={state} />;

  const question = t('common.startAfresh', { returnObjects: true });
  async function confirmStartAfresh(): Promise<void> {
    if (await dialogs.confirm(question)) await launch.startAfresh();
  }
  const startAfresh = { label: question.confirmLabel, onPress: () => void confirmStartAfresh() };

  return (
    <FailurePage
      failure={state}
      action={{ label: t('common.tryAgain'), onPress: () => void launch.restore() }}
      lastResort={state === 'fullStorage' ? undefined : startAfresh}
    />
  );
}
