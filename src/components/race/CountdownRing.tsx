import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme/measures';

interface CountdownRingProps {
  /** From 1 down to 0. */
  shareLeft: number;
  children: ReactNode;
}

const STROKE = 10;

export default function CountdownRing({ shareLeft, children }: CountdownRingProps) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * space.gutter, height * 0.38);
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;

  return (
    <View testID="countdown-ring" style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.cardBorder} />
          <Circle
            {...circle}
            stroke={palette.green}
            strokeLinecap="round"
            strokeDasharray={[length * shareLeft, length]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', justifyContent: 'center', padding: space.gutter },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
