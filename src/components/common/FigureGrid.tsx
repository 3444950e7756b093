import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from '../../hooks/usePalette';
import { space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import Card from './Card';
import RowsCard from './RowsCard';

/** Figures in equal cells with thin dividers; in rows when the text is large. */
export default function FigureGrid({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  if (useLargeText()) return <RowsCard>{children}</RowsCard>;
  return (
    <Card style={styles.grid}>
      {Children.map(children, (figure, index) => (
        <View style={[styles.cell, index > 0 && styles.divided]}>{figure}</View>
      ))}
    </Card>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: space.large },
    cell: { flex: 1, paddingHorizontal: space.tight },
    divided: { borderLeftWidth: 1, borderLeftColor: palette.cardBorder },
  });
