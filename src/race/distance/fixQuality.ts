import type { Fix } from '../../types/race';

const WORST_ACCURACY_M = 30;

/** Whether a fix says where the runner is, judged on its own. */
export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && accuracyM !== null && accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;
}

/** The rest's latest good position, once a fix from outside any running yard has arrived. */
export function restFixAfter(restFix: Fix | null, fix: Fix): Fix | null {
  return isUsable(fix) && (restFix === null || fix.t > restFix.t) ? fix : restFix;
}
