import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/measures';
import PageFrame from './PageFrame';

interface PageProps {
  top?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose middle scrolls. With large text all of it does, or no middle would be left. */
export default function Page({ top, footer, scrollRef, children }: PageProps) {
  const scrollsWhole = useLargeText();
  return (
    <PageFrame>
      {!scrollsWhole && top}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {scrollsWhole && <View style={styles.fullWidth}>{top}</View>}
        {children}
        {scrollsWhole && footer}
      </ScrollView>
      {!scrollsWhole && footer && <View style={styles.footer}>{footer}</View>}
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
