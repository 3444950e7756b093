import { Image, StyleSheet, Text, View } from 'react-native';
import mark from '../../../assets/images/mark.png';
import { t } from '../../i18n';
import { space } from '../../theme/measures';

/** A logo, so it keeps its size whatever the runner's text size. */
export default function Wordmark({ color }: { color: string }) {
  return (
    <View accessible role="heading" aria-label={t('common.appName')} style={styles.row}>
      <Image source={mark} style={styles.mark} />
      <Text allowFontScaling={false} style={[styles.name, { color }]}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  mark: { width: 28, height: 28 },
  name: { fontSize: 22, fontWeight: '900', letterSpacing: 1.2, textTransform: 'uppercase' },
});
