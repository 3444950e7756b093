import { act, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { button, fire, openCorral, tap } from '../../../test/builders/testApp';

async function openSheetAt(time) {
  const app = await openCorral();
  await app.waitUntil(time);
  await tap('Quit race');
  return app;
}

async function holdUntil(text) {
  await fire(button('Hold to quit'), 'pressIn');
  await screen.findByText(text, {}, { timeout: 30_000 });
}

test('holding until the button has filled quits, and leads to Race over', async () => {
  await openSheetAt('1:00');

  await holdUntil('Race over');

  expect(screen.getByText('Stopped in yard 1')).toBeOnTheScreen();
});

test('letting go early does not quit', async () => {
  const app = await openSheetAt('1:00');

  await fire(button('Hold to quit'), 'pressIn');
  await fire(button('Hold to quit'), 'pressOut');
  await act(() => sleep(2000));

  expect(app.state()).toBe('running');
});

test('a runner who cannot hold quits by an accessibility action', async () => {
  const app = await openSheetAt('1:00');

  await fire(button('Hold to quit'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(app.state()).toBe('quit');
});

test('quitting before the first bell returns to an empty Home', async () => {
  await openSheetAt('-1:00');

  await holdUntil(/No runs yet/);

  expect(screen.getByText(/No runs yet/)).toBeOnTheScreen();
});

test.each([
  ['after 10 s', '1:00', '1:10'],
  ['at a starting bell', '-0:02', '0:00'],
  ['at a cutoff', '4:58', '5:00'],
])('the sheet closes by itself %s', async (_when, openedAt, closedAt) => {
  const app = await openSheetAt(openedAt);

  await app.waitUntil(closedAt);

  expect(screen.queryByText('Hold to quit')).toBeNull();
});

test.each([
  ['after 10 s', '1:00', '1:10'],
  ['at a starting bell', '-0:02', '0:00'],
])('a hold is not cut short %s', async (_when, openedAt, dueAt) => {
  const app = await openSheetAt(openedAt);
  await fire(button('Hold to quit'), 'pressIn');

  await app.waitUntil(dueAt);

  expect(await screen.findByText('Race over', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('a sheet whose time is up closes when the thumb lets go', async () => {
  const app = await openSheetAt('1:00');
  await fire(button('Hold to quit'), 'pressIn');
  await app.waitUntil('1:10');

  await fire(button('Hold to quit'), 'pressOut');

  expect(screen.queryByText('Hold to quit')).toBeNull();
});
