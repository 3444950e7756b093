import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { typeScale } from '../../theme/typeScale';
import AppText from './AppText';

export interface BigNumberProps {
  value: string;
  unit?: string;
  variant?: keyof typeof UNIT_SCALE;
  tone?: Tone;
  centred?: boolean;
}

const UNIT_SCALE = { hero: 0.33, clock: 0.4, figure: 0.6 };

/** A generous width, in ems, for heavy tabular figures in either system's font. */
function widthInEms(text: string): number {
  return [...text].reduce((sum, character) => sum + (/[:. /]/.test(character) ? 0.35 : 0.7), 0);
}

/** A heavy number that grows with the runner's text size until it fills its width. */
export default function BigNumber({
  value,
  unit,
  variant = 'figure',
  tone,
  centred = true,
}: BigNumberProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const ems = widthInEms(value) + (unit ? widthInEms(` ${unit}`) * UNIT_SCALE[variant] : 0);
  const fontSize = Math.min(typeScale[variant].fontSize, width / ems / fontScale);

  return (
    // A screen behind another can measure 0 wide.
    <View
      style={styles.room}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      <AppText variant={variant} tone={tone} centred={centred} style={{ fontSize }}>
        {value}
        {unit && (
          <AppText
            variant="strong"
            tone="quiet"
            style={{ fontSize: fontSize * UNIT_SCALE[variant] }}
          >
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as a figure at full size, so that one which has shrunk stays level with its neighbours.
  room: { alignSelf: 'stretch', minHeight: 26, justifyContent: 'flex-end' },
});
