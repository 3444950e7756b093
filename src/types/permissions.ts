/** `unasked` means that the system has not put the question to the runner yet. */
export type Grant = 'granted' | 'unasked' | 'denied';

export interface PermissionStatus {
  /** `granted` only when location is precise and switched on. */
  location: Grant | 'approximate' | 'switchedOff';
  backgroundLocation: Grant;
  notifications: Grant;
  /** Android only; null elsewhere. */
  exactAlarms: Grant | null;
  /** Android only; null elsewhere. `granted` when battery optimisation is off for the app. */
  unrestrictedBattery: Grant | null;
}

export type SettingsPage = 'app' | 'locationServices' | 'notifications' | 'exactAlarms' | 'battery';

/** How this process came by its fixes. Only in the foreground can it start GPS itself. */
export type TrackingStatus = 'off' | 'failedToStart' | 'startedInForeground' | 'resumedBySystem';
