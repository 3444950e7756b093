import { screen } from '@testing-library/react-native';
import { button, openApp, openCorral, press, tap } from '../../../test/builders/testApp';

const SECOND_TAP = { afterMs: 200, pageX: 6, pageY: 8 };

async function reopenSavedFormat() {
  const app = await openApp();
  for (const name of ['New race', 'Classic', 'Save', 'Back', 'New race']) await tap(name);
  return app;
}

test('a double tap on New race starts no race', async () => {
  const app = await reopenSavedFormat();

  await press(button('Start'), SECOND_TAP);

  expect(app.live()).toBeNull();
});

test('a double tap on Start does not move the first bell', async () => {
  const app = await reopenSavedFormat();
  await tap('Start');

  await press(button('Start in 1 minute'), SECOND_TAP);

  expect(app.live().race.firstBellAt).toBe(app.at('0:00'));
});

test('a double tap on Quit race leaves its sheet open', async () => {
  await openCorral();
  await tap('Quit race');

  await press(button(/^Keep/), SECOND_TAP);

  expect(screen.getByText('Hold to quit')).toBeOnTheScreen();
});

test('a quick tap somewhere else counts', async () => {
  const app = await reopenSavedFormat();

  await press(button('Start'), { afterMs: 200, pageY: 300 });

  expect(app.state()).toBe('corral');
});
