import { useEffect, useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSlice } from '../../hooks/useSlice';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { isCheckingFinish } from '../../race/phase';
import { currentYardNumber, hasEnded, type LiveRace } from '../../race/liveRace';
import CorralScreen from './CorralScreen';
import LiveProvider from './LiveProvider';
import QuitSheetHost from './QuitSheetHost';
import RaceOverScreen from './RaceOverScreen';
import RunningScreen from './RunningScreen';

/** One route for the whole race, so that a bell needs no navigation. */
export default function RaceScreen({ navigation }: ScreenProps<'Race'>) {
  const { stores, race } = useServices();
  const [initial] = useState(() => stores.race.getState().live);
  const isGone = useSlice(stores.race, ({ live }) => live === null);

  // Going back from Race over is the same as Done. A race under way is never closed.
  useEffect(() => navigation.addListener('beforeRemove', race.close), [navigation, race]);

  useEffect(() => {
    if (isGone) navigation.popTo('Home');
  }, [isGone, navigation]);

  if (!initial) return null;
  return (
    <LiveProvider initial={initial}>
      <CurrentPhase />
    </LiveProvider>
  );
}

function CurrentPhase() {
  const run = useLive(({ race }) => (hasEnded(race) ? race : null));
  const isResting = useLive(({ race }) => race.state === 'corral');
  useAnnouncement(useLive(phaseAnnouncement));

  if (run) return <RaceOverScreen run={run} />;
  return <QuitSheetHost>{isResting ? <CorralScreen /> : <RunningScreen />}</QuitSheetHost>;
}

function phaseAnnouncement(live: LiveRace): string {
  const { state, yardsCompleted } = live.race;
  if (state === 'finished' || state === 'quit') return t('cues.missed', { count: yardsCompleted });
  if (isCheckingFinish(live)) return t('race.checkingFinish');
  return t(`race.announce.${state}`, { yard: currentYardNumber(live.race) });
}
