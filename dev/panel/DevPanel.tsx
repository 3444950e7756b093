import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { controls } from '../world/controls';
import type { World } from '../world/createWorld';
import { reports } from '../world/reports';
import PanelButton from './PanelButton';

const GPS_BUTTONS = [
  { gps: 'run', label: 'Run' },
  { gps: 'dawdle', label: 'Dawdle' },
  { gps: 'stop', label: 'Stop' },
  { gps: 'stopShort', label: 'Stop short' },
  { gps: 'lost', label: 'Lose GPS' },
] as const;

const SWITCHES = [
  { name: 'isMuted', label: 'Mute phone' },
  { name: 'isBatteryLow', label: 'Low battery' },
  { name: 'isDiskFull', label: 'Fill disk' },
] as const;

/** Starts folded to one row on a narrow screen, to leave the room to the app. */
export default function DevPanel({ world }: { world: World }) {
  const { gps, clockSpeed, permissions, ...switches } = useStore(controls);
  const isRunning = useStore(world.running, (app) => app !== null);
  const lines = useStore(reports);
  const [isOpen, setIsOpen] = useState(useWindowDimensions().width > 600);

  return (
    <SafeAreaView edges={['bottom']} testID="dev-panel" style={styles.panel}>
      <View style={styles.row}>
        <PanelButton label={isOpen ? 'Dev ▾' : 'Dev ▴'} onPress={() => setIsOpen(!isOpen)} />
        <PanelButton label="Skip to bell" onPress={() => void world.skipToBell()} />
        {[1, 10, 60].map((speed) => (
          <PanelButton
            key={speed}
            label={`${speed}×`}
            isOn={speed === clockSpeed}
            onPress={() => controls.setState({ clockSpeed: speed })}
          />
        ))}
        {isOpen && (
          <>
            {GPS_BUTTONS.map((button) => (
              <PanelButton
                key={button.gps}
                label={button.label}
                isOn={button.gps === gps}
                onPress={() => controls.setState({ gps: button.gps })}
              />
            ))}
            {(['location', 'notifications'] as const).map((name) => {
              const isDenied = permissions[name] === 'denied';
              const toggle = () =>
                world.changePermissions({ [name]: isDenied ? 'granted' : 'denied' });
              return (
                <PanelButton key={name} label={`Deny ${name}`} isOn={isDenied} onPress={toggle} />
              );
            })}
            {SWITCHES.map(({ name, label }) => (
              <PanelButton
                key={name}
                label={label}
                isOn={switches[name]}
                onPress={() => controls.setState({ [name]: !switches[name] })}
              />
            ))}
            <PanelButton label="Add sample runs" onPress={() => void world.addSampleRuns()} />
            <PanelButton
              label={isRunning ? 'Force-quit' : 'Open app'}
              isOn={!isRunning}
              onPress={() => (isRunning ? world.forceQuit() : world.launch())}
            />
          </>
        )}
      </View>
      {isOpen && (
        <View style={styles.row}>
          {Object.entries(lines).map(([standIn, line]) => (
            <Text key={standIn} numberOfLines={1} style={styles.line}>
              {standIn}: {line}
            </Text>
          ))}
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: 6, backgroundColor: '#0F172A' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  line: { width: 380, maxWidth: '100%', color: '#CBD5E1', fontSize: 12 },
});
