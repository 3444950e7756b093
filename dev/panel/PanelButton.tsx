import { Pressable, StyleSheet, Text } from 'react-native';

interface PanelButtonProps {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

export default function PanelButton({ label, isOn = false, onPress }: PanelButtonProps) {
  return (
    <Pressable role="button" style={[styles.button, isOn && styles.on]} onPress={onPress}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 8, paddingVertical: 7, borderRadius: 6, backgroundColor: '#334155' },
  on: { backgroundColor: '#2563EB' },
  label: { color: '#FFFFFF', fontSize: 12, fontWeight: '600' },
});
