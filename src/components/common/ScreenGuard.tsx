import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import FailurePage from './FailurePage';

interface ScreenGuardProps {
  /** Called before the screens are drawn again. */
  onRecover: () => void;
  children: ReactNode;
}

/** Without this, a screen that throws would take the app down, and the race with it. */
export default class ScreenGuard extends Component<ScreenGuardProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    const action = {
      label: t('common.failure.screen.action'),
      onPress: () => {
        this.props.onRecover();
        this.setState({ hasFailed: false });
      },
    };
    return <FailurePage failure="screen" action={action} />;
  }
}
