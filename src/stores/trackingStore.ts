import { createStore } from 'zustand/vanilla';
import type { TrackingStatus } from '../types/permissions';

interface TrackingState {
  status: TrackingStatus;
}

export function createTrackingStore() {
  return createStore<TrackingState>(() => ({ status: 'off' }));
}

export function isTracking({ status }: TrackingState): boolean {
  return status === 'startedInForeground' || status === 'resumedBySystem';
}
