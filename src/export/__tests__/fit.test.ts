import { readFit } from '../../../test/builders/readers';
import { aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';
import { HOUR_MS } from '../../utils/time';
import { createFitWriter } from '../fit';
import { pointAt, run, written, yards } from './twoYards';

function bytesOf(aRace = run, contents = yards) {
  const pointCount = contents.flatMap(({ points }) => points).length;
  return written(
    createFitWriter(aRace, { yardCount: contents.length, pointCount, utcOffsetMs: HOUR_MS }),
    contents,
  );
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
    { total_elapsed_time: 300, total_timer_time: 300, total_distance: 50, sport: 'running' },
  ]);
});

test("the one session holds the laps' sums", async () => {
  const { sessions } = await readFit(bytesOf());

  expect(sessions).toMatchObject([
    {
      sport: 'running',
      num_laps: 2,
      total_elapsed_time: 600,
      total_timer_time: 420,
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

test('the timer starts at each bell and stops at each finish', async () => {
  const { events } = await readFit(bytesOf());

  expect(events.map((event) => [secondsOf(event.timestamp), event.event_type])).toEqual([
    [0, 'start'],
    [120, 'stop_all'],
    [300, 'start'],
    [600, 'stop_all'],
  ]);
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

  const { records } = await readFit(bytesOf(run, [{ yard: aYard(), points }]));

  expect(records).toMatchObject([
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
