import { saveSampleRun } from '../../../../dev/standIns/sampleRun';
import { phoneWithRuns } from '../../../../test/builders/pastRuns';
import { FIRST_BELL_AT } from '../../../../test/builders/records';
import { launchPhone, muteWarnings, startRace } from '../../../../test/builders/testRace';

const healthOf = (race) => race.phone.companions.health;
const latestRun = (race) => race.services.stores.history.getState().runs[0];
const save = (race) => race.services.health.save(latestRun(race));
const eventsOf = (workout) => workout.yards.flatMap(({ events }) => events);

async function raceWithOneYardDone() {
  const race = await startRace({ platform: 'ios' });
  await race.run({ metres: 200.1, finishingAt: '2:30' });
  return race;
}

/** One yard done, and a quit 60 m into the second. */
async function endedRace() {
  const race = await raceWithOneYardDone();
  await race.run({ metres: 60, from: '5:00', finishingAt: '5:30' });
  await race.quit();
  return race;
}

async function saveClassicRun(yardsCompleted) {
  const race = await launchPhone({ platform: 'ios' });
  const sample = { id: 'long', firstBellAt: FIRST_BELL_AT, yardsCompleted, pointsPerYard: 20 };
  await saveSampleRun(race.phone.sql, sample);
  await race.relaunch();
  await save(race);
  return race;
}

test('each yard is a segment, and each rest a pause', async () => {
  const race = await endedRace();

  await save(race);

  expect(eventsOf(healthOf(race).workouts()[0])).toEqual([
    { kind: 'segment', startAt: race.at('0:00'), endAt: race.at('2:30') },
    { kind: 'pause', startAt: race.at('2:30'), endAt: race.at('2:30') },
    { kind: 'resume', startAt: race.at('5:00'), endAt: race.at('5:00') },
    { kind: 'segment', startAt: race.at('5:00'), endAt: race.at('5:30') },
  ]);
});

test('each yard brings its own distance, the unfinished one too', async () => {
  const race = await endedRace();

  await save(race);

  const distances = healthOf(race)
    .workouts()[0]
    .yards.map(({ distanceM }) => distanceM);
  expect(distances).toEqual([200, expect.closeTo(60)]);
});

test('a race quit during a rest ends paused', async () => {
  const race = await raceWithOneYardDone();
  await race.waitUntil('4:00');
  await race.quit();

  await save(race);

  const [workout] = healthOf(race).workouts();
  expect(workout.endAt).toBe(race.at('4:00'));
  expect(eventsOf(workout).map(({ kind }) => kind)).toEqual(['segment', 'pause']);
});

test('a yard spent in the chair is no segment', async () => {
  const race = await raceWithOneYardDone();
  await race.standUntil('10:01');

  await save(race);

  const kinds = eventsOf(healthOf(race).workouts()[0]).map(({ kind }) => kind);
  expect(kinds).toEqual(['segment', 'pause']);
});

test('an unfinished yard pauses when its distance last grew', async () => {
  const race = await raceWithOneYardDone();
  await race.run({ metres: 60, from: '5:00', finishingAt: '5:30' });
  await race.standUntil('10:01');

  await save(race);

  expect(eventsOf(healthOf(race).workouts()[0]).slice(-2)).toEqual([
    { kind: 'segment', startAt: race.at('5:00'), endAt: race.at('5:30') },
    { kind: 'pause', startAt: race.at('5:30'), endAt: race.at('5:30') },
  ]);
});

test('a point with no altitude says so with a negative accuracy', async () => {
  const race = await endedRace();
  await race.phone.sql.execAsync('UPDATE track_points SET altitude_m = NULL');

  await save(race);

  const [point] = healthOf(race).workouts()[0].yards[0].route;
  expect(point).toMatchObject({ altitudeM: 0, altitudeAccuracyM: -1 });
});

test('a save is announced, and shows in the history at once', async () => {
  const race = await endedRace();

  await save(race);

  expect(race.phone.log.toasts).toEqual(['Saved to Health']);
  expect(latestRun(race).healthSavedAt).toBe(race.at('5:30'));
});

