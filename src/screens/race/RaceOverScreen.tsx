import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import RunOutcome from '../../components/runs/RunOutcome';
import { usePersonalBest } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';
import UnsavedNotice from '../notices/UnsavedNotice';
import RunActions from '../runs/RunActions';

export default function RaceOverScreen({ run }: { run: Run }) {
  const { race } = useServices();
  const unit = useUnit();
  const isBest = usePersonalBest()?.id === run.id;

  return (
    <Page footer={<PillButton look="orange" label={t('race.over.done')} onPress={race.close} />}>
      <AppText role="heading" variant="heading" centred style={styles.title}>
        {t('race.over.title')}
      </AppText>
      <UnsavedNotice />
      <RunOutcome run={run} unit={unit} honour={isBest ? t('race.over.newBest') : null} />
      <RunActions run={run} />
    </Page>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.medium } });
