import { readFit, readGpx } from '../builders/readers';
import { CARD_PICTURE } from './doubles/idleLibraries';
import { openApp, PLATFORMS, startRace } from './phone/race';

/** Two yards done and a third missed, with the app open on Race over. */
async function finishedRace(platform, switches) {
  const race = await startRace(platform, switches);
  await race.run({ metres: 240, from: '0:00', until: '1:20' });
  await race.run({ metres: 240, from: '5:00', until: '6:20' });
  await race.run({ metres: 90, from: '10:00', until: '10:30' });
  await race.waitUntil('16:00');
  race.phone.open();
  await race.waitUntil('16:05');
  return { ...race.phone.services, race, run: race.store('history').runs[0] };
}

describe.each(PLATFORMS)("%s's share sheet", (platform) => {
  test('is handed a .gpx with one segment for each yard', async () => {
    const { race, run, exporter } = await finishedRace(platform);

    await race.waitFor(exporter.shareTrack(run, 'gpx'));

    const [{ bytes }] = race.phone.sharing.shared;
    expect(readGpx(bytes).trk.trkseg).toHaveLength(3);
  });

  test('is handed a .fit with one lap for each yard', async () => {
    const { race, run, exporter } = await finishedRace(platform);

    await race.waitFor(exporter.shareTrack(run, 'fit'));

    const [{ bytes }] = race.phone.sharing.shared;
    expect((await readFit(bytes)).laps).toHaveLength(3);
  });

  test('is handed the result card as a picture', async () => {
    const { race, run, exporter } = await finishedRace(platform);

    await race.waitFor(exporter.shareCard(run, { current: null }));

    expect(race.phone.sharing.shared).toEqual([
      { uri: expect.stringMatching(/\.png$/), mimeType: 'image/png', bytes: CARD_PICTURE },
    ]);
  });
});

describe('Health', () => {
  async function savedWorkouts(switches) {
    const { race, run, health } = await finishedRace('ios', switches);
    await race.waitFor(health.save(run, () => {}));
    return race.phone.health.workouts;
  }

  test('is handed a workout with one segment for each yard', async () => {
    const [{ yards }] = await savedWorkouts();

    const events = yards.flatMap((yard) => yard.events);
    expect(events.filter(({ kind }) => kind === 'segment')).toHaveLength(3);
  });

  test("is handed each yard's route", async () => {
    const [{ yards }] = await savedWorkouts();

    expect(yards.filter(({ route }) => route.length > 1)).toHaveLength(3);
  });

  test('is handed nothing when the runner refuses', async () => {
    expect(await savedWorkouts({ answers: { health: 'refuse' } })).toEqual([]);
  });

  test('leaves the run unsaved when its last step fails', async () => {
    const { race, run, health } = await finishedRace('ios');
    race.fail('health.finish');

    await race.waitFor(health.save(run, () => {}));

    expect(race.store('history').runs).toMatchObject([{ healthSavedAt: null }]);
  });

  test('is not offered on Android', async () => {
    const { phone } = await openApp('android');

    expect(phone.services.health.isAvailable).toBe(false);
  });
});
