import { screen } from '@testing-library/react-native';
import { faceAt } from '../../dev/standIns/standInWatch';
import { openCorral, tap } from '../builders/testApp';

const openOn = (platform) => openCorral({}, { platform });

async function finishOneYardAndMissTheNext(app) {
  await app.run({ metres: 200.1, finishingAt: '2:30' });
  await app.run({ metres: 50, from: '5:00', finishingAt: '5:30' });
  await app.waitUntil('11:00');
}

test('check 8: with the screen locked, the bell sounds and the activity switches to time left', async () => {
  const app = await openOn('ios');
  const sentFace = () => app.phone.companions.lockScreen.activities()[0].glance.current;
  await app.setForeground(false);
  await app.waitUntil('-0:01');
  expect(sentFace()).toMatchObject({ caption: 'To the bell', countdownTo: app.at('0:00') });

  await app.waitUntil('0:00');

  expect(app.heard('bell')).toEqual(['0:00 bell by audio']);
  expect(sentFace()).toEqual({
    symbol: 'figure.run',
    rgb: 0xff7a33,
    title: 'Yard 1',
    shortTitle: '1',
    caption: 'Time left',
    countdownTo: app.at('5:00'),
    distance: '0.20 km to go',
  });
});

test('check 8: the same holds with the app dead', async () => {
  const app = await openOn('ios');
  app.kill();

  await app.waitUntil('0:00');

  const [{ glance }] = app.phone.companions.lockScreen.activities();
  expect(app.heard('bell')).toEqual(['0:00 bell by notification']);
  expect(faceAt(glance, app.at('0:00'))).toMatchObject({
    title: 'Yard 1',
    caption: 'Time left',
    countdownTo: app.at('5:00'),
  });
});

test('check 8: on Android, the bell sounds and the notification switches to time left', async () => {
  const app = await openOn('android');
  await app.setForeground(false);

  await app.waitUntil('0:00');

  expect(app.heard('bell')).toEqual(['0:00 bell by audio']);
  expect(app.phone.companions.lockScreen.notification().face).toMatchObject({
    caption: 'Time left',
    countdownTo: app.at('5:00'),
  });
});

test('check 12: saving to Health gives a workout with one segment per yard and the route', async () => {
  const app = await openOn('ios');
  await finishOneYardAndMissTheNext(app);

  await tap('Save to Health');

  const workouts = app.phone.companions.health.workouts();
  const events = workouts[0].yards.flatMap((yard) => yard.events);
  const accepted = (await app.rows('track_points')).filter((row) => row.accepted);
  expect(workouts).toMatchObject([{ startAt: app.at('0:00'), endAt: app.at('10:00') }]);
  expect(events.filter(({ kind }) => kind === 'segment')).toMatchObject([
    { startAt: app.at('0:00'), endAt: app.at('2:30') },
    { startAt: app.at('5:00'), endAt: app.at('5:30') },
  ]);
  expect(accepted.length).toBeGreaterThan(20);
  expect(workouts[0].yards.flatMap((yard) => yard.route)).toMatchObject(
    accepted.map(({ t, lat, lon }) => ({ t, lat, lon })),
  );
});

test('check 12: Android has no Health button', async () => {
  const app = await openOn('android');

  await finishOneYardAndMissTheNext(app);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to Health' })).toBeNull();
});
