import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import type { LiveRace } from '../race/liveRace';
import type { EpochMs } from '../types/race';
import { useSlice } from './useSlice';

export const LiveContext = createContext<StoreApi<{ live: LiveRace; now: EpochMs }> | null>(null);

/** One value of the race on the screen. Redraws only when a tick or a fix changes that value. */
export function useLive<Value>(select: (live: LiveRace, now: EpochMs) => Value): Value {
  const store = useContext(LiveContext);
  if (!store) throw new Error('useLive needs a LiveProvider.');
  return useSlice(store, ({ live, now }) => select(live, now));
}
