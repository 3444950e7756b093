import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Chip from '../../components/common/Chip';
import Figure from '../../components/common/Figure';
import FigureGrid from '../../components/common/FigureGrid';
import PillButton from '../../components/common/PillButton';
import SideBySide from '../../components/common/SideBySide';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { currentYardNumber, nextBellAt } from '../../race/liveRace';
import { timeOfDay } from '../../utils/timeText';
import BellNotices from '../notices/BellNotices';
import { Countdown, Elapsed } from './CorralClocks';
import RacePage from './RacePage';

export default function CorralScreen() {
  const { race, cues, phoneInfo } = useServices();
  const yardsDone = useLive((live) => live.race.yardsCompleted);
  const yard = useLive((live) => currentYardNumber(live.race));
  const bellAt = useLive(nextBellAt);

  return (
    <RacePage phaseChip={<Chip icon="cafe" tone="green" text={t('race.nextYard', { yard })} />}>
      <BellNotices />
      <View style={styles.countdown}>
        <Countdown />
      </View>
      <FigureGrid>
        <Figure label={t('race.bellAt')} {...timeOfDay(bellAt, phoneInfo.uses24HourClock())} />
        <Elapsed />
        <Figure label={t('race.yardsDone')} value={String(yardsDone)} />
      </FigureGrid>
      {yardsDone === 0 && (
        <>
          <SideBySide>
            <PillButton label={t('race.startInOneMinute')} onPress={race.startInOneMinute} />
            <PillButton label={t('race.testBell')} onPress={() => void cues.testBell()} />
          </SideBySide>
          <AppText variant="caption" tone="quiet" centred>
            {t('race.testBellHint')}
          </AppText>
        </>
      )}
    </RacePage>
  );
}

const styles = StyleSheet.create({ countdown: { flexGrow: 1, justifyContent: 'center' } });
