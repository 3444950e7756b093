import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/measures';
import type { Tone } from '../../theme/palettes';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import PillButton, { type Action } from './PillButton';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  action?: Action;
  /** Filled for an event, outlined for a notice. */
  filled?: boolean;
}

export default function Banner({ icon, tone, title, detail, action, filled }: BannerProps) {
  const colour = usePalette()[tone];
  const ink = filled ? 'page' : tone;
  return (
    <View style={[styles.banner, { borderColor: colour }, filled && { backgroundColor: colour }]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} tone={ink} />
        <View style={styles.words}>
          <AppText variant="strong" tone={ink}>
            {title}
          </AppText>
          {detail && <AppText variant="caption">{detail}</AppText>}
        </View>
      </View>
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.medium, padding: space.medium, borderRadius: radius.banner, borderWidth: 1 },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1, gap: 2 },
});
