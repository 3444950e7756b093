import { launchPhone, startRace } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

const watchOf = (race) => race.phone.companions.watch;
const latestUpdate = (race) => watchOf(race).updates.at(-1);
const face = (race) => watchOf(race).faceAt(race.clock.now());

/** A race whose watch looks at its clock every second, and notes each tap that it plays. */
async function startWithWatch(options = {}) {
  const race = await startRace({ platform: 'ios', ...options });
  race.taps = [];
  (function tick() {
    const now = race.clock.now();
    for (const kind of watchOf(race).tick(now)) race.taps.push([kind, now]);
    race.clock.wakeAt(now + 1000, tick);
  })();
  return race;
}

const tapKinds = (race) => race.taps.map(([kind]) => kind);

test('a launch with no race tells the watch so', async () => {
  const race = await launchPhone({ platform: 'ios' });

  expect(watchOf(race).updates).toMatchObject([{ glance: null, taps: [], offer: null }]);
});

test('the watch shows the yard, the countdown and the distance', async () => {
  const race = await startWithWatch({ yardDistanceM: 1000 });

  await race.run({ metres: 310, finishingAt: '1:41' });

  expect(face(race)).toMatchObject({
    title: 'Yard 1',
    countdownTo: race.at('5:00'),
    distance: '0.70 km to go',
  });
});

test('the watch shows the result of a race that is over', async () => {
  const race = await startWithWatch();
  await race.run({ metres: 200.1, finishingAt: '2:30' });

  await race.quit();

  expect(face(race)).toMatchObject({ title: 'Race over', caption: '1 yard', countdownTo: null });
});

test('leaving Race over returns the watch to no race', async () => {
  const race = await startWithWatch();
  await race.waitUntil('6:00');

  race.services.race.close();
  await settle();

  expect(face(race)).toBeNull();
});

test('each bell, finish and miss taps once', async () => {
  const race = await startWithWatch();

  await race.run({ metres: 200.1, finishingAt: '2:30' });
  await race.standUntil('16:00');

  expect(tapKinds(race)).toEqual(['bell', 'finish', 'bell', 'bell', 'missed']);
});

test('a miss taps after the last bell, not over it', async () => {
  const race = await startWithWatch();

  await race.standUntil('5:10');

  expect(race.taps.slice(1)).toEqual([
    ['bell', race.at('5:00')],
    ['missed', race.at('5:02')],
  ]);
});

test('a finish whose fixes arrive after the bell still taps', async () => {
  const race = await startWithWatch();

  await race.run({ metres: 200.1, finishingAt: '4:58', deliveredAt: '5:20' });
  await race.waitUntil('5:30');

  expect(tapKinds(race)).toEqual(['bell', 'bell', 'finish']);
});

test('nothing taps after a quit', async () => {
  const race = await startWithWatch();
  await race.waitUntil('1:00');

  await race.quit();
  await race.waitUntil('11:00');

  expect(tapKinds(race)).toEqual(['bell']);
});

test('with haptics off, the watch has no taps and offers no workout', async () => {
  const race = await startWithWatch();

  race.services.settings.change({ haptics: false });
  await settle();

  expect(latestUpdate(race)).toMatchObject({ taps: [], offer: null });
});

test('a watch out of reach taps at the bell and switches to time left by itself', async () => {
  const race = await startWithWatch();
  watchOf(race).setReachable(false);

  await race.waitUntil('0:00');

  expect(race.taps).toEqual([['bell', race.at('0:00')]]);
  expect(face(race)).toMatchObject({ caption: 'Time left', countdownTo: race.at('5:00') });
});

test('on reconnect the latest state arrives, with no stale tap', async () => {
  const race = await startWithWatch();
  watchOf(race).setReachable(false);
  await race.run({ metres: 200.1, finishingAt: '2:30' });
  await settle();
  // With the app dead, the update that waits for the watch still holds the finish.
  race.kill();
  await race.waitUntil('3:00');

  watchOf(race).setReachable(true);
  await race.waitUntil('3:10');

  expect(face(race).title).toBe('Next: yard 2');
  expect(tapKinds(race)).toEqual(['bell']);
});

test('a miss found by a later launch gives no tap', async () => {
  const race = await startWithWatch();
  race.kill();
  await race.waitUntil('7:00');

  await race.launch();

  expect(latestUpdate(race)).toMatchObject({
    glance: { current: { title: 'Race over' } },
    taps: [],
  });
});

test('updates are numbered within their launch', async () => {
  const race = await startWithWatch();
  await race.waitUntil('-3:59');

  await race.relaunch();

  expect(watchOf(race).updates).toMatchObject([
    { launchedAt: race.at('-4:00'), sequence: 1 },
    { launchedAt: race.at('-4:00'), sequence: 2 },
    { launchedAt: race.at('-3:59'), sequence: 1 },
  ]);
});

test('the watch warns that its workout ends any other', async () => {
  const race = await startWithWatch();

  expect(latestUpdate(race).offer.explanation).toContain('ends any other workout');
});

test('with the phone silent, the workout ends just after the last bell that the watch knows', async () => {
  const race = await startWithWatch();

  expect(latestUpdate(race).awakeUntil).toBe(race.at('5:10'));
});

test('the workout outlasts the race just long enough to tap the miss', async () => {
  const race = await startWithWatch();

  await race.standUntil('5:05');

  expect(latestUpdate(race)).toMatchObject({ offer: null, awakeUntil: race.at('5:12') });
});
