import type { Ref } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { t } from '../../i18n';
import { totalTimeMs } from '../../race/results';
import { space } from '../../theme/measures';
import { darkPalette } from '../../theme/palettes';
import { typeScale } from '../../theme/typeScale';
import type { Run } from '../../types/race';
import type { Unit } from '../../types/settings';
import { formatLine, runDateText, totalDistanceText } from '../../utils/runText';
import { durationText } from '../../utils/timeText';
import Wordmark from '../common/Wordmark';
import YardRing from './YardRing';

interface ResultCardProps {
  ref: Ref<View>;
  run: Run;
  unit: Unit;
}

const RING_SIZE = 212;

/** A picture to post: always dark, of one size, and with no map, since a route starts at home. */
export default function ResultCard({ ref, run, unit }: ResultCardProps) {
  const figures = [
    { label: t('common.distance'), value: `${totalDistanceText(run, unit)} ${unit}` },
    { label: t('common.time'), value: durationText(totalTimeMs(run)) },
  ];
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.head}>
        <Wordmark color={darkPalette.text} />
        <Print style={styles.quiet}>{runDateText(run)}</Print>
      </View>
      <View style={styles.ring}>
        <View style={StyleSheet.absoluteFill}>
          <YardRing yards={run.yardsCompleted} size={RING_SIZE} />
        </View>
        <Print style={styles.count}>{run.yardsCompleted}</Print>
        <Print style={styles.yards}>{t('common.yardUnit', { count: run.yardsCompleted })}</Print>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label}>
            <Print style={styles.figure}>{value}</Print>
            <Print style={styles.quiet}>{label}</Print>
          </View>
        ))}
      </View>
      <View style={styles.foot}>
        <Print style={typeScale.strong}>{run.formatSnapshot.name}</Print>
        <Print style={styles.quiet}>
          {t('runs.cardKind')} · {formatLine(run.formatSnapshot, unit)}
        </Print>
      </View>
    </View>
  );
}

function Print({ style, ...textProps }: TextProps) {
  return <Text allowFontScaling={false} style={[styles.print, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  card: {
    width: 360,
    height: 450,
    padding: space.card,
    justifyContent: 'space-between',
    backgroundColor: darkPalette.page,
  },
  print: { color: darkPalette.text, textAlign: 'center' },
  quiet: { ...typeScale.caption, color: darkPalette.quiet },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignSelf: 'center', justifyContent: 'center' },
  count: { ...typeScale.hero, lineHeight: 78 },
  yards: { ...typeScale.section, fontSize: 17, letterSpacing: 3, color: darkPalette.orange },
  figures: { flexDirection: 'row', justifyContent: 'space-evenly' },
  figure: { ...typeScale.figure, fontSize: 26 },
  foot: {
    gap: 2,
    paddingTop: space.medium,
    borderTopWidth: 1,
    borderTopColor: darkPalette.cardBorder,
  },
});
