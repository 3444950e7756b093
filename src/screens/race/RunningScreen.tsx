import { StyleSheet, View } from 'react-native';
import Chip from '../../components/common/Chip';
import FigureGrid from '../../components/common/FigureGrid';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { currentYardNumber } from '../../race/liveRace';
import { space } from '../../theme/measures';
import RacePage from './RacePage';
import YardAlert from './YardAlert';
import { Covered, DistanceToGo, ExpectedRest, Pace, TimeLeft, YardProgress } from './YardFigures';

export default function RunningScreen() {
  const yard = useLive(({ race }) => currentYardNumber(race));
  return (
    <RacePage
      phaseChip={<Chip icon="walk" tone="orange" text={t('race.yard', { yard })} />}
      main={
        <>
          <View style={styles.alertSlot}>
            <YardAlert />
          </View>
          <View style={styles.main}>
            <DistanceToGo />
            <YardProgress />
            <TimeLeft />
          </View>
        </>
      }
    >
      <FigureGrid>
        <Covered />
        <Pace />
        <ExpectedRest />
      </FigureGrid>
    </RacePage>
  );
}

const styles = StyleSheet.create({
  // Kept free, so that no figure jumps when an alert of two lines appears.
  alertSlot: { minHeight: 62, gap: space.small },
  main: { flexGrow: 1, justifyContent: 'center', gap: space.gutter, paddingBottom: space.medium },
});
