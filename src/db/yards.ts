import type { SqlConnection } from '../types/devices';
import type { Yard } from '../types/race';
import { RACE_KEY, type Row } from './rows';

const SELECT_YARDS = `
  SELECT races.id AS raceId, yard_index AS "index", start_at AS startAt, cutoff_at AS cutoffAt,
    finished_at AS finishedAt, distance_m AS distanceM,
    turnaround_prompted AS turnaroundPrompted, status
  FROM yards JOIN races ON races.key = race_key
  WHERE races.id = ?`;

export async function saveYard(sql: SqlConnection, yard: Yard): Promise<void> {
  await sql.runAsync(
    `INSERT INTO yards (race_key, yard_index, start_at, cutoff_at, finished_at, distance_m,
       turnaround_prompted, status)
     VALUES (${RACE_KEY}, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT DO UPDATE SET finished_at = ?5, distance_m = ?6, turnaround_prompted = ?7,
       status = ?8`,
    [
      yard.raceId,
      yard.index,
      yard.startAt,
      yard.cutoffAt,
      yard.finishedAt,
      yard.distanceM,
      Number(yard.turnaroundPrompted),
      yard.status,
    ],
  );
}

export async function loadYards(sql: SqlConnection, raceId: string): Promise<Yard[]> {
  const rows = await sql.getAllAsync<Row<Yard>>(`${SELECT_YARDS} ORDER BY yard_index`, [raceId]);
  return rows.map(toYard);
}

export async function loadLatestYard(sql: SqlConnection, raceId: string): Promise<Yard | null> {
  const [row] = await sql.getAllAsync<Row<Yard>>(
    `${SELECT_YARDS} ORDER BY yard_index DESC LIMIT 1`,
    [raceId],
  );
  return row ? toYard(row) : null;
}

function toYard(row: Row<Yard>): Yard {
  return { ...row, turnaroundPrompted: row.turnaroundPrompted === 1 };
}
