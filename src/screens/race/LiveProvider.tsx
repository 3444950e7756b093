import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { useEverySecond } from '../../hooks/useEverySecond';
import { LiveContext } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import type { LiveRace } from '../../race/liveRace';

interface LiveProviderProps {
  initial: LiveRace;
  children: ReactNode;
}

/** Pairs the race with a ticking clock. It keeps the last race while its screen slides away. */
export default function LiveProvider({ initial, children }: LiveProviderProps) {
  const { stores, clock } = useServices();
  const [store] = useState(() => createStore(() => ({ live: initial, now: clock.now() })));

  const refresh = useCallback(() => {
    const { live } = stores.race.getState();
    if (live) store.setState({ live, now: clock.now() });
  }, [stores, clock, store]);

  useEverySecond(refresh);
  useEffect(() => stores.race.subscribe(refresh), [stores, refresh]);

  return <LiveContext value={store}>{children}</LiveContext>;
}
