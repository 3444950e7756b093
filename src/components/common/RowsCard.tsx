import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import Card from './Card';

/** A card of rows with thin lines between them. */
export default function RowsCard({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={[styles.row, index > 0 && styles.lined]}>{row}</View>
      ))}
    </Card>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: space.tight, paddingHorizontal: space.large },
    row: { paddingVertical: space.medium },
    lined: { borderTopWidth: 1, borderTopColor: palette.cardBorder },
  });
