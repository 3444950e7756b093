import { act, screen } from '@testing-library/react-native';
import { button, openApp, openCorral, tap } from '../../../test/builders/testApp';
import { muteWarnings } from '../../../test/builders/testRace';
import { settle } from '../../../test/fakes/nodeClock';

muteWarnings();

test('the splash is held until the race is restored', async () => {
  const app = await openCorral();
  app.kill();
  let finishOpening;
  await app.launch({
    devices: { openDatabase: () => new Promise((done) => (finishOpening = done)) },
  });
  expect(app.process.state.isSplashShown).toBe(true);

  await act(() => {
    finishOpening(app.phone.sql);
    return settle();
  });

  expect(app.process.state.isSplashShown).toBe(false);
});

test('a race that ended while the app was dead opens on Race over', async () => {
  const app = await openCorral();
  app.kill();
  await app.waitUntil('3:00:00');

  await app.launch();

  expect(screen.getByText('Race over')).toBeOnTheScreen();
});

test('a database that cannot be opened says so, and can be tried again', async () => {
  const app = await openCorral();
  app.kill();
  const openDatabase = jest.fn(async () => app.phone.sql).mockRejectedValueOnce(new Error('I/O'));
  await app.launch({ devices: { openDatabase } });
  expect(screen.getByText("Your runs can't be opened")).toBeOnTheScreen();

  await tap('Try again');

  expect(screen.getByText('Next: yard 1')).toBeOnTheScreen();
});

test.each([
  [true, 'New race'],
  [false, 'Start afresh'],
])('with the question answered %s, "Start afresh" leads to "%s"', async (confirms, label) => {
  const app = await openCorral();
  app.kill();
  jest.spyOn(app.phone.sql, 'getAllAsync').mockRejectedValue(new Error('file is not a database'));
  await app.launch();
  app.phone.state.confirms = confirms;

  await tap('Start afresh');

  expect(button(label)).toBeOnTheScreen();
});

test('a launch that fails for lack of space says so', async () => {
  const app = await openApp();
  app.kill();

  await app.launch({
    devices: { openDatabase: () => Promise.reject(new Error('database or disk is full')) },
  });

  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const app = await openApp();
  app.kill();
  await app.phone.sql.execAsync('PRAGMA user_version = 99');

  await app.launch();

  expect(screen.getByText('Update Loneyard')).toBeOnTheScreen();
});

test('a banner shows from a failed write until it is saved', async () => {
  const app = await openCorral();
  const fullDisk = jest.spyOn(app.phone.sql, 'runAsync').mockRejectedValue(new Error('full'));
  await app.standUntil('-3:50');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  fullDisk.mockRestore();
  await app.standUntil('-3:45');

  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('a screen that throws offers a way back to the race, which has gone on', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openCorral();
  const fault = jest.spyOn(app.devices.phoneInfo, 'uses24HourClock').mockImplementation(() => {
    throw new Error('broken');
  });
  await app.run({ metres: 201, finishingAt: '1:00' });
  await app.run({ metres: 201, from: '5:00', finishingAt: '6:00' });
  fault.mockRestore();
  reactLog.mockRestore();

  await tap('Back to Loneyard');

  expect(screen.getByText('Next: yard 3')).toBeOnTheScreen();
});

test('a Race over that keeps throwing leads back to Home', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openCorral();
  delete app.services.health;
  await app.waitUntil('6:00');
  reactLog.mockRestore();

  await tap('Back to Loneyard');

  expect(button('New race')).toBeEnabled();
});
