import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';

export default function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles(stylesFor).frame, style]} {...viewProps} />;
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      gap: space.medium,
      padding: space.card,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.cardBorder,
      backgroundColor: palette.card,
    },
  });
