import { saveRace } from '../../src/db/races';
import { RACE_KEY } from '../../src/db/rows';
import { saveYard } from '../../src/db/yards';
import { metresBetween } from '../../src/race/distance/geodesic';
import { CLASSIC, type FormatValues } from '../../src/race/formatDraft';
import { bellAt } from '../../src/race/schedule';
import type { SqlConnection } from '../../src/types/devices';
import type { EpochMs, Position, RoutePoint, Run, Yard } from '../../src/types/race';
import { CHAIR, travel } from './course';

export interface SampleRun {
  id: string;
  firstBellAt: EpochMs;
  utcOffsetMs?: number;
  yardsCompleted: number;
  format?: FormatValues;
  pointsPerYard?: number;
}

/** How much of the last yard is covered before its cutoff. */
const LAST_YARD_SHARE = 0.6;

/** A winding trail of about the given length that ends where it starts. */
export function sampleTrail(lengthM: number, pointCount: number): Position[] {
  const trailOf = (radiusM: number) =>
    Array.from({ length: pointCount }, (_, i) => {
      const angle = (2 * Math.PI * i) / (pointCount - 1);
      const bends =
        0.3 * Math.sin(2 * angle) + 0.15 * Math.cos(5 * angle) + 0.04 * Math.sin(13 * angle);
      return travel(CHAIR, (angle * 180) / Math.PI, radiusM * (1 + bends));
    });
  const probe = trailOf(100);
  const probeM = probe.reduce((sum, to, i) => sum + metresBetween(probe[i - 1] ?? to, to), 0);
  return trailOf((100 * lengthM) / probeM);
}

/** A made-up run: its yards done, then one missed. */
export function sampleRecords(sample: SampleRun) {
  const { id, firstBellAt, yardsCompleted, format = CLASSIC, pointsPerYard = 200 } = sample;
  const formatSnapshot = { ...format, id: 'sample', isDefault: false };
  const run: Run = {
    id,
    formatSnapshot,
    firstBellAt,
    utcOffsetMs: sample.utcOffsetMs ?? 0,
    state: 'finished',
    endedAt: bellAt({ firstBellAt, formatSnapshot }, yardsCompleted + 2),
    endReason: 'missedCutoff',
    yardsCompleted,
    totalDistanceM: (yardsCompleted + LAST_YARD_SHARE) * format.yardDistanceM,
    healthSavedAt: null,
  };
  const trail = sampleTrail(format.yardDistanceM, pointsPerYard);
  const yards = Array.from({ length: yardsCompleted + 1 }, (_, i) => sampleYard(run, i + 1));
  return { run, yards: yards.map((yard) => ({ yard, points: samplePoints(yard, trail) })) };
}

export async function saveSampleRun(sql: SqlConnection, sample: SampleRun): Promise<void> {
  const { run, yards } = sampleRecords(sample);
  await saveRace(sql, run);
  for (const { yard, points } of yards) {
    await saveYard(sql, yard);
    await savePoints(sql, yard, points);
  }
}

/** The runner slows as the race goes on. */
function sampleYard(run: Run, index: number): Yard {
  const { yardDistanceM, intervalSec } = run.formatSnapshot;
  const isDone = index <= run.yardsCompleted;
  const shareOfInterval = 0.76 + (0.18 * index) / (run.yardsCompleted + 1) + 0.02 * Math.sin(index);
  const startAt = bellAt(run, index);
  return {
    raceId: run.id,
    index,
    startAt,
    cutoffAt: bellAt(run, index + 1),
    finishedAt: isDone ? startAt + Math.round(shareOfInterval * intervalSec) * 1000 : null,
    distanceM: isDone ? yardDistanceM : LAST_YARD_SHARE * yardDistanceM,
    turnaroundPrompted: false,
    status: isDone ? 'done' : 'missed',
  };
}

function samplePoints(yard: Yard, trail: Position[]): RoutePoint[] {
  const covered = yard.finishedAt ? trail : trail.slice(0, trail.length * LAST_YARD_SHARE);
  const stepMs = ((yard.finishedAt ?? yard.cutoffAt - 1000) - yard.startAt) / (covered.length - 1);
  return covered.map(({ lat, lon }, i) => ({
    t: yard.startAt + Math.round(i * stepMs),
    lat,
    lon,
    altitudeM: 12.5,
  }));
}

/** In one statement: a browser would take minutes to insert a long race point by point. */
async function savePoints(sql: SqlConnection, yard: Yard, points: RoutePoint[]): Promise<void> {
  const rows = points.map(({ t, lat, lon, altitudeM }) => [t, lat, lon, altitudeM]);
  await sql.runAsync(
    `INSERT INTO track_points (race_key, yard_index, sequence, t, lat, lon, accuracy_m, speed_mps,
       altitude_m, accepted)
     SELECT ${RACE_KEY}, ?, key, value ->> 0, value ->> 1, value ->> 2, 4.5, 2.3, value ->> 3, 1
     FROM json_each(?)`,
    [yard.raceId, yard.index, JSON.stringify(rows)],
  );
}
