import type { Unit } from '../types/settings';
import { useServices } from './useServices';
import { useSlice } from './useSlice';

export function useUnit(): Unit {
  return useSlice(useServices().stores.settings, (settings) => settings.unit);
}
