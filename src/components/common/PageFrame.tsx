import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { WIDEST_PAGE } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export default function PageFrame({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  return (
    // Android draws edge to edge, so it no more resizes for the keyboard than iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.column}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    column: { flex: 1, width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' },
  });
