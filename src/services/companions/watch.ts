import { verdictTapBetween, wristState } from '../../companions/wrist';
import type { Stores } from '../../stores/createStores';
import type { WristTap } from '../../types/companions';
import type { Devices } from '../../types/devices';
import type { Refresh } from './keepFresh';

export function createWatchRefresh({ clock, watch }: Devices, stores: Stores): Refresh {
  const launchedAt = clock.now();
  let sequence = 0;
  let verdictTap: WristTap | null = null;

  // A resumed race has no state before it, so what happened while the app was dead gives no tap.
  stores.race.subscribe(({ live }, { live: before }) => {
    if (!live || live.race.id !== before?.race.id) verdictTap = null;
    else verdictTap = verdictTapBetween(before, live, clock.now()) ?? verdictTap;
  });

  return () => {
    const { live } = stores.race.getState();
    const state = wristState(live, verdictTap, stores.settings.getState(), clock.now());
    sequence += 1;
    return watch.send({ launchedAt, sequence, ...state });
  };
}
