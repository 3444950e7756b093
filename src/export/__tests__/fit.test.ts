import { readFit } from '../../../test/builders/readers';
import { aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';
import { HOUR_MS } from '../../utils/time';
import { createFitWriter } from '../fit';
import { pointAt, run, written, yards } from './twoYards';

function bytesOf(aRace = run, contents = yards) {
  const seconds = contents.flatMap(({ points }) => points).map(({ t }) => Math.floor(t / 1000));
  const counts = { yardCount: contents.length, recordCount: new Set(seconds).size };
  return written(createFitWriter(aRace, counts), contents);
}

async function recordsOf(points) {
  return (await readFit(bytesOf(run, [{ yard: aYard(), points }]))).records;
}

const secondsOf = (date) => (date - FIRST_BELL_AT) / 1000;

test("the reader's CRC check is on: it refuses a file with one byte changed", async () => {
  const bytes = bytesOf();
  bytes[bytes.length - 5] ^= 1;

  await expect(readFit(bytes)).rejects.toMatch(/CRC/);
});

test('each yard is a lap from bell to bell, whose timer leaves out the rest', async () => {
  const { laps } = await readFit(bytesOf());

  expect(laps).toMatchObject([
    { total_elapsed_time: 300, total_timer_time: 120, total_distance: 200, sport: 'running' },
    { total_elapsed_time: 300, total_timer_time: 30, total_distance: 50, sport: 'running' },
  ]);
});

test("the one session holds the laps' sums", async () => {
  const { sessions } = await readFit(bytesOf());

  expect(sessions).toMatchObject([
    {
      sport: 'running',
      num_laps: 2,
      total_elapsed_time: 600,
      total_timer_time: 150,
      total_distance: 250,
    },
  ]);
});

test('the file says that it is an activity', async () => {
  const fit = await readFit(bytesOf());

  expect(fit).toMatchObject({ file_ids: [{ type: 'activity' }], activity: { num_sessions: 1 } });
});

test('the distance runs on across yards, without the overshoot', async () => {
  const { records } = await readFit(bytesOf());

  expect(records.map(({ distance }) => distance)).toEqual([0, 100, 200, 200, 250]);
});

test('the timer starts at each bell and stops at the finish, or when the distance last grew', async () => {
  const { events } = await readFit(bytesOf());

  expect(events.map((event) => [secondsOf(event.timestamp), event.event_type])).toEqual([
    [0, 'start'],
    [120, 'stop_all'],
    [300, 'start'],
    [330, 'stop_all'],
  ]);
});

test('a record has the speed of the leg that led to it', async () => {
  const records = await recordsOf([pointAt(0, 0), pointAt(40, 100), pointAt(66, 204)]);

  expect(records.slice(1).map(({ speed }) => speed)).toEqual([2.5, 4]);
});

test("a yard's first record has the speed of its first leg", async () => {
  const [first] = await recordsOf([pointAt(0, 0), pointAt(80, 200)]);

  expect(first.speed).toBe(2.5);
});

test('of two points in one second, the later is the record', async () => {
  const points = [pointAt(0, 0), pointAt(1.01, 3), pointAt(1.99, 6), pointAt(70, 200)];

  expect((await recordsOf(points)).map(({ distance }) => distance)).toEqual([0, 6, 200]);
});

test('local time is that of the place where the run began', async () => {
  const { activity } = await readFit(bytesOf({ ...run, utcOffsetMs: 13 * HOUR_MS }));

  expect(activity.local_timestamp - activity.timestamp).toBe(13 * HOUR_MS);
});

test('an altitude is kept, also below the sea, and an unknown one is left out', async () => {
  const { records } = await readFit(bytesOf());

  expect(records.slice(0, 2).map(({ altitude }) => altitude)).toEqual([
    expect.closeTo(-3.2),
    undefined,
  ]);
});

test('a position south and west of zero comes back', async () => {
  const points = [{ ...pointAt(0, 0), lat: -33.4489, lon: -70.6693 }];

  expect(await recordsOf(points)).toMatchObject([
    { position_lat: expect.closeTo(-33.4489, 6), position_long: expect.closeTo(-70.6693, 6) },
  ]);
});

test('a yard with no points still has its lap', async () => {
  const { laps } = await readFit(bytesOf(run, [yards[0], { ...yards[1], points: [] }]));

  expect(laps).toHaveLength(2);
});

test('a quit during the rest ends the last lap', async () => {
  const quit = aRun({ endReason: 'quit', endedAt: FIRST_BELL_AT + 150_000 });

  const { laps } = await readFit(bytesOf(quit, [yards[0]]));

  expect(laps).toMatchObject([{ total_elapsed_time: 150, total_timer_time: 120 }]);
});
