import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import BigNumber, { type BigNumberProps } from './BigNumber';

interface FigureProps extends BigNumberProps {
  label: string;
}

/** A number with its label, read as one by a screen reader. */
export default function Figure({ label, ...number }: FigureProps) {
  const isMain = number.variant === 'hero' || number.variant === 'clock';
  const spoken = `${label}: ${number.value} ${number.unit ?? ''}`.trim();
  return (
    <View accessible aria-label={spoken} style={isMain ? styles.labelAbove : styles.labelBelow}>
      <AppText variant={isMain ? 'section' : 'caption'} tone="quiet" centred>
        {label}
      </AppText>
      <BigNumber {...number} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelAbove: { alignSelf: 'stretch' },
  labelBelow: { alignSelf: 'stretch', flexDirection: 'column-reverse', gap: 2 },
});
