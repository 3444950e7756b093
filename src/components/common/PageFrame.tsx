import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { WIDEST_PAGE } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';

/** Keeps a screen clear of the status bar and the home bar. */
export default function PageFrame({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.page}>
      <SafeAreaView style={styles.column}>{children}</SafeAreaView>
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    column: { flex: 1, width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' },
  });
