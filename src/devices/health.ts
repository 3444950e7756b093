import { healthWorkout } from '../../modules/health-workout';
import type { Health } from '../types/companions';

export const health: Health = {
  isAvailable: healthWorkout?.isAvailable() ?? false,
  requestAccess: async () => healthWorkout?.requestAccess() ?? false,
  begin: async (outline) => healthWorkout?.begin(JSON.stringify(outline)),
  addYard: async (yard) => healthWorkout?.addYard(JSON.stringify(yard)),
  finish: async () => healthWorkout?.finish(),
  discard: async () => healthWorkout?.discard(),
};
