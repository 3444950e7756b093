import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import IconLabel, { type IconLabelProps } from './IconLabel';

export default function Chip(label: IconLabelProps) {
  return (
    <View style={useStyles(stylesFor).chip}>
      <IconLabel {...label} />
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      paddingHorizontal: space.medium,
      paddingVertical: space.small,
      borderRadius: radius.pill,
      backgroundColor: palette.raised,
    },
  });
