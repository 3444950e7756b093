import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import PageFrame from './PageFrame';

interface PageProps {
  top?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose middle scrolls. */
export default function Page({ top, footer, scrollRef, children }: PageProps) {
  return (
    <PageFrame>
      {top}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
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
  footer: { gap: space.medium, paddingHorizontal: space.gutter, paddingVertical: space.medium },
});

/** For a screen that scrolls with a list of its own. */
export const pageContent = styles.content;
