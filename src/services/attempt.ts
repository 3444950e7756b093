import type { Clock } from '../types/devices';

/**
 * Runs a device's work so that its failure, thrown or rejected, reaches neither the race nor
 * another device. The work begins at once. Resolves to whether it succeeded.
 */
export async function attempt(what: string, work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    console.warn(`Could not ${what}`, error);
    return false;
  }
}

/** The same, but work that has not answered in time counts as failed. It may still take effect. */
export function attemptWithin(
  clock: Clock,
  limitMs: number,
  what: string,
  work: () => unknown,
): Promise<boolean> {
  return new Promise((resolve) => {
    const stopWaiting = clock.wakeAt(clock.now() + limitMs, () => resolve(false));
    void attempt(what, work).then(resolve).finally(stopWaiting);
  });
}
