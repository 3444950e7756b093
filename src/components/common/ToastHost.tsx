import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { space, WIDEST_PAGE } from '../../theme/measures';
import Banner from './Banner';
import type { IconName } from './Icon';

function drawToast(message: string | undefined, icon: IconName, tone: 'green' | 'error') {
  return (
    <View style={styles.toast}>
      {message ? <Banner filled icon={icon} tone={tone} title={message} /> : null}
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: ({ text1 }) => drawToast(text1, 'checkmark-circle', 'green'),
  error: ({ text1 }) => drawToast(text1, 'alert-circle', 'error'),
};

export default function ToastHost() {
  return <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + space.small} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: WIDEST_PAGE, paddingHorizontal: space.gutter },
});
