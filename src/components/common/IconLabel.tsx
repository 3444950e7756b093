import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import type { Tone } from '../../theme/palettes';
import type { TextVariant } from '../../theme/typeScale';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export interface IconLabelProps {
  icon: IconName;
  text: string;
  tone: Tone;
  variant?: TextVariant;
}

/** A state, told by an icon and words as well as by colour. */
export default function IconLabel({ icon, text, tone, variant = 'chip' }: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} tone={tone} size={16} />
      <AppText variant={variant} tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight + 2, maxWidth: '100%' },
});
