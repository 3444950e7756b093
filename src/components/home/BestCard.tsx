import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { completedDistanceM } from '../../race/results';
import { space } from '../../theme/measures';
import type { Run } from '../../types/race';
import type { Unit } from '../../types/settings';
import { distanceWithUnit } from '../../utils/distanceText';
import { runDateText } from '../../utils/runText';
import AppText from '../common/AppText';
import BigNumber from '../common/BigNumber';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';

interface BestCardProps {
  best: Run | null;
  unit: Unit;
}

export default function BestCard({ best, unit }: BestCardProps) {
  return (
    <Card accessible style={styles.card}>
      <IconLabel icon="trophy" tone="gold" variant="section" text={t('common.personalBest')} />
      {best ? (
        <>
          <BigNumber
            variant="hero"
            centred={false}
            value={String(best.yardsCompleted)}
            unit={t('common.yardUnit', { count: best.yardsCompleted })}
          />
          <AppText variant="figure">{distanceWithUnit(completedDistanceM(best), unit)}</AppText>
          <AppText tone="quiet">{best.formatSnapshot.name}</AppText>
          <AppText variant="caption" tone="quiet">
            {runDateText(best)}
          </AppText>
        </>
      ) : (
        <AppText tone="quiet">{t('home.noBest')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.tight } });
