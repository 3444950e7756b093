import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { Palette } from '../../theme/palettes';
import { typeScale, type TextVariant } from '../../theme/typeScale';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
  centred?: boolean;
}

export default function AppText({
  variant = 'body',
  tone = 'text',
  centred = false,
  style,
  ...textProps
}: AppTextProps) {
  const color = usePalette()[tone];
  return (
    <Text
      // Shrinking lets text beside an icon wrap, where it would otherwise run off the screen.
      style={[
        typeScale[variant],
        { color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
