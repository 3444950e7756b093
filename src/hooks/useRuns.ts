import { personalBest } from '../race/personalBest';
import type { Run } from '../types/race';
import { useServices } from './useServices';
import { useSlice } from './useSlice';

export function useRun(runId: string): Run | undefined {
  return useSlice(useServices().stores.history, ({ runs }) => runs.find(({ id }) => id === runId));
}

export function usePersonalBest(): Run | null {
  return useSlice(useServices().stores.history, ({ runs }) => personalBest(runs));
}
