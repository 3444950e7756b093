import { aFormat } from '../../../../test/builders/records';
import { launchPhone, muteWarnings } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

muteWarnings();

async function launchWithAnalytics(devices) {
  const race = await launchPhone();
  race.services.settings.change({ analytics: true });
  await settle();
  race.kill();
  return race.launch({ devices });
}

async function raceOneYard(race) {
  await race.start(aFormat({ name: 'My secret garden' }));
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.quit();
}

test('nothing is queued until the runner turns analytics on', async () => {
  const race = await launchPhone();

  await raceOneYard(race);

  expect(await race.rows('analytics_events')).toEqual([]);
});

test('nothing is sent until the runner turns analytics on', async () => {
  const race = await launchPhone();

  await raceOneYard(race);

  expect(race.phone.log.uploaded).toEqual([]);
});

test("a race's events hold no name and no place", async () => {
  const race = await launchWithAnalytics();

  await raceOneYard(race);

  expect(race.phone.log.uploaded.map(({ event }) => event)).toEqual([
    { name: 'raceStarted', yardDistanceM: 200, intervalSec: 300, courseType: 'loop' },
    { name: 'raceEnded', yardsCompleted: 1, endReason: 'quit' },
  ]);
});

test('an event goes under the installId', async () => {
  const race = await launchWithAnalytics();

  await race.start(aFormat());

  const [{ install_id: installId }] = await race.rows('settings');
  expect(race.phone.log.uploaded).toMatchObject([{ installId }]);
});

test('a resumed race does not count as started again', async () => {
  const race = await launchWithAnalytics();
  await race.start(aFormat());

  await race.relaunch();

  expect(race.phone.log.uploaded).toHaveLength(1);
});

const uploadedNames = (race) => race.phone.log.uploaded.map(({ event }) => event.name);

test('a race that ends while the app is dead counts as ended, once', async () => {
  const race = await launchWithAnalytics();
  await race.start(aFormat());
  race.kill();
  await race.waitUntil('10:00');

  await race.launch();
  await race.relaunch();

  expect(uploadedNames(race)).toEqual(['raceStarted', 'raceEnded']);
});

test('a discarded race counts as ended', async () => {
  const race = await launchWithAnalytics();
  await race.start(aFormat());

  await race.quit();

  expect(uploadedNames(race)).toEqual(['raceStarted', 'raceEnded']);
});

test.each([
  ['refused', { upload: () => Promise.reject(new Error('503')) }],
  ['slow', { upload: () => new Promise(() => {}) }],
  ['not set up', null],
])('events wait while the upload is %s, and go at a later launch', async (_state, uploader) => {
  const race = await launchWithAnalytics({ uploader });
  await raceOneYard(race);

  await race.relaunch();

  expect(race.phone.log.uploaded).toHaveLength(2);
});

test('a full queue keeps the newest 200 events', async () => {
  const race = await launchWithAnalytics({ uploader: null });

  for (let start = 0; start < 105; start++) {
    await race.start(aFormat());
    await race.quit();
  }

  const ids = (await race.rows('analytics_events')).map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: 200 }, (_, index) => 11 + index));
});

test('turning analytics off empties the queue', async () => {
  const race = await launchWithAnalytics({ uploader: null });
  await raceOneYard(race);

  race.services.settings.change({ analytics: false });
  await settle();

  expect(await race.rows('analytics_events')).toEqual([]);
});
