import { t } from '../../i18n';
import type { LaunchFailure } from '../../stores/launchStore';
import EmptyNote from './EmptyNote';
import Page from './Page';
import PillButton, { type Action } from './PillButton';

interface FailurePageProps {
  failure: LaunchFailure | 'screen';
  action: Action | null;
}

export default function FailurePage({ failure, action }: FailurePageProps) {
  return (
    <Page footer={action && <PillButton look="orange" {...action} />}>
      <EmptyNote
        icon="warning"
        sentence={t(`common.failure.${failure}.title`)}
        detail={t(`common.failure.${failure}.detail`)}
      />
    </Page>
  );
}
