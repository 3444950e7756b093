import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { totalTimeMs } from '../../race/results';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import type { Run } from '../../types/race';
import { durationText } from '../../utils/timeText';
import AppText from '../common/AppText';
import Card from '../common/Card';

interface RunCardProps {
  run: Run;
  start: string;
  distance: string;
}

export default function RunCard({ run, start, distance }: RunCardProps) {
  const styles = useStyles(stylesFor);
  const isLarge = useLargeText();
  return (
    <Card style={[styles.card, !isLarge && styles.row]}>
      <View style={styles.tile}>
        <AppText variant="figure">{run.yardsCompleted}</AppText>
        <AppText variant="caption" tone="quiet">
          {t('common.yardUnit', { count: run.yardsCompleted })}
        </AppText>
      </View>
      <View style={styles.words}>
        <AppText variant="strong">{start}</AppText>
        <AppText variant="caption">
          {distance} · {durationText(totalTimeMs(run))}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {run.formatSnapshot.name}
        </AppText>
      </View>
    </Card>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    card: { padding: space.medium },
    row: { flexDirection: 'row', alignItems: 'center' },
    tile: {
      minWidth: 56,
      minHeight: 56,
      padding: space.tight,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.banner,
      backgroundColor: palette.raised,
    },
    words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  });
