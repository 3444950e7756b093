import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/common/Chip';
import Page from '../../components/common/Page';
import TopBar from '../../components/common/TopBar';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { gpsSignal } from '../../race/gpsSignal';
import { space } from '../../theme/measures';
import BellNotices from '../notices/BellNotices';
import LocationNotice from '../notices/LocationNotice';
import UnsavedNotice from '../notices/UnsavedNotice';
import QuitRace from './QuitRace';

interface RacePageProps {
  phaseChip: ReactNode;
  /** The big numbers. They come first, so that no warning pushes them off the screen. */
  main: ReactNode;
  children: ReactNode;
}

const GPS_LOOKS = {
  searching: { icon: 'locate', tone: 'quiet' },
  good: { icon: 'navigate', tone: 'text' },
  weak: { icon: 'warning', tone: 'warning' },
} as const;

/** What Corral and Running share. */
export default function RacePage({ phaseChip, main, children }: RacePageProps) {
  const navigation = useNavigation();
  return (
    <Page
      top={
        <TopBar onBack={() => navigation.goBack()}>
          <View style={styles.chips}>
            {phaseChip}
            <GpsChip />
          </View>
        </TopBar>
      }
    >
      {main}
      <LocationNotice />
      <UnsavedNotice />
      <BellNotices />
      {children}
      <QuitRace />
    </Page>
  );
}

function GpsChip() {
  const signal = useLive(gpsSignal);
  return <Chip {...GPS_LOOKS[signal]} text={t(`race.gps.${signal}`)} />;
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.tight,
    paddingRight: space.card,
  },
});
