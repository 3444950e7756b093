import { locationProblem, type LocationProblem } from '../race/readiness';
import { useServices } from './useServices';
import { useSlice } from './useSlice';

export function useLocationProblem(): LocationProblem | null {
  const { stores } = useServices();
  const permissions = useSlice(stores.permissions, ({ status }) => status);
  const tracking = useSlice(stores.tracking, ({ status }) => status);
  return locationProblem(permissions, tracking);
}
