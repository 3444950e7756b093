import { FlatList, StyleSheet, View } from 'react-native';
import EmptyNote from '../../components/common/EmptyNote';
import IconLabel from '../../components/common/IconLabel';
import { pageContent } from '../../components/common/Page';
import PageFrame from '../../components/common/PageFrame';
import SectionTitle from '../../components/common/SectionTitle';
import TopBar from '../../components/common/TopBar';
import { usePersonalBest } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';
import HistoryRow from './HistoryRow';

export default function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const runs = useSlice(useServices().stores.history, (history) => history.runs);
  const best = usePersonalBest();
  const open = (run: Run) => navigation.navigate('RunDetail', { runId: run.id });

  return (
    <PageFrame>
      <TopBar title={t('runs.history')} onBack={() => navigation.goBack()} />
      <FlatList
        data={runs}
        contentContainerStyle={pageContent}
        keyExtractor={(run) => run.id}
        renderItem={({ item }) => <HistoryRow run={item} onOpen={open} />}
        ListEmptyComponent={<EmptyNote icon="time" sentence={t('runs.empty')} />}
        ListHeaderComponent={
          best && (
            <View style={styles.pinned}>
              <IconLabel
                icon="trophy"
                tone="gold"
                variant="section"
                text={t('common.personalBest')}
              />
              <HistoryRow key={best.id} run={best} isPinned onOpen={open} />
              <SectionTitle text={t('runs.allRuns')} />
            </View>
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ pinned: { gap: space.medium } });
