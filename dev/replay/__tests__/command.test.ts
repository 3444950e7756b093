import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CHAIR, travel } from '../../standIns/course';

const folder = mkdtempSync(path.join(tmpdir(), 'loneyard-'));
const walk = path.join(folder, 'walk.csv');

function replay(...args) {
  const command = [
    '--import',
    'tsx',
    'dev/replay/main.ts',
    '--yard-m',
    '200',
    '--interval-min',
    '5',
  ];
  return spawnSync(process.execPath, [...command, ...args], { encoding: 'utf8' });
}

beforeAll(() => {
  const rows = Array.from({ length: 100 }, (_, second) => {
    const { lat, lon } = travel(CHAIR, 0, second * 3);
    return `${second * 1000},${lat},${lon},4,3,`;
  });
  writeFileSync(walk, ['t_ms,lat,lon,accuracy_m,speed_mps,altitude_m', ...rows].join('\n'));
});

afterAll(() => rmSync(folder, { recursive: true }));

test('a trace gives one line of JSON with the whole race', () => {
  expect(JSON.parse(replay(walk).stdout)).toEqual({
    trace: 'walk.csv',
    endReason: 'missedCutoff',
    endedAtS: 600,
    yardsCompleted: 1,
    totalDistanceM: 200,
    yards: [
      { status: 'done', distanceM: 200, finishedAtS: 67 },
      { status: 'missed', distanceM: 0, finishedAtS: null },
    ],
    cues: expect.arrayContaining([{ atS: -180, kind: 'threeMinutes', by: 'audio' }]),
  });
});

test('a bell during --down rings by notification', () => {
  const { cues } = JSON.parse(replay('--down', '290-310', walk).stdout);

  expect(cues).toContainEqual({ atS: 300, kind: 'bell', by: 'notification' });
});

test('--quit-at ends the race', () => {
  expect(JSON.parse(replay('--quit-at', '150', walk).stdout)).toMatchObject({
    endReason: 'quit',
    endedAtS: 150,
  });
});

test("--export writes both files under the trace's name", () => {
  const exportFolder = path.join(folder, 'out');

  replay('--export', exportFolder, walk);

  expect(readdirSync(exportFolder)).toEqual(['walk.fit', 'walk.gpx']);
});

test('a missing file gives one line on standard error, and no output', () => {
  expect(replay(walk, 'absent.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^replay: absent\.csv: .*no such file.*\n$/),
  });
});
