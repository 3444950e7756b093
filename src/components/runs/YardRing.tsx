import Svg, { Circle } from 'react-native-svg';
import { darkPalette } from '../../theme/palettes';

interface YardRingProps {
  yards: number;
  size: number;
}

const STROKE = 16;
const WIDEST_GAP = 6;

/** A ring cut into one piece per yard. */
export default function YardRing({ yards, size }: YardRingProps) {
  const centre = size / 2;
  const radius = centre - STROKE / 2;
  const perYard = (2 * Math.PI * radius) / Math.max(yards, 1);
  const gap = Math.min(WIDEST_GAP, perYard * 0.4);
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={centre}
        cy={centre}
        r={radius}
        fill="none"
        stroke={yards > 0 ? darkPalette.orange : darkPalette.cardBorder}
        strokeWidth={STROKE}
        strokeDasharray={[perYard - gap, gap]}
        strokeDashoffset={perYard - gap / 2}
        transform={`rotate(-90 ${centre} ${centre})`}
      />
    </Svg>
  );
}
