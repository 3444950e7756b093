import type { QueuedEvent, UsageEvent } from '../types/analytics';
import type { SqlConnection } from '../types/devices';

const MOST_QUEUED_EVENTS = 200;

/** A full queue drops its oldest event. */
export async function queueEvent(
  sql: SqlConnection,
  { installId, at, event }: Omit<QueuedEvent, 'id'>,
): Promise<void> {
  await sql.runAsync('INSERT INTO analytics_events (install_id, at, event) VALUES (?, ?, ?)', [
    installId,
    at,
    JSON.stringify(event),
  ]);
  await sql.runAsync('DELETE FROM analytics_events WHERE id <= last_insert_rowid() - ?', [
    MOST_QUEUED_EVENTS,
  ]);
}

export async function loadQueuedEvents(sql: SqlConnection): Promise<QueuedEvent[]> {
  const rows = await sql.getAllAsync<Omit<QueuedEvent, 'event'> & { event: string }>(
    'SELECT id, install_id AS installId, at, event FROM analytics_events ORDER BY id',
    [],
  );
  return rows.map((row) => ({ ...row, event: JSON.parse(row.event) as UsageEvent }));
}

export async function deleteEventsUpTo(sql: SqlConnection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM analytics_events WHERE id <= ?', [id]);
}

export async function deleteAllEvents(sql: SqlConnection): Promise<void> {
  await sql.execAsync('DELETE FROM analytics_events');
}
