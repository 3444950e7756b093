import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from '../../hooks/usePalette';
import { space } from '../../theme/measures';
import type { Palette, Tone } from '../../theme/palettes';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export interface IconRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Goes at the right. */
  control?: ReactNode;
  /** Goes under the words. */
  children?: ReactNode;
}

export default function IconRow({ icon, title, detail, tone, control, children }: IconRowProps) {
  const styles = useStyles(stylesFor);
  const isLarge = useLargeText();
  return (
    <View style={isLarge ? styles.stack : styles.row}>
      {!isLarge && (
        <View style={styles.disc}>
          <Icon name={icon} tone={tone} size={18} />
        </View>
      )}
      <View style={[styles.words, !isLarge && styles.wordsInRow]}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="quiet">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {control && <View style={isLarge && styles.controlInStack}>{control}</View>}
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
    stack: { gap: space.small },
    disc: {
      width: 36,
      height: 36,
      borderRadius: 18,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.raised,
    },
    words: { gap: 2 },
    wordsInRow: { flex: 1 },
    controlInStack: { alignItems: 'flex-start' },
  });
