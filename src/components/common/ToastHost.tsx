import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStyles } from '../../hooks/usePalette';
import { space, WIDEST_PAGE } from '../../theme/measures';
import type { Palette, Tone } from '../../theme/palettes';
import Banner from './Banner';
import type { IconName } from './Icon';

/** Moves the screens down while a toast shows, so that it covers no control. */
export default function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles(stylesFor);
  const { top } = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const [height, setHeight] = useState(0);

  const draw = (message: string | undefined, icon: IconName, tone: Tone) => (
    <View style={styles.toast} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {message ? <Banner filled icon={icon} tone={tone} title={message} /> : null}
    </View>
  );
  const looks: ToastConfig = {
    success: ({ text1 }) => draw(text1, 'checkmark-circle', 'green'),
    error: ({ text1 }) => draw(text1, 'alert-circle', 'error'),
  };

  return (
    <>
      <View testID="under-toast" style={[styles.screens, { paddingTop: isShown ? height : 0 }]}>
        {children}
      </View>
      <Toast
        config={looks}
        topOffset={top}
        onShow={() => setIsShown(true)}
        onHide={() => setIsShown(false)}
      />
    </>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    screens: { flex: 1, backgroundColor: palette.page },
    toast: {
      width: '100%',
      maxWidth: WIDEST_PAGE,
      paddingTop: space.small,
      paddingHorizontal: space.gutter,
    },
  });
