import { SectionList, StyleSheet, View } from 'react-native';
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
import { endingOf } from '../../race/results';
import { space } from '../../theme/measures';
import { formatLine, runDateText, startTimeText } from '../../utils/runText';
import UnsavedNotice from '../notices/UnsavedNotice';
import RoutePanel from './RoutePanel';
import RunActions from './RunActions';

/** Rows are light, so they stay drawn, and no scroll through a long run meets a blank. */
const SCREENS_OF_ROWS = 201;

export default function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>) {
  const { runId } = route.params;
  const { history, phoneInfo } = useServices();
  const unit = useUnit();
  const run = useRun(runId);
  const isBest = usePersonalBest()?.id === runId;
  const yards = useLoaded(history.loadYards, runId);
  if (!run) return null;

  return (
    <PageFrame>
      <TopBar title={runDateText(run)} onBack={() => navigation.goBack()} />
      {yards.status !== 'loading' && (
        <SectionList
          sections={yards.status === 'ready' ? [{ data: yards.value }] : []}
          stickySectionHeadersEnabled
          windowSize={SCREENS_OF_ROWS}
          renderSectionHeader={() => <YardTableHead />}
          contentContainerStyle={[pageContent, styles.table]}
          keyExtractor={(yard) => String(yard.index)}
          renderItem={({ item }) => <YardRow run={run} yard={item} unit={unit} />}
          ListHeaderComponent={
            <View style={styles.summary}>
              {yards.status === 'unsaved' && <UnsavedNotice />}
              <View>
                <AppText variant="strong" centred>
                  {run.formatSnapshot.name}
                </AppText>
                <AppText variant="caption" tone="quiet" centred>
                  {t('runs.startAndFormat', {
                    time: startTimeText(run, phoneInfo.uses24HourClock()),
                    formatLine: formatLine(run.formatSnapshot, unit),
                  })}
                </AppText>
              </View>
              <RunOutcome run={run} unit={unit} honour={isBest ? t('common.personalBest') : null} />
              <RunActions run={run} />
              <RoutePanel runId={runId} yardsStarted={endingOf(run).yardNumber} />
              {yards.status === 'failed' && (
                <Banner icon="warning" tone="error" title={t('runs.yardsFailed')} />
              )}
            </View>
          }
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.medium, paddingBottom: space.small },
  table: { gap: 0 },
});
