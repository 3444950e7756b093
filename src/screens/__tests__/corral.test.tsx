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

describe('after yard 1', () => {
  let app;

  beforeEach(async () => {
    app = await openCorral();
    await app.run({ metres: 201, finishingAt: '1:08' });
    await app.waitUntil('1:20');
  });

  test('"Start in 1 minute" is gone', () => {
    expect(screen.queryByText('Start in 1 minute')).toBeNull();
  });

  test('"Test bell" still rings', async () => {
    await tap('Test bell');

    expect(app.playedAt('bell')).toEqual(['0:00', '1:20']);
  });

  test("the yard's time shows", () => {
    expect(screen.getByLabelText('Last yard: 1:08')).toBeOnTheScreen();
  });

  test('a low battery shows', async () => {
    app.phone.state.battery = { percent: 24, isCharging: false };

    await app.standUntil('1:25');

    expect(screen.getByText('Battery 24%. Charge your phone')).toBeOnTheScreen();
  });
});

describe.each([
  ['Media volume is at zero', { mediaVolume: 0 }, { mediaVolume: 0.5 }],
  ['The ringer is silenced', { isRingerSilenced: true }, { isRingerSilenced: false }],
])('"%s"', (warning, silent, loud) => {
  let app;

  beforeEach(async () => {
    app = await openCorral();
    Object.assign(app.phone.audio, silent);
    await app.standUntil('-3:55');
  });

  test('shows', () => {
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('goes once it is mended', async () => {
    Object.assign(app.phone.audio, loud);

    await app.standUntil('-3:50');

    expect(screen.queryByText(warning)).toBeNull();
  });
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

test('a relaunch in a long rest does not call good GPS weak', async () => {
  const app = await openCorral({ intervalSec: 3600 });
  await app.run({ metres: 201, finishingAt: '1:00' });
  await app.standUntil('2:00');
  app.kill();

  await app.launch();

  expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
});
