// Notifee is no longer maintained, so this file alone names it. react-native-notify-kit has the
// same API, should it have to go.
export {
  default as notifee,
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  IOSNotificationSetting,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
