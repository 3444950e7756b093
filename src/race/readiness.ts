import type { PermissionStatus, SettingsPage, TrackingStatus } from '../types/permissions';

export type LocationProblem =
  'unasked' | 'denied' | 'approximate' | 'switchedOff' | 'failedToStart';
export type BellRisk = 'mediaVolume' | 'volume' | 'notifications' | 'exactAlarms' | 'ringer';

/** Why distance cannot be tracked. An "Allow Once" that has lapsed reads as unasked. */
export function locationProblem(
  permissions: PermissionStatus | null,
  tracking: TrackingStatus,
): LocationProblem | null {
  const location = permissions?.location ?? 'granted';
  if (location !== 'granted') return location;
  return tracking === 'failedToStart' ? 'failedToStart' : null;
}

export function locationSettingsPage(location: PermissionStatus['location']): SettingsPage {
  return location === 'switchedOff' ? 'locationServices' : 'app';
}

/** What could make the runner miss a bell, the worst first. None of these blocks a race. */
export function bellRisks(
  permissions: PermissionStatus,
  cueVolume: number,
  { isMuted, isRingerSilenced }: { isMuted: boolean; isRingerSilenced: boolean },
): BellRisk[] {
  const risks: BellRisk[] = [];
  if (isMuted) risks.push('mediaVolume');
  if (cueVolume === 0) risks.push('volume');
  if (permissions.notifications !== 'granted') risks.push('notifications');
  if (permissions.exactAlarms === 'denied') risks.push('exactAlarms');
  if (isRingerSilenced) risks.push('ringer');
  return risks;
}

export function hasQuestionsToAsk({ location, notifications }: PermissionStatus): boolean {
  return location === 'unasked' || (location === 'granted' && notifications === 'unasked');
}

export function canNotificationsRing({ notifications, exactAlarms }: PermissionStatus): boolean {
  return notifications === 'granted' && exactAlarms !== 'denied';
}

/** Whether Start can go straight to the corral. */
export function isAllGranted(status: PermissionStatus): boolean {
  return status.location === 'granted' && canNotificationsRing(status);
}
