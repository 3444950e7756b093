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
