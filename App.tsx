import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './src/components/common/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import LaunchGate from './src/navigation/LaunchGate';
import type { Services } from './src/services/createServices';

export default function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <KeyboardProvider preload={false}>
            <ToastHost>
              <LaunchGate />
            </ToastHost>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
