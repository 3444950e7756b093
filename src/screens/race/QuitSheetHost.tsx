import { createContext, useEffect, useState, type ReactNode } from 'react';
import QuitSheet from '../../components/race/QuitSheet';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { nextBellAt } from '../../race/liveRace';
import type { EpochMs } from '../../types/race';

const OPEN_FOR_MS = 10_000;

export const OpenQuitSheet = createContext(() => {});

/** Stands above Corral and Running, so that a hold outlasts the change from one to the other. */
export default function QuitSheetHost({ children }: { children: ReactNode }) {
  const { race, clock } = useServices();
  const [openUntil, setOpenUntil] = useState<EpochMs | null>(null);
  const [isHeld, setIsHeld] = useState(false);
  const bellAt = useLive(nextBellAt);
  const consequence = useLive((live) =>
    live.yard ? t('race.quit.keeps', { count: live.race.yardsCompleted }) : t('race.quit.discards'),
  );

  // The sheet closes by itself, so that a wet pocket cannot end a 30-hour race.
  useEffect(() => {
    if (openUntil === null) return;
    return clock.wakeAt(openUntil, () => setOpenUntil(null));
  }, [openUntil, clock]);

  function open(): void {
    const now = clock.now();
    setOpenUntil(Math.min(now + OPEN_FOR_MS, bellAt > now ? bellAt : Infinity));
  }

  function close(): void {
    setOpenUntil(null);
    setIsHeld(false);
  }

  return (
    <OpenQuitSheet value={open}>
      {children}
      {(openUntil !== null || isHeld) && (
        <QuitSheet
          consequence={consequence}
          onHoldChange={setIsHeld}
          onQuit={race.quit}
          onClose={close}
        />
      )}
    </OpenQuitSheet>
  );
}
