import type { PermissionStatus, SettingsPage, TrackingStatus } from '../types/permissions';

export type LocationProblem = 'denied' | 'approximate' | 'switchedOff' | 'failedToStart';
export type BellRisk = 'notifications' | 'exactAlarms' | 'volume';

/** Why distance cannot be tracked. An "Allow Once" that has lapsed reads as unasked. */
export function locationProblem(
  permissions: PermissionStatus | null,
  tracking: TrackingStatus,
): LocationProblem | null {
  const location = permissions?.location ?? 'granted';
  if (location === 'unasked') return 'denied';
  if (location !== 'granted') return location;
  return tracking === 'failedToStart' ? 'failedToStart' : null;
}

export function locationSettingsPage(location: PermissionStatus['location']): SettingsPage {
  return location === 'switchedOff' ? 'locationServices' : 'app';
}

/** What could make the runner miss a bell. None of these blocks a race. */
export function bellRisks(permissions: PermissionStatus, volume: number): BellRisk[] {
  const risks: BellRisk[] = [];
  if (permissions.notifications !== 'granted') risks.push('notifications');
  if (permissions.exactAlarms === 'denied') risks.push('exactAlarms');
  if (volume === 0) risks.push('volume');
  return risks;
}

export function hasQuestionsToAsk({ location, notifications }: PermissionStatus): boolean {
  return location === 'unasked' || (location === 'granted' && notifications === 'unasked');
}

/** Whether Start can go straight to the corral. */
export function isAllGranted({ location, notifications, exactAlarms }: PermissionStatus): boolean {
  return location === 'granted' && notifications === 'granted' && exactAlarms !== 'denied';
}
