import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Devices } from '../types/devices';
import { clock } from './clock';
import { openDatabase } from './database';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { notifee } from './notificationLibrary';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { phoneInfo } from './phoneInfo';
import { sounds } from './sounds';
import { speech } from './speech';
import { toasts } from './toasts';

/** Call once, while the entry file loads. */
export function createPhoneDevices(): Devices {
  void preventAutoHideAsync();
  // Every booking emits an event, and notifee warns about each one that finds no handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    clock,
    openDatabase: () => openDatabase('loneyard.db'),
    location,
    permissions,
    sounds,
    speech,
    haptics,
    notifications,
    lifecycle,
    toasts,
    dialogs,
    phoneInfo,
  };
}
