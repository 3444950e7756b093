import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../../theme/measures';

interface TappableProps extends PressableProps {
  label: string;
  style?: ViewProps['style'];
}

/** The base of every control: a role, a label, room for a thumb and a pressed look. */
export default function Tappable({ label, role = 'button', style, ...props }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.unavailable,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  unavailable: { opacity: 0.4 },
});
