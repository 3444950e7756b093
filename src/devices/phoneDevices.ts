import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { loudness } from '../../modules/loudness';
import type { Devices } from '../types/devices';
import { battery } from './battery';
import { clock } from './clock';
import { databaseFilesOf, openDatabase } from './database';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { health } from './health';
import { lifecycle } from './lifecycle';
import { liveActivities } from './liveActivities';
import { location } from './location';
import { notifee } from './notificationLibrary';
import { deleteRetiredChannels, notifications } from './notifications';
import { ongoingNotification } from './ongoingNotification';
import { permissions } from './permissions';
import { phoneInfo } from './phoneInfo';
import { sharing } from './sharing';
import { snapshots } from './snapshots';
import { sounds } from './sounds';
import { speech } from './speech';
import { streetMapIfUsable } from './StreetMap';
import { toasts } from './toasts';
import { createUploader } from './uploader';
import { watch } from './watch';

const DATABASE_FILE = 'loneyard.db';

/** Call once, while the entry file loads. */
export function createPhoneDevices(): Devices {
  void preventAutoHideAsync();
  // Every booking emits an event, and notifee warns about each one that finds no handler.
  notifee.onBackgroundEvent(async () => {});
  deleteRetiredChannels().catch(console.warn);

  return {
    clock,
    openDatabase: () => openDatabase(DATABASE_FILE),
    databaseFiles: databaseFilesOf(DATABASE_FILE),
    location,
    permissions,
    sounds,
    loudness: {
      mediaVolume: () => loudness.mediaVolume(),
      isRingerSilenced: () => Platform.OS === 'android' && loudness.isRingerSilenced(),
    },
    battery,
    speech,
    haptics,
    notifications,
    lifecycle,
    toasts,
    dialogs,
    phoneInfo,
    files,
    sharing,
    snapshots,
    uploader: createUploader(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    StreetMap: streetMapIfUsable(),
    lockScreen: Platform.OS === 'ios' ? liveActivities : ongoingNotification,
    watch,
    health,
  };
}
