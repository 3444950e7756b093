import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyNote from '../../components/common/EmptyNote';
import IconButton from '../../components/common/IconButton';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import Wordmark from '../../components/common/Wordmark';
import BestCard from '../../components/home/BestCard';
import { usePalette } from '../../hooks/usePalette';
import { usePersonalBest } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { hasEnded, isRaceUnderWay } from '../../race/liveRace';
import { space } from '../../theme/measures';
import UnsavedNotice from '../notices/UnsavedNotice';
import LastRun from './LastRun';

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { stores } = useServices();
  const palette = usePalette();
  const unit = useUnit();
  const lastRun = useSlice(stores.history, ({ runs }) => runs[0]);
  const best = usePersonalBest();
  const isRacing = useSlice(stores.race, ({ live }) => isRaceUnderWay(live));
  const isRaceOver = useSlice(stores.race, ({ live }) => live !== null && hasEnded(live.race));

  // Home is always mounted, so this shows Race over wherever the runner was when the race ended.
  useEffect(() => {
    if (isRaceOver) navigation.navigate('Race');
  }, [isRaceOver, navigation]);

  return (
    <Page
      top={
        <View style={styles.top}>
          <View style={styles.wordmark}>
            <Wordmark color={palette.text} />
          </View>
          <IconButton
            icon="time-outline"
            label={t('runs.history')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
    >
      <UnsavedNotice />
      {lastRun ? (
        <BestCard best={best} unit={unit} />
      ) : (
        <EmptyNote icon="notifications" sentence={t(isRacing ? 'home.firstRace' : 'home.empty')} />
      )}
      {isRacing && (
        <PillButton
          look="orange"
          icon="timer"
          label={t('home.returnToRace')}
          onPress={() => navigation.navigate('Race')}
        />
      )}
      <PillButton
        look={isRacing ? 'grey' : 'orange'}
        icon="play"
        label={t('home.newRace')}
        disabled={isRacing}
        onPress={() => navigation.navigate('FormatSetup')}
      />
      {lastRun && (
        <LastRun
          run={lastRun}
          onOpen={() => navigation.navigate('RunDetail', { runId: lastRun.id })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: space.gutter,
    paddingRight: space.medium,
  },
  wordmark: { flex: 1 },
});
