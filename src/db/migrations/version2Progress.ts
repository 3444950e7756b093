import type { SqlConnection } from '../../types/devices';

// Both shapes are spelled out here, since the race's own types will move on.

interface Place {
  t: number;
  lat: number;
  lon: number;
  accuracyM?: number | null;
}

interface OldTrack {
  origin: Place;
  /** The last accepted point. */
  tip: Place;
  /** Null at the start, and after a stop. */
  headingDeg: number | null;
  waypoint: Place | null;
  lastSeen: Place;
  meanSpeedMps: number | null;
  progress: { latest: Place; stoppedAt: number };
  splits: { t: number; distanceM: number }[];
}

interface OldProgress {
  createdAt: number;
  odometer: { pointCount: number; start: Place | null; track: OldTrack | null };
  restFix: Place | null;
}

interface LiveRow {
  raceKey: number;
  yardIndex: number;
  state: string;
  progress: string;
}

/** Rewrites what version 1 remembered of the fixes of the race that a launch opens on. */
export async function upgradeProgress(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<LiveRow>(
    `SELECT race_key AS raceKey, yards_completed + 1 AS yardIndex, state, progress
     FROM live_race JOIN races ON races.key = race_key WHERE json_valid(progress)`,
    [],
  );
  if (!row) return;

  const { odometer, restFix, ...unchanged } = JSON.parse(row.progress) as OldProgress;
  const isRunning = row.state === 'running';
  const track = isRunning ? odometer.track : null;
  const chair = restFix && restFix.t >= unchanged.createdAt ? asFix(restFix) : null;
  const progress = {
    ...unchanged,
    fixClock: { aheadMs: 0, steadyAheadMs: 0, suspected: null },
    whereabouts: { last: track ? lastFixOf(track) : chair, areFixesRare: false, doubt: null },
    odometer: {
      nextSequence: odometer.pointCount + (track ? 0 : 1),
      track: track && upgradeTrack(track, odometer.start, await movingSecOf(sql, row)),
    },
  };
  await sql.runAsync('UPDATE live_race SET progress = ?', [JSON.stringify(progress)]);
  if (isRunning && !track) await freeFirstSequence(sql, row);
}

/** Version 1 did not time its stops. A long wait between two accepted points is taken for one. */
async function movingSecOf(sql: SqlConnection, row: LiveRow): Promise<number> {
  const [total] = await sql.getAllAsync<{ seconds: number }>(
    `SELECT total(min(ms, 30000)) / 1000 AS seconds FROM (
       SELECT t - lag(t) OVER (ORDER BY sequence) AS ms FROM track_points
       WHERE race_key = ? AND yard_index = ? AND accepted)`,
    [row.raceKey, row.yardIndex],
  );
  return total?.seconds ?? 0;
}

function upgradeTrack(track: OldTrack, start: Place | null, movingSec: number) {
  const { origin, tip, progress, meanSpeedMps } = track;
  const latest = lastFixOf(track);
  const wobble = { meanM: 0, count: 0, offset: null, smoothed: null };
  const standstill = { ...positionOf(latest), accuracyM: latest.accuracyM, walkedM: 0 };
  return {
    origin: { ...positionOf(origin), accuracyM: origin.accuracyM, steadyMs: origin.t },
    isSettling: false,
    receiver: {
      previous: latest,
      latest,
      legM: 0,
      isLongLeg: false,
      longLegFrom: null,
      wobble,
      meanSpeedMps,
      motion: 'unsure',
    },
    stops: {
      state: latest.t >= progress.stoppedAt ? 'stopped' : 'moving',
      here: positionOf(latest),
      mark: { ...positionOf(progress.latest), steadyMs: progress.latest.t },
      movingSec,
    },
    path: {
      end: asFix(start ?? tip),
      beforeEnd: positionOf(tip),
      corner: null,
      midStep: track.waypoint && asFix(track.waypoint),
      standstill: track.headingDeg === null ? standstill : null,
    },
    pace: {
      splits: track.splits.map(({ t, distanceM }) => ({ steadyMs: t, distanceM })),
      movingMps: null,
    },
  };
}

function lastFixOf({ lastSeen, tip }: OldTrack) {
  return asFix({ ...lastSeen, accuracyM: tip.accuracyM });
}

function asFix(place: Place) {
  return { speedMps: null, altitudeM: null, sequence: null, ...place, steadyMs: place.t };
}

function positionOf({ lat, lon }: Place) {
  return { lat, lon };
}

/** A yard with no start yet needs sequence 0 for the rest's position. */
async function freeFirstSequence(sql: SqlConnection, row: LiveRow): Promise<void> {
  // In two steps, since SQLite checks the key row by row.
  for (const sequence of ['-1 - sequence', '-sequence']) {
    await sql.runAsync(
      `UPDATE track_points SET sequence = ${sequence} WHERE race_key = ? AND yard_index = ?`,
      [row.raceKey, row.yardIndex],
    );
  }
}
