import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { toasts } from '../toasts';

jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

test.each(['success', 'error'])('a toast shows its message in the %s tone', (tone) => {
  toasts.show(tone, 'Nothing to export.');

  expect(Toast.show).toHaveBeenLastCalledWith({ type: tone, text1: 'Nothing to export.' });
});

test('a screen reader says the toast', () => {
  toasts.show('error', 'Nothing to export.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Nothing to export.');
});