test('a save is remembered by the next launch', async () => {
  const race = await endedRace();
  await save(race);

  await race.relaunch();

  expect(latestRun(race).healthSavedAt).toBe(race.at('5:30'));
});

test('a second save replaces the workout, its route and its distances', async () => {
  const race = await endedRace();
  const marks = () =>
    healthOf(race)
      .workouts()
      .flatMap(({ sync, routeSync, yards }) => [
        sync,
        routeSync,
        ...yards.map((yard) => yard.sync),
      ]);
  await save(race);
  const firstIds = marks().map(({ id }) => id);
  await race.waitUntil('6:00');

  await save(race);

  expect(new Set(firstIds).size).toBe(4);
  expect(marks()).toEqual(firstIds.map((id) => ({ id, version: race.at('6:00') })));
});

test('a run that is being saved is not saved again', async () => {
  const race = await endedRace();

  await Promise.all([save(race), save(race)]);

  expect(race.phone.log.toasts).toEqual(['Saved to Health']);
});

test('two runs saved at once do not mix their yards', async () => {
  const race = await phoneWithRuns([1, 3], { platform: 'ios' });

  await Promise.all(
    race.services.stores.history.getState().runs.map((run) => race.services.health.save(run)),
  );

  expect(healthOf(race).workouts()).toMatchObject([
    { yards: { length: 4 } },
    { yards: { length: 2 } },
  ]);
});

test('a 119-yard race is split at a bell into workouts of under 96 hours', async () => {
  const race = await saveClassicRun(119);

  expect(healthOf(race).workouts()).toMatchObject([
    { startAt: race.at('0:00:00'), endAt: race.at('95:00:00'), yards: { length: 95 } },
    { startAt: race.at('95:00:00'), endAt: race.at('120:00:00'), yards: { length: 25 } },
  ]);
  expect(race.phone.log.toasts).toEqual([expect.stringContaining('as 2 workouts')]);
});

test('the second workout of a split race starts running, with nothing to resume', async () => {
  const race = await saveClassicRun(119);

  expect(eventsOf(healthOf(race).workouts()[1])[0].kind).toBe('segment');
});

test('a race of 95 hours is one workout', async () => {
  const race = await saveClassicRun(94);

  expect(healthOf(race).workouts()).toMatchObject([{ endAt: race.at('95:00:00') }]);
});

describe('nothing is saved, and a toast says why,', () => {
  muteWarnings();

  function expectNotSaved(race, reason) {
    expect(race.phone.log.toasts.at(-1)).toContain(reason);
    expect(healthOf(race).workouts()).toEqual([]);
    expect(healthOf(race).state.draft).toBeNull();
    expect(latestRun(race).healthSavedAt).toBeNull();
  }

  test('when the runner refuses access', async () => {
    const race = await endedRace();
    healthOf(race).state.allows = false;

    await save(race);

    expectNotSaved(race, 'allow Loneyard');
  });

  test.each(['requestAccess', 'begin', 'addYard', 'finish'])('when %s fails', async (call) => {
    const race = await endedRace();
    race.devices.health[call] = () => Promise.reject(new Error('Health is locked'));

    await save(race);

    expectNotSaved(race, "Couldn't save to Health");
  });

  test('when the end of the run is not in the database yet', async () => {
    const race = await raceWithOneYardDone();
    race.phone.sql.runAsync = () => Promise.reject(new Error('Disk full'));
    await race.quit();

    await save(race);

    expectNotSaved(race, "isn't saved yet");
  });

  test('when the run has no points', async () => {
    const race = await startRace({ platform: 'ios' });
    await race.waitUntil('6:00');

    await save(race);

    expectNotSaved(race, 'Nothing to save');
  });

  test('when the runner quit on the first bell itself', async () => {
    const race = await startRace({ platform: 'ios' });
    await race.waitUntil('0:00');
    await race.quit();

    await save(race);

    expectNotSaved(race, 'Nothing to save');
  });
});
