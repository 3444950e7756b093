import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme/measures';
import PageFrame from './PageFrame';

interface PageProps {
  top?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Between the field being typed in and the keyboard: enough for its error and the footer. */
const ROOM_UNDER_FIELD = 160;

/** A screen whose middle scrolls. With large text all of it does, or no middle would be left. */
export default function Page({ top, footer, children }: PageProps) {
  const scrollsWhole = useLargeText();
  const { page } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <PageFrame>
      {!scrollsWhole && top}
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {scrollsWhole && <View style={styles.fullWidth}>{top}</View>}
        {children}
        {scrollsWhole && footer}
      </KeyboardAwareScrollView>
      {!scrollsWhole && footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { backgroundColor: page }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingTop: space.tight,
    paddingBottom: space.medium,
  },
  fullWidth: { marginHorizontal: -space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.medium },
});

/** For a screen that scrolls with a list of its own. */
export const pageContent = styles.content;
