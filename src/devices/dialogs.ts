import { Alert } from 'react-native';
import type { Dialogs } from '../types/devices';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((answer) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => answer(true) },
        ],
        { cancelable: true, onDismiss: () => answer(false) },
      );
    }),
};
