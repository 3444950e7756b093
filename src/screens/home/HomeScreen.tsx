import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import EmptyNote from '../../components/common/EmptyNote';
import Page from '../../components/common/Page';
import PillButton from '../../components/common/PillButton';
import Wordmark from '../../components/common/Wordmark';
import BestCard from '../../components/home/BestCard';
import RunCard from '../../components/runs/RunCard';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { useUnit } from '../../hooks/useUnit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { hasEnded, isUnderWay } from '../../race/liveRace';
import { personalBest } from '../../race/personalBest';
import { space } from '../../theme/measures';
import UnsavedNotice from '../notices/UnsavedNotice';

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { stores } = useServices();
  const palette = usePalette();
  const unit = useUnit();
  const lastRun = useSlice(stores.history, ({ runs }) => runs[0]);
  const best = useSlice(stores.history, ({ runs }) => personalBest(runs));
  const isRacing = useSlice(stores.race, ({ live }) => isUnderWay(live));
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
        <>
          <AppText role="heading" variant="section" tone="quiet" style={styles.section}>
            {t('home.lastRun')}
          </AppText>
          <RunCard run={lastRun} unit={unit} />
        </>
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
  section: { marginTop: space.medium },
});
