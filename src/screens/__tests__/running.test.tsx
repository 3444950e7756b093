import { act, screen } from '@testing-library/react-native';
import { openCorral, tap } from '../../../test/builders/testApp';

let app;

beforeEach(async () => {
  app = await openCorral({ yardDistanceM: 1000 });
});

test.each(['Covered: 0.30 km', 'To go: 700 m', 'Pace: 3:20 /km', 'Expected rest: 1:40'])(
  'a minute at 5 m/s reads "%s"',
  async (figure) => {
    await app.run({ metres: 300.1, finishingAt: '1:00' });

    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  },
);

test('a pace that misses the cutoff is told in words', async () => {
  await app.run({ metres: 150.5, finishingAt: '1:15' });

  expect(screen.getByText('Behind pace. 850 metres to go in 4 minutes')).toBeOnTheScreen();
});

test('the pace is a dash at a standstill', async () => {
  await app.run({ metres: 300, finishingAt: '1:00' });

  await app.standUntil('1:20');

  expect(screen.getByLabelText('Pace: – /km')).toBeOnTheScreen();
});

test.each([
  ['1:29', 'GPS good'],
  ['1:30', 'GPS weak'],
])('with no fix since 1:00, %s reads "%s"', async (time, state) => {
  await app.run({ metres: 300, finishingAt: '1:00' });

  await app.waitUntil(time);

  expect(screen.getByText(state)).toBeOnTheScreen();
});

test('standing still is not weak GPS', async () => {
  await app.standUntil('1:00');

  expect(screen.getByText('GPS good')).toBeOnTheScreen();
});

test('after 90 s with no fix, the 200 m across the gap are counted', async () => {
  await app.run({ metres: 300, finishingAt: '1:00' });
  app.phone.state.isTracking = false;
  await app.run({ metres: 200, finishingAt: '2:30' });

  app.phone.state.isTracking = true;
  await app.run({ metres: 50, finishingAt: '2:40' });

  expect(screen.getByLabelText('Covered: 0.55 km')).toBeOnTheScreen();
});

test('a runner who stops short sees how far is left', async () => {
  await app.run({ metres: 940.5, finishingAt: '1:30' });

  await app.standUntil('1:45');

  expect(screen.getByText('Not finished. 60 metres to go')).toBeOnTheScreen();
});

test('the wait for late fixes reads "Checking your finish"', async () => {
  await app.waitUntil('5:00');

  expect(screen.getByText('Checking your finish')).toBeOnTheScreen();
});

test('location lost mid-yard is shown while the clock goes on', async () => {
  await app.run({ metres: 100, finishingAt: '0:20' });
  app.phone.state.permissions.location = 'denied';

  await app.waitUntil('1:00');

  expect(screen.getByText("Distance can't be tracked")).toBeOnTheScreen();
  expect(screen.getByLabelText('Time left: 4:00')).toBeOnTheScreen();
});

test('fixes of 35 m accuracy are weak GPS', async () => {
  await app.run({ metres: 300, finishingAt: '1:00' });

  app.runner.gps.accuracyM = 35;
  await app.run({ metres: 100, finishingAt: '1:31' });

  expect(screen.getByText('GPS weak')).toBeOnTheScreen();
});

test('a runner who chose miles sees feet near the line', async () => {
  await act(async () => app.services.settings.change({ unit: 'mi' }));

  await app.run({ metres: 989.1, finishingAt: '1:50' });

  expect(screen.getByLabelText('To go: 36 ft')).toBeOnTheScreen();
});

test('a media volume of zero is warned of', async () => {
  app.phone.audio.mediaVolume = 0;

  await app.standUntil('0:10');

  expect(screen.getByText('Media volume is at zero')).toBeOnTheScreen();
});

test('after "Allow Once" and a crash, the banner\'s button asks again', async () => {
  await app.run({ metres: 100, finishingAt: '0:20' });
  app.kill();
  app.phone.state.permissions.location = 'unasked';
  await app.launch();

  await tap('Allow location');

  expect(screen.queryByText("Distance can't be tracked")).toBeNull();
});

test('a minute with no fix shows "No GPS"', async () => {
  await app.run({ metres: 300, finishingAt: '1:00' });

  await app.waitUntil('2:00');

  expect(screen.getByText('No GPS. Find open sky')).toBeOnTheScreen();
});
