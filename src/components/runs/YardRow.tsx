import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { yardRestMs, yardTimeMs } from '../../race/results';
import { space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import type { Run, Yard } from '../../types/race';
import type { Unit } from '../../types/settings';
import { coveredText } from '../../utils/distanceText';
import { durationText, timeLeftText } from '../../utils/timeText';
import AppText from '../common/AppText';
import IconLabel from '../common/IconLabel';

interface YardRowProps {
  run: Run;
  yard: Yard;
  unit: Unit;
}

const COLUMNS = ['yard', 'distance', 'time', 'rest'] as const;

export default function YardRow({ run, yard, unit }: YardRowProps) {
  const distance = `${coveredText(yard.distanceM, run.formatSnapshot.yardDistanceM, unit)} ${unit}`;
  const time = durationText(yardTimeMs(run, yard));
  const restMs = yardRestMs(run, yard);
  // The time rounds down and the rest up, so that the two add up to the interval.
  const rest = restMs === null ? null : timeLeftText(restMs);
  const ending = t(`runs.table.${run.endReason}`);
  const outcome = rest ? t('runs.table.rested', { rest }) : ending;

  return (
    <View
      accessible
      aria-label={t('runs.table.row', { yard: yard.index, distance, time, outcome })}
    >
      <Cells
        yard={<AppText variant="strong">{yard.index}</AppText>}
        distance={<AppText>{distance}</AppText>}
        time={<AppText>{time}</AppText>}
        rest={
          rest ? (
            <AppText tone="green">{rest}</AppText>
          ) : (
            <IconLabel icon="close-circle" tone="error" text={ending} />
          )
        }
      />
    </View>
  );
}

export function YardTableHead() {
  const title = (column: (typeof COLUMNS)[number]) => (
    <AppText variant="chip" tone="quiet">
      {t(`runs.table.${column}`)}
    </AppText>
  );
  return (
    <Cells
      yard={title('yard')}
      distance={title('distance')}
      time={title('time')}
      rest={title('rest')}
    />
  );
}

/** Four columns, or two by two when the text is large. */
function Cells(cells: Record<(typeof COLUMNS)[number], ReactNode>) {
  const styles = useStyles(stylesFor);
  const isLarge = useLargeText();
  return (
    <View style={styles.row}>
      {COLUMNS.map((column) => (
        <View key={column} style={[styles[column], isLarge && styles.half]}>
          {cells[column]}
        </View>
      ))}
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      paddingVertical: space.medium,
      backgroundColor: palette.page,
      borderBottomWidth: 1,
      borderBottomColor: palette.cardBorder,
    },
    yard: { width: '14%' },
    distance: { width: '27%', alignItems: 'flex-end' },
    time: { width: '26%', alignItems: 'flex-end' },
    rest: { width: '33%', alignItems: 'flex-end' },
    half: { width: '50%', alignItems: 'flex-start' },
  });
