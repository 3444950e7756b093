import { useEffect, useState } from 'react';
import PillButton from '../../components/common/PillButton';
import QuitSheet from '../../components/race/QuitSheet';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { nextBellAt } from '../../race/liveRace';

const OPEN_FOR_MS = 10_000;

export default function QuitRace() {
  const { race, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const bellAt = useLive(nextBellAt);
  const consequence = useLive((live) =>
    live.yard ? t('race.quit.keeps', { count: live.race.yardsCompleted }) : t('race.quit.discards'),
  );

  // The sheet closes by itself, so that a wet pocket cannot end a 30-hour race.
  useEffect(() => {
    if (!isOpen) return;
    const now = clock.now();
    const closeAt = Math.min(now + OPEN_FOR_MS, bellAt > now ? bellAt : Infinity);
    return clock.wakeAt(closeAt, () => setIsOpen(false));
  }, [isOpen, bellAt, clock]);

  return (
    <>
      <PillButton look="bare" label={t('race.quit.action')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <QuitSheet consequence={consequence} onQuit={race.quit} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
