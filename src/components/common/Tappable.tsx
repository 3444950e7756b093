import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../../theme/measures';
import { actOncePerDoubleTap } from './doubleTap';

interface TappableProps extends PressableProps {
  label: string;
  style?: ViewProps['style'];
  onPress?: () => void;
}

/** The base of every control: a role, a label, room for a thumb and a pressed look. */
export default function Tappable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={onPress && ((event) => actOncePerDoubleTap(event, onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
