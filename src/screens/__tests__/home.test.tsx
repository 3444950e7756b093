import { screen } from '@testing-library/react-native';
import { aFormat } from '../../../test/builders/records';
import { button, openCorral, tap } from '../../../test/builders/testApp';

async function finishOneYardAndMiss(app) {
  await app.run({ metres: 201, finishingAt: '1:00' });
  await app.run({ metres: 100, from: '5:00', finishingAt: '5:20' });
  await app.waitUntil('11:00');
}

test('"New race" is disabled during a race', async () => {
  await openCorral();

  await tap('Back');

  expect(button('New race')).toBeDisabled();
});

test('Back leaves the race going, and Home leads back to it', async () => {
  const app = await openCorral();
  await tap('Back');
  await app.waitUntil('1:00');

  await tap('Return to race');

  expect(screen.getByLabelText('Time left: 4:00')).toBeOnTheScreen();
});

test('a race that ends while the runner is on Home opens Race over', async () => {
  const app = await openCorral();
  await tap('Back');

  await app.waitUntil('6:00');

  expect(screen.getByText('Missed the cutoff in yard 1')).toBeOnTheScreen();
});

test('a first finished yard is a new personal best', async () => {
  await finishOneYardAndMiss(await openCorral());

  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});

test('a tie is not a new personal best', async () => {
  const app = await openCorral();
  await finishOneYardAndMiss(app);
  await tap('Done');

  await app.start(aFormat(), app.at('15:00'));
  await app.run({ metres: 201, from: '15:00', finishingAt: '16:00' });
  await app.quit();

  expect(screen.getByText('Stopped after yard 1')).toBeOnTheScreen();
  expect(screen.queryByText('New personal best')).toBeNull();
});

test.each([
  ["the best's distance, of completed yards only", '0.20 km'],
  ["the last run's total distance and time", '0.30 km · 10:00'],
])('after Done, Home shows %s', async (_what, text) => {
  await finishOneYardAndMiss(await openCorral());

  await tap('Done');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
