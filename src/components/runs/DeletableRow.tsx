import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import type { Action } from '../common/PillButton';
import Tappable from '../common/Tappable';

interface DeletableRowProps extends Action {
  onDelete: () => void;
  children: ReactNode;
}

/** A row that a swipe, or a screen reader's action, offers to delete. */
export default function DeletableRow({ label, onPress, onDelete, children }: DeletableRowProps) {
  const styles = useStyles(stylesFor);
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const deleteLabel = t('runs.delete.confirmLabel');

  function press(): void {
    if (!isSwiped.current) onPress();
  }

  function pressDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <View aria-hidden>
          <Tappable label={deleteLabel} style={styles.action} onPress={pressDelete}>
            <Icon name="trash" tone="page" />
            <AppText variant="chip" tone="page">
              {deleteLabel}
            </AppText>
          </Tappable>
        </View>
      )}
    >
      <Tappable
        label={label}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={onDelete}
        onPress={press}
      >
        {children}
      </Tappable>
    </ReanimatedSwipeable>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    action: {
      flex: 1,
      alignItems: 'center',
      gap: space.tight,
      marginLeft: space.small,
      paddingHorizontal: space.card,
      borderRadius: radius.card,
      backgroundColor: palette.error,
    },
  });
