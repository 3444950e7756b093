import { Platform } from 'react-native';

/** Stands in for the Swift modules, which only iOS has. Import this before the adapters. */
export const apple = {
  RaceActivity: { list: jest.fn(), start: jest.fn(), update: jest.fn(), end: jest.fn() },
  WatchLink: { send: jest.fn() },
  HealthWorkout: {
    isAvailable: () => true,
    requestAccess: jest.fn(),
    begin: jest.fn(),
    addYard: jest.fn(),
    finish: jest.fn(),
    discard: jest.fn(),
  },
};

if (Platform.OS === 'ios') Object.assign(globalThis.expo.modules, apple);
