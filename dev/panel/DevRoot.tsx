import { use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import App from '../../App';
import type { World } from '../world/createWorld';
import './browser.css';
import DevPanel from './DevPanel';

export default function DevRoot({ opening }: { opening: Promise<World> }) {
  const world = use(opening);
  const services = useStore(world.running, (app) => app?.services);
  return (
    <SafeAreaProvider>
      <View style={styles.phone}>
        {services ? (
          <App services={services} />
        ) : (
          <Text style={styles.closed}>Loneyard is closed. The clock and the runner go on.</Text>
        )}
      </View>
      <DevPanel world={world} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: '#000000' },
  closed: { padding: 24, color: '#CBD5E1', textAlign: 'center' },
});
