import { useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';

interface HoldButtonProps {
  label: string;
  /** Names the action for those who cannot hold. */
  actionLabel: string;
  onHoldChange: (isHeld: boolean) => void;
  onHeld: () => void;
}

const HOLD_MS = 1500;

export default function HoldButton({ label, actionLabel, onHoldChange, onHeld }: HoldButtonProps) {
  const styles = useStyles(stylesFor);
  const [held] = useState(() => new Animated.Value(0));
  const width = held.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });

  // Not onLongPress, which gives up unseen once a gloved thumb has drifted 10 points.
  function fill(): void {
    onHoldChange(true);
    Animated.timing(held, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({ finished }) => finished && onHeld());
  }

  function empty(): void {
    held.setValue(0);
    onHoldChange(false);
  }

  return (
    <Tappable
      label={label}
      style={styles.button}
      onPressIn={fill}
      onPressOut={empty}
      accessibilityActions={[{ name: 'activate', label: actionLabel }]}
      onAccessibilityAction={onHeld}
      onAccessibilityTap={onHeld}
    >
      <Animated.View style={[styles.fill, { width }]} />
      <AppText variant="button" centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: 56,
      overflow: 'hidden',
      borderWidth: 1.5,
      borderRadius: radius.pill,
      borderColor: palette.error,
    },
    fill: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      opacity: 0.45,
      backgroundColor: palette.error,
    },
    label: { padding: space.small },
  });
