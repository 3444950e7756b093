import Svg, { Circle, Polyline } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import type { RouteProps } from '../../types/map';
import { planeAt, spanOf } from '../../utils/plane';

const MARGIN = 1.25;

/** The route with no map beneath it, north up. Its units are metres from the start. */
export default function RouteSketch({ lines, start, colour }: RouteProps) {
  const palette = usePalette();
  const flatLines = lines.map((line) => line.map(planeAt(start)));
  const across = spanOf(flatLines.flat().map(({ x }) => x));
  const down = spanOf(flatLines.flat().map(({ y }) => -y));
  const side = Math.max(across.length, down.length) * MARGIN;

  return (
    <Svg
      testID="route-sketch"
      width="100%"
      height="100%"
      viewBox={`${across.middle - side / 2} ${down.middle - side / 2} ${side} ${side}`}
    >
      {flatLines.map((line, index) => (
        <Polyline
          key={index}
          points={line.map(({ x, y }) => `${x.toFixed(1)},${(-y).toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colour}
          strokeWidth={side / 100}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle r={side / 40} fill={palette.text} stroke={palette.card} strokeWidth={side / 100} />
    </Svg>
  );
}
