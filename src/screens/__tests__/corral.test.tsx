import { act, screen } from '@testing-library/react-native';
import { aFormat } from '../../../test/builders/records';
import { openCorral, showApp, tap } from '../../../test/builders/testApp';
import { launchPhone, muteWarnings } from '../../../test/builders/testRace';

muteWarnings();

test('the countdown ticks each second', async () => {
  const app = await openCorral();

  await app.waitUntil('-3:59');

  expect(screen.getByLabelText('To the bell: 3:59')).toBeOnTheScreen();
});

test('no time has elapsed before the first bell', async () => {
  await openCorral();

  expect(screen.getByLabelText('Elapsed: 0:00')).toBeOnTheScreen();
});

test('"Start in 1 minute" moves the first bell', async () => {
  await openCorral();

  await tap('Start in 1 minute');

  expect(screen.getByLabelText('To the bell: 1:00')).toBeOnTheScreen();
});

test('"Test bell" rings the bell', async () => {
  const app = await openCorral();

  await tap('Test bell');

  expect(app.heard('bell')).toEqual(['-4:00 bell by audio']);
});

test.each(['Start in 1 minute', 'Test bell'])('"%s" is gone after yard 1', async (label) => {
  const app = await openCorral();

  await app.run({ metres: 201, finishingAt: '1:00' });

  expect(screen.getByText('Next: yard 2')).toBeOnTheScreen();
  expect(screen.queryByText(label)).toBeNull();
});

test('the GPS state shows before the bell', async () => {
  const app = await openCorral();
  expect(screen.getByText('Finding GPS')).toBeOnTheScreen();

  await app.standUntil('-3:55');

  expect(screen.getByText('GPS good')).toBeOnTheScreen();
});

test('a cue volume of 0 can be mended from its warning', async () => {
  const app = await openCorral();
  await act(async () => app.services.settings.change({ volume: 0 }));

  await tap('Turn it up');

  expect(await app.rows('settings')).toMatchObject([{ volume: 1 }]);
});

test('the bell moves the screen to Running', async () => {
  const app = await openCorral();

  await app.waitUntil('0:00');

  expect(screen.getByLabelText('Time left: 5:00')).toBeOnTheScreen();
});

test('GPS that fails to start is named on the screen', async () => {
  const race = await launchPhone();
  jest.spyOn(race.devices.location, 'start').mockRejectedValue(new Error('refused'));
  await race.start(aFormat());

  await showApp(race);

  expect(screen.getByText(/GPS couldn't start/)).toBeOnTheScreen();
});
