import { screen } from '@testing-library/react-native';
import { button, openApp, showApp, tap } from '../../../test/builders/testApp';
import { launchPhone, muteWarnings } from '../../../test/builders/testRace';

async function startWith(permissions) {
  const app = await openApp();
  Object.assign(app.phone.state.permissions, permissions);
  await tap('New race');
  await tap('Classic');
  await tap('Start');
  return app;
}

test('the reasons come before any question', async () => {
  const app = await startWith({ location: 'unasked' });

  expect(screen.getByText('Measures each yard.')).toBeOnTheScreen();
  expect(app.phone.state.permissions.location).toBe('unasked');
});

test('a runner who allows everything reaches the corral', async () => {
  await startWith({ location: 'unasked', notifications: 'unasked' });

  await tap('Continue');
  await tap('Start race');

  expect(screen.getByText('Next: yard 1')).toBeOnTheScreen();
});

describe.each([
  ['denied', /isn't allowed/, 'app'],
  ['approximate', /only approximate/, 'app'],
  ['switchedOff', /switched off on this phone/, 'locationServices'],
])('with location %s', (location, cause, page) => {
  test('the message names the cause', async () => {
    await startWith({ location });

    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('the link opens the settings that mend it', async () => {
    const app = await startWith({ location });

    await tap('Open settings');

    expect(app.phone.log.settingsPages).toEqual([page]);
  });
});

test('the race can start after a return from settings with location allowed', async () => {
  const app = await startWith({ location: 'denied' });
  expect(button('Start race')).toBeDisabled();

  await app.setForeground(false);
  app.phone.state.permissions.location = 'granted';
  await app.setForeground(true);

  expect(button('Start race')).toBeEnabled();
});

describe.each([
  ['notifications', 'Allow notifications'],
  ['exactAlarms', 'Allow alarms'],
])('with %s refused', (permission, mend) => {
  test('the race can start, with a warning', async () => {
    await startWith({ [permission]: 'denied' });

    expect(
      screen.getByText('The bell may not sound while the app is suspended.'),
    ).toBeOnTheScreen();
    expect(button('Start race')).toBeEnabled();
  });

  test('the warning leads to its setting', async () => {
    const app = await startWith({ [permission]: 'denied' });

    await tap(mend);

    expect(app.phone.log.settingsPages).toEqual([permission]);
  });
});

test("a restricted battery's row leads to the battery setting", async () => {
  const app = await startWith({ location: 'unasked', unrestrictedBattery: 'denied' });

  await tap(/^Unrestricted battery/);

  expect(app.phone.log.settingsPages).toEqual(['battery']);
});

describe('when the permissions cannot be read', () => {
  let app;
  let read;
  muteWarnings();

  beforeEach(async () => {
    const race = await launchPhone();
    read = jest.fn().mockRejectedValue(new Error('No answer'));
    const permissions = { read, request: async () => {} };
    race.kill();
    app = await showApp(await race.launch({ devices: { permissions } }));
    for (const name of ['New race', 'Classic', 'Start']) await tap(name);
  });

  test('the screen says so', () => {
    expect(screen.getByText("Permissions can't be read")).toBeOnTheScreen();
  });

  test('a try that fails again says so', async () => {
    await tap('Try again');

    expect(app.phone.log.toasts).toEqual([expect.stringContaining("Couldn't read")]);
  });

  test('a try that works lets the race start', async () => {
    read.mockResolvedValue(app.phone.state.permissions);

    await tap('Try again');

    expect(button('Start race')).toBeEnabled();
  });
});
