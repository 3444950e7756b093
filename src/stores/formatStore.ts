import { createStore } from 'zustand/vanilla';
import type { Format } from '../types/race';

interface FormatState {
  defaultFormat: Format | null;
}

export function createFormatStore() {
  return createStore<FormatState>(() => ({ defaultFormat: null }));
}
