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
import { currentYardNumber, finishTimeMs, nextBellAt } from '../../race/liveRace';
import { DASH, durationText, timeOfDay } from '../../utils/timeText';
import BatteryNotice from '../notices/BatteryNotice';
import { Countdown, Elapsed } from './CorralClocks';
import RacePage from './RacePage';

export default function CorralScreen() {
  const { race, cues, phoneInfo } = useServices();
  const yard = useLive((live) => currentYardNumber(live.race));
  const bellAt = useLive(nextBellAt);
  const lastYardMs = useLive((live) => live.yard && finishTimeMs(live.yard));
  const testBell = (
    <PillButton label={t('race.testBell')} onPress={() => void cues.playSample('bell')} />
  );

  return (
    <RacePage
      phaseChip={<Chip icon="cafe" tone="green" text={t('race.nextYard', { yard })} />}
      main={
        <View style={styles.countdown}>
          <Countdown />
        </View>
      }
    >
      <BatteryNotice />
      <FigureGrid>
        <Figure label={t('race.bellAt')} {...timeOfDay(bellAt, phoneInfo.uses24HourClock())} />
        <Elapsed />
        <Figure
          label={t('race.lastYard')}
          value={lastYardMs === null ? DASH : durationText(lastYardMs)}
        />
      </FigureGrid>
      {yard === 1 ? (
        <>
          <SideBySide>
            <PillButton label={t('race.startInOneMinute')} onPress={race.startInOneMinute} />
            {testBell}
          </SideBySide>
          <AppText variant="caption" tone="quiet" centred>
            {t('race.testBellHint')}
          </AppText>
        </>
      ) : (
        testBell
      )}
    </RacePage>
  );
}

const styles = StyleSheet.create({ countdown: { flexGrow: 1, justifyContent: 'center' } });
