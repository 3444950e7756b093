import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/measures';

interface SideBySideProps {
  /** Makes the columns equal, each at least this wide at ordinary text size. */
  leastWidth?: number;
  children: ReactNode;
}

/** Columns that stack when the screen is too narrow or the text too large. */
export default function SideBySide({ leastWidth, children }: SideBySideProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = leastWidth ? leastWidth * fontScale : 'auto';
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
  column: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
