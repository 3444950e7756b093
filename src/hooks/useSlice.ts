import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useServices } from './useServices';

/** Reads part of a store. In the background, where nobody can see it, nothing redraws. */
export function useSlice<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const { foreground } = useServices().stores;

  const subscribe = useCallback(
    (redraw: () => void) => {
      function redrawIfSeen(): void {
        if (foreground.getState().inForeground) redraw();
      }
      const unsubscribes = [store.subscribe(redrawIfSeen), foreground.subscribe(redrawIfSeen)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [store, foreground],
  );

  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
