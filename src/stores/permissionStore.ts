import { createStore } from 'zustand/vanilla';
import type { PermissionStatus } from '../types/permissions';

interface PermissionState {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
}

export function createPermissionStore() {
  return createStore<PermissionState>(() => ({ status: null }));
}
