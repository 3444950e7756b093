import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { version } from '../../package.json';
import type { PhoneInfo } from '../types/devices';

export const phoneInfo: PhoneInfo = {
  newId: () => randomUUID(),
  regionUnit() {
    const system = getLocales()[0].measurementSystem;
    return system === 'us' || system === 'uk' ? 'mi' : 'km';
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  appVersion: version,
};
