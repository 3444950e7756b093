import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface PillButtonProps extends Action {
  look?: keyof typeof LABEL_TONES;
  icon?: IconName;
  tall?: boolean;
  disabled?: boolean;
}

const LABEL_TONES = {
  orange: 'buttonLabel',
  grey: 'text',
  outlined: 'text',
  bare: 'quiet',
} as const;

export default function PillButton({
  look = 'grey',
  icon,
  tall = look === 'orange',
  ...control
}: PillButtonProps) {
  const styles = useStyles(stylesFor);
  return (
    <Tappable
      style={[
        styles.pill,
        styles[look],
        tall && styles.tall,
        control.disabled && styles.unavailable,
      ]}
      {...control}
    >
      {icon && <Icon name={icon} tone={LABEL_TONES[look]} />}
      <AppText variant={tall ? 'button' : 'strong'} tone={LABEL_TONES[look]} centred>
        {control.label}
      </AppText>
    </Tappable>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.large,
      paddingVertical: space.small,
      borderRadius: radius.pill,
    },
    tall: { minHeight: 56 },
    unavailable: { opacity: 0.4 },
    orange: { backgroundColor: palette.buttonFill },
    grey: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.cardBorder },
    outlined: { borderWidth: 1.5, borderColor: palette.fieldBorder },
    bare: { alignSelf: 'center' },
  });
