import { screen } from '@testing-library/react-native';
import { button, openApp, tap, type } from '../builders/testApp';

async function startFromTheForm(km, course = 'Loop') {
  await tap('New race');
  await type('Name', 'Garden');
  await type('Yard distance', km);
  await type('Interval', '5');
  await tap(course, 'radio');
  await tap('Start');
}

test('check 2: Classic, then Save, stores 6,706 m, 60 minutes and loop as the default', async () => {
  const app = await openApp();
  await tap('New race');

  await tap('Classic');
  await tap('Save');

  expect(await app.rows('formats')).toMatchObject([
    { yard_distance_m: 6706, interval_sec: 3600, course_type: 'loop', is_default: 1 },
  ]);
});

test('check 3: an interval of 3 minutes shows an error, and Save stays disabled', async () => {
  await openApp();
  await tap('New race');
  await tap('Classic');

  await type('Interval', '3');

  expect(screen.getByText('Interval must be 5–240 minutes.')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

test('check 4: walking 0.2 km in time plays the finish cue and returns to the corral', async () => {
  const app = await openApp();
  await startFromTheForm('0.2');

  await app.run({ metres: 200.1, finishingAt: '2:30' });

  expect(app.heard('finish')).toEqual(['2:30 finish by audio']);
  expect(await app.rows('yards')).toMatchObject([{ status: 'done' }]);
  expect(screen.getByLabelText('To the bell: 2:30')).toBeOnTheScreen();
});

test('check 5: standing still through the next yard ends the race with 1 yard', async () => {
  const app = await openApp();
  await startFromTheForm('0.2');
  await app.run({ metres: 200.1, finishingAt: '2:30' });

  await app.standUntil('10:00');

  expect(await app.rows('races')).toMatchObject([
    { end_reason: 'missedCutoff', yards_completed: 1 },
  ]);
  expect(screen.getByText('Race over')).toBeOnTheScreen();
});

test('check 6: at 500 m of a 1 km out-and-back, "Turn around" shows and is spoken once', async () => {
  const app = await openApp();
  await startFromTheForm('1', 'Out and back');

  await app.run({ metres: 495, finishingAt: '1:39' });
  expect(screen.queryByText('Turn around')).toBeNull();
  await app.run({ metres: 5.1, finishingAt: '1:40' });
  expect(screen.getByText('Turn around')).toBeOnTheScreen();
  await app.run({ metres: 501, finishingAt: '4:00' });

  expect(app.spoken().filter((text) => text === 'Turn around')).toHaveLength(1);
});

test('check 7: reopened 2 minutes after a force-quit, the same yard has 2 minutes less', async () => {
  const app = await openApp();
  await startFromTheForm('0.2');
  await app.run({ metres: 80, finishingAt: '1:00' });
  expect(screen.getByLabelText('Time left: 4:00')).toBeOnTheScreen();

  app.kill();
  await app.waitUntil('3:00');
  await app.launch();

  expect(screen.getByText('Yard 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time left: 2:00')).toBeOnTheScreen();
});

test('check 9: with location denied, Start shows the message and no race begins', async () => {
  const app = await openApp();
  app.phone.state.permissions.location = 'denied';

  await startFromTheForm('0.2');

  expect(screen.getByText("Distance can't be tracked")).toBeOnTheScreen();
  expect(await app.rows('races')).toEqual([]);
});
