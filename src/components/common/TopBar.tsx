import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { t } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme/measures';
import AppText from './AppText';
import IconButton from './IconButton';

interface TopBarProps {
  onBack: () => void;
  title?: string;
  children?: ReactNode;
}

export default function TopBar({ onBack, title, children }: TopBarProps) {
  const isCentred = !useLargeText();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      {title && (
        <AppText
          role="heading"
          variant="title"
          centred={isCentred}
          style={isCentred && styles.balanced}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.tight },
  balanced: { flex: 1, marginRight: TOUCH_TARGET },
});
