import * as fc from 'fast-check';
import { replayRace } from '../../dev/replay/replayRace';
import { loadRuns } from '../../src/db/races';
import { loadYards } from '../../src/db/yards';
import { FIRST_BELL_AT } from '../builders/records';
import { launchPhone } from '../builders/testRace';
import { anyDowntimes, anyRace } from './anyRace';

const secondsOf = (at) => (at - FIRST_BELL_AT) / 1000;
const anyPicks = fc.array(fc.nat(), { minLength: 1, maxLength: 8 });

function holds(...arbitrariesAndCheck) {
  return fc.assert(fc.asyncProperty(...arbitrariesAndCheck), { seed: 4167, numRuns: 40 });
}

async function replay({ format, deliveries }, downtimes) {
  const options = { format, firstBellAt: FIRST_BELL_AT, downtimes, quitAtS: null };
  const { phone } = await replayRace(deliveries, options);
  const [{ id, ...run }] = await loadRuns(phone.sql);
  const yards = (await loadYards(phone.sql, id)).map((yard) => ({ ...yard, raceId: null }));
  const points = await phone.sql.getAllAsync('SELECT * FROM track_points', []);
  await phone.sql.closeAsync();
  return { stored: { run, yards, points }, heard: phone.log.heard };
}

test('a race killed and resumed between two fixes ends exactly as one never killed', () =>
  holds(anyRace, anyPicks, async (race, picks) => {
    const gaps = new Set(picks.map((pick) => pick % (race.deliveries.length - 1)));
    const downtimes = [...gaps].map((gap) => ({
      fromS: secondsOf(race.deliveries[gap].at + 1),
      toS: secondsOf(race.deliveries[gap + 1].at - 1),
    }));

    const killed = await replay(race, downtimes);

    expect(killed.stored).toEqual((await replay(race, [])).stored);
  }));

test('every bell of a race is heard once, at most 2 s late, whenever the app is dead', () =>
  holds(anyRace, anyDowntimes, async (race, downtimes) => {
    const { stored, heard } = await replay(race, downtimes);
    const bells = [FIRST_BELL_AT, ...stored.yards.map((yard) => yard.cutoffAt)];

    const rung = heard
      .filter(({ kind, at }) => kind === 'bell' && at <= stored.run.endedAt + 2000)
      .map(({ at }) => (bells.includes(at - 2000) ? at - 2000 : at));

    expect(rung).toEqual(bells);
  }));

test('every fix that reached a live app while its yard was running stays stored', () =>
  holds(anyRace, anyDowntimes, async (race, downtimes) => {
    const { stored } = await replay(race, downtimes);
    const isAlive = (at) => downtimes.every(({ fromS, toS }) => at <= fromS || at >= toS);
    const wasRunning = (t) =>
      stored.yards.some((yard) => t >= yard.startAt && t <= (yard.finishedAt ?? yard.cutoffAt - 1));
    const storedTimes = new Set(stored.points.map(({ t }) => t));

    const lost = race.deliveries
      .filter(({ at }) => isAlive(secondsOf(at)))
      .flatMap(({ fixes }) => fixes)
      .filter(({ t }) => wasRunning(t) && !storedTimes.has(t));

    expect(lost).toEqual([]);
  }));

test('completed yards never fall', () =>
  holds(anyRace, anyPicks, async ({ format, deliveries }, picks) => {
    const race = await launchPhone();
    await race.start(format);
    const counts = [];

    for (const [index, { at, fixes }] of deliveries.entries()) {
      await race.clock.advanceTo(at);
      await race.phone.deliver(fixes);
      counts.push(race.yardsCompleted());
      if (picks.some((pick) => pick % deliveries.length === index)) await race.relaunch();
      counts.push(race.yardsCompleted());
    }

    expect(counts).toEqual([...counts].sort((a, b) => a - b));
  }));
