import type { SqlConnection } from '../types/devices';
import type { Format } from '../types/race';
import type { Unit } from '../types/settings';

type FormatRow = Omit<Format, 'unit' | 'isDefault'> & { unit: Unit | null };

export async function saveFormat(sql: SqlConnection, format: Format): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO formats (id, name, yard_distance_m, interval_sec, course_type,
       is_default, unit)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      format.id,
      format.name,
      format.yardDistanceM,
      format.intervalSec,
      format.courseType,
      Number(format.isDefault),
      format.unit ?? null,
    ],
  );
}

export async function loadDefaultFormat(sql: SqlConnection): Promise<Format | null> {
  const [row] = await sql.getAllAsync<FormatRow>(
    `SELECT id, name, yard_distance_m AS yardDistanceM, interval_sec AS intervalSec,
       course_type AS courseType, unit
     FROM formats WHERE is_default`,
    [],
  );
  return row ? { ...row, unit: row.unit ?? undefined, isDefault: true } : null;
}
