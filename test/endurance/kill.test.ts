import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadLiveRace } from '../../src/db/liveRace';
import { loadRoutePoints } from '../../src/db/trackPoints';
import { loadYards } from '../../src/db/yards';
import { metresBetween } from '../../src/race/distance/geodesic';
import { FIRST_BELL_AT } from '../builders/records';
import { openNodeSqlite } from '../fakes/nodeSqlite';

const KILLS = 8;
const WRITER = require.resolve('./raceUntilKilled.ts');

/** Resolves to the time of the last fix that the writer reported as saved. */
async function killWriterAfter(fixCount, file, startAt) {
  const writer = spawn(process.execPath, ['--import', 'tsx', WRITER, file, String(startAt)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => {
    output += chunk;
    if (output.split('\n').length > fixCount) writer.kill('SIGKILL');
  });
  await once(writer, 'close');
  // This SQLite build locks with a folder, which a killed process leaves behind.
  rmSync(`${file}.lock`, { recursive: true, force: true });
  return Number(output.trim().split('\n').at(-1));
}

async function inspect(file) {
  const sql = openNodeSqlite(file);
  const [{ integrity_check: integrity }] = await sql.getAllAsync('PRAGMA integrity_check', []);
  const [{ journal_mode: journal }] = await sql.getAllAsync('PRAGMA journal_mode', []);
  const live = await loadLiveRace(sql);
  let alongPointsM = 0;
  for (const yard of await loadYards(sql, live.race.id)) {
    const route = await loadRoutePoints(sql, yard);
    const metres = route.slice(1).reduce((sum, to, i) => sum + metresBetween(route[i], to), 0);
    alongPointsM += Math.min(metres, live.race.formatSnapshot.yardDistanceM);
  }
  await sql.closeAsync();
  return { integrity, journal, live, alongPointsM };
}

describe('after each kill -9 of a process that is writing a race', () => {
  const findings = [];
  let folder;

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'loneyard-'));
    const file = path.join(folder, 'race.db');
    let lastSavedAt = FIRST_BELL_AT - 10_000;
    for (let kill = 0; kill < KILLS; kill++) {
      lastSavedAt = await killWriterAfter(100 + kill * 37, file, lastSavedAt + 2000);
      findings.push({ lastSavedAt, ...(await inspect(file)) });
    }
  });

  afterAll(() => rmSync(folder, { recursive: true }));

  test('the database opens intact, from its write-ahead log', () => {
    expect(findings).toMatchObject(Array(KILLS).fill({ integrity: 'ok', journal: 'wal' }));
  });

  test('the total agrees with the points', () => {
    const expected = findings.map(({ alongPointsM }) => expect.closeTo(alongPointsM, 6));

    expect(findings.map(({ live }) => live.race.totalDistanceM)).toEqual(expected);
  });

  test('no fix that was reported as saved is lost', () => {
    expect(findings.filter(({ live, lastSavedAt }) => live.lastUsableFixAt < lastSavedAt)).toEqual(
      [],
    );
  });

  test('the same race goes on', () => {
    const race = { id: findings[0].live.race.id, endedAt: null };

    expect(findings).toMatchObject(Array(KILLS).fill({ live: { race } }));
  });
});
