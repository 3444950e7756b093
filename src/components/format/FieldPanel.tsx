import type { ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { radius, space, TOUCH_TARGET } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import { typeScale } from '../../theme/typeScale';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';

interface FieldPanelProps extends TextInputProps {
  label: string;
  problem: string | null;
  unit?: ReactNode;
}

export default function FieldPanel({ label, problem, unit, ...input }: FieldPanelProps) {
  const palette = usePalette();
  const styles = useStyles(stylesFor);
  const flexBasis = 96 * useWindowDimensions().fontScale;
  useAnnouncement(problem);

  return (
    <Card style={styles.panel}>
      <AppText variant="section" tone="quiet">
        {label}
      </AppText>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quiet}
          selectionColor={palette.buttonFill}
          returnKeyType="done"
          style={[styles.input, { flexBasis }, problem !== null && styles.wrong]}
          {...input}
        />
        {unit}
      </View>
      {problem && (
        <View accessible role="alert">
          <IconLabel icon="alert-circle" tone="error" text={problem} />
        </View>
      )}
    </Card>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    panel: { gap: space.small, padding: space.large },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.medium },
    input: {
      ...typeScale.button,
      flexGrow: 1,
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.medium,
      borderWidth: 1,
      borderRadius: radius.field,
      borderColor: palette.fieldBorder,
      color: palette.text,
    },
    wrong: { borderColor: palette.error },
  });
