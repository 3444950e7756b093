import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../hooks/usePalette';
import type { Palette } from '../../theme/palettes';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Hidden from screen readers: words beside it, or its button's label, say the same. */
export default function Icon({ name, tone = 'text', size = 20 }: IconProps) {
  const growth = useLargeText() ? 1.4 : 1;
  return <Ionicons name={name} size={size * growth} color={usePalette()[tone]} aria-hidden />;
}
