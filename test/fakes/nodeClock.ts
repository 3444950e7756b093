import { setImmediate as nextTurn } from 'node:timers/promises';
import { createVirtualClock, type VirtualClock } from '../../dev/standIns/virtualClock';
import type { EpochMs } from '../../src/types/race';

/** Lets every promise that can settle do so. */
export function settle(): Promise<void> {
  return nextTurn();
}

export function createNodeClock(startAt: EpochMs): VirtualClock {
  return createVirtualClock(startAt, settle);
}
