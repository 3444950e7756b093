import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { radius } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';

interface ProgressBarProps {
  label: string;
  /** A whole number. */
  percent: number;
}

export default function ProgressBar({ label, percent }: ProgressBarProps) {
  const styles = useStyles(stylesFor);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.cardBorder },
    fill: { height: 10, borderRadius: radius.pill, backgroundColor: palette.buttonFill },
  });
