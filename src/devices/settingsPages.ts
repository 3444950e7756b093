import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { SettingsPage } from '../types/permissions';
import { notifee } from './notificationLibrary';

const ANDROID_PAGES: Record<SettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  locationServices: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  notifications: () => notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export function openSettingsPage(page: SettingsPage): Promise<void> {
  // iOS lets an app open only its own page.
  return Platform.OS === 'android' ? ANDROID_PAGES[page]() : Linking.openSettings();
}
