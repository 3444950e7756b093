import type { SqlConnection } from '../types/devices';
import type { Settings } from '../types/settings';
import type { Row } from './rows';

export async function saveSettings(sql: SqlConnection, settings: Settings): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO settings (only_row, unit, voice, haptics, volume, analytics, install_id)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      settings.unit,
      Number(settings.voice),
      Number(settings.haptics),
      settings.volume,
      Number(settings.analytics),
      settings.installId,
    ],
  );
}

export async function loadSettings(sql: SqlConnection): Promise<Settings | null> {
  const [row] = await sql.getAllAsync<Row<Settings>>(
    'SELECT unit, voice, haptics, volume, analytics, install_id AS installId FROM settings',
    [],
  );
  if (!row) return null;
  return {
    ...row,
    voice: row.voice === 1,
    haptics: row.haptics === 1,
    analytics: row.analytics === 1,
  };
}
