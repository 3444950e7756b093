import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { radius, space, WIDEST_PAGE } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import HoldButton from './HoldButton';

interface QuitSheetProps {
  consequence: string;
  onHoldChange: (isHeld: boolean) => void;
  onQuit: () => void;
  onClose: () => void;
}

export default function QuitSheet({ consequence, onHoldChange, onQuit, onClose }: QuitSheetProps) {
  const styles = useStyles(stylesFor);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top }]}>
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <AppText role="heading" variant="title" centred>
            {t('race.quit.title')}
          </AppText>
          <AppText tone="quiet" centred>
            {consequence}
          </AppText>
          <HoldButton
            label={t('race.quit.hold')}
            actionLabel={t('race.quit.action')}
            onHoldChange={onHoldChange}
            onHeld={onQuit}
          />
          <PillButton look="orange" label={t('race.quit.stay')} onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: palette.scrim,
    },
    sheet: {
      flexGrow: 0,
      width: '100%',
      maxWidth: WIDEST_PAGE,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.card,
    },
    content: { gap: space.large, padding: space.gutter },
  });
