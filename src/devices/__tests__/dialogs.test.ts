import { Alert } from 'react-native';
import { dialogs } from '../dialogs';

function ask() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.confirm({
    title: 'Delete?',
    message: 'For good.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['destructive', true],
  ['cancel', false],
])('the %s button answers %s', async (style, expected) => {
  const { answer, buttons } = ask();

  buttons.find((button) => button.style === style).onPress();

  expect(await answer).toBe(expected);
});

test("Android's back button answers no", async () => {
  const { answer, options } = ask();

  options.onDismiss();

  expect(await answer).toBe(false);
});
