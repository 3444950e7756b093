import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import { pageContent } from '../../components/common/Page';
import PageFrame from '../../components/common/PageFrame';
import TopBar from '../../components/common/TopBar';
import RunOutcome from '../../components/runs/RunOutcome';
import YardRow, { YardTableHead } from '../../components/runs/YardRow';
import { useLoaded } from '../../hooks/useLoaded';
import { usePersonalBest, useRun } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/measures';
import { formatLine } from '../../utils/runText';
import { dateText } from '../../utils/timeText';
import RoutePanel from './RoutePanel';
import RunActions from './RunActions';

export default function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>) {
  const { runId } = route.params;
  const unit = useUnit();
  const run = useRun(runId);
  const isBest = usePersonalBest()?.id === runId;
  const yards = useLoaded(useServices().history.loadYards, runId);
  if (!run) return null;

  return (
    <PageFrame>
      <TopBar title={dateText(run.firstBellAt)} onBack={() => navigation.goBack()} />
      {yards.status !== 'loading' && (
        <FlatList
          data={yards.status === 'ready' ? yards.value : []}
          contentContainerStyle={pageContent}
          keyExtractor={(yard) => String(yard.index)}
          renderItem={({ item }) => <YardRow run={run} yard={item} unit={unit} />}
          ListHeaderComponent={
            <View style={styles.summary}>
              <View>
                <AppText variant="strong" centred>
                  {run.formatSnapshot.name}
                </AppText>
                <AppText variant="caption" tone="quiet" centred>
                  {formatLine(run.formatSnapshot, unit)}
                </AppText>
              </View>
              <RunOutcome run={run} unit={unit} honour={isBest ? t('common.personalBest') : null} />
              <RoutePanel runId={runId} />
              <View style={styles.tableHead}>
                {yards.status === 'ready' ? (
                  <YardTableHead />
                ) : (
                  <Banner icon="warning" tone="error" title={t('runs.yardsFailed')} />
                )}
              </View>
            </View>
          }
          ListFooterComponent={<RunActions run={run} />}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.medium },
  tableHead: { marginTop: space.small },
});
