import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  FormatSetup: undefined;
  Permissions: undefined;
  /** Corral, Running or Race over, as the race stands. */
  Race: undefined;
  History: undefined;
  RunDetail: { runId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const RACE_STACK = {
  index: 1,
  routes: [{ name: 'Home' as const }, { name: 'Race' as const }],
};
