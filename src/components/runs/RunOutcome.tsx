import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { endingOf, totalTimeMs } from '../../race/results';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';
import type { Unit } from '../../types/settings';
import { totalDistanceText } from '../../utils/runText';
import { durationText } from '../../utils/timeText';
import BigNumber from '../common/BigNumber';
import Chip from '../common/Chip';
import Figure from '../common/Figure';
import FigureGrid from '../common/FigureGrid';
import IconLabel from '../common/IconLabel';

interface RunOutcomeProps {
  run: Run;
  unit: Unit;
  /** Shown in gold when the run is the personal best. */
  honour: string | null;
}

export default function RunOutcome({ run, unit, honour }: RunOutcomeProps) {
  const { how, yardNumber } = endingOf(run);
  return (
    <>
      <View style={styles.headline}>
        <IconLabel
          icon={how === 'missedCutoff' ? 'timer-outline' : 'stop-circle-outline'}
          tone="quiet"
          variant="strong"
          text={t(`race.over.${how}`, { yard: yardNumber })}
        />
        <BigNumber
          variant="hero"
          value={String(run.yardsCompleted)}
          unit={t('common.yardUnit', { count: run.yardsCompleted })}
        />
        {honour && <Chip icon="trophy" tone="gold" variant="strong" text={honour} />}
      </View>
      <FigureGrid>
        <Figure
          label={t('race.over.totalDistance')}
          value={totalDistanceText(run, unit)}
          unit={unit}
        />
        <Figure label={t('race.over.totalTime')} value={durationText(totalTimeMs(run))} />
      </FigureGrid>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingBottom: space.small,
  },
});
