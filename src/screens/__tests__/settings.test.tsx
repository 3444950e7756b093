import { screen } from '@testing-library/react-native';
import { phoneWithRuns } from '../../../test/builders/pastRuns';
import { button, fire, openApp, openCorral, showApp, tap } from '../../../test/builders/testApp';

test("the unit is first taken from the phone's region", async () => {
  await openApp({ regionUnit: 'mi' });

  await tap('Settings');

  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('a new unit takes effect in the middle of a yard', async () => {
  const app = await openCorral({ yardDistanceM: 6706, intervalSec: 3600 });
  await app.waitUntil('0:10');
  await tap('Back');
  await tap('Settings');

  await tap('Miles', 'radio');
  await tap('Back');
  await tap('Return to race');

  expect(screen.getByLabelText('To go: 4.17 mi')).toBeOnTheScreen();
});

test.each([
  ['Voice cues', false],
  ['Haptics', false],
  ['Analytics', true],
])('one tap turns %s to %s, also at the next launch', async (name, checked) => {
  const app = await openApp();
  await tap('Settings');
  await tap(name, 'switch');

  app.kill();
  await app.launch();
  await tap('Settings');

  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
});

test('the slider sets the cue volume', async () => {
  const app = await openApp();
  await tap('Settings');

  await fire(screen.getByLabelText('Cue volume'), 'valueChange', 30);

  expect(await app.rows('settings')).toMatchObject([{ volume: 0.3 }]);
});

test('letting go of the slider plays a cue', async () => {
  const app = await openApp();
  await tap('Settings');

  await fire(screen.getByLabelText('Cue volume'), 'slidingComplete', 30);

  expect(app.phone.log.heard).toHaveLength(1);
});

test('Settings says how location is used in the background', async () => {
  await openApp();

  await tap('Settings');

  expect(screen.getByText(/also when the app is closed or not in use/)).toBeOnTheScreen();
});

test('"Delete all data" shows that it is working', async () => {
  const app = await openApp();
  app.devices.databaseFiles.deleteAll = () => new Promise(() => {});
  await tap('Settings');

  await tap('Delete all data');

  expect(screen.getByText('Deleting…')).toBeOnTheScreen();
});

test('"Delete all data" is disabled during a race', async () => {
  await openCorral();
  await tap('Back');

  await tap('Settings');

  expect(button('Delete all data')).toBeDisabled();
});

test('"Delete all data" leaves Home as on a fresh install', async () => {
  await showApp(await phoneWithRuns([3]));
  await tap('Settings');

  await tap('Delete all data');
  await tap('Back');

  expect(screen.getByText(/No runs yet/)).toBeOnTheScreen();
});

test('"Delete all data" deletes nothing unless it is confirmed', async () => {
  const app = await showApp(await phoneWithRuns([3]));
  app.phone.state.confirms = false;
  await tap('Settings');

  await tap('Delete all data');

  expect(await app.rows('races')).toHaveLength(1);
});
