import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../types/devices';

// iOS is "inactive" on its way to the lock screen too, when it is too late to start tracking.
function isForeground(state: AppStateStatus): boolean {
  return state === 'active';
}

export const lifecycle: AppLifecycle = {
  isInForeground: () => isForeground(AppState.currentState),

  onForegroundChange(listener) {
    let inForeground = isForeground(AppState.currentState);
    AppState.addEventListener('change', (state) => {
      if (isForeground(state) === inForeground) return;
      inForeground = isForeground(state);
      listener(inForeground);
    });
  },

  hideSplash: () => SplashScreen.hide(),
};
