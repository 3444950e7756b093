import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { LaunchFailure } from '../../stores/launchStore';
import { space } from '../../theme/measures';
import EmptyNote from './EmptyNote';
import Page from './Page';
import PillButton, { type Action } from './PillButton';

interface FailurePageProps {
  failure: LaunchFailure | 'screen';
  action?: Action;
  lastResort?: Action;
}

export default function FailurePage({ failure, action, lastResort }: FailurePageProps) {
  return (
    <Page
      footer={
        action && (
          <View style={styles.actions}>
            <PillButton look="orange" {...action} />
            {lastResort && <PillButton {...lastResort} />}
          </View>
        )
      }
    >
      <EmptyNote
        icon="warning"
        sentence={t(`common.failure.${failure}.title`)}
        detail={t(`common.failure.${failure}.detail`)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.medium } });
