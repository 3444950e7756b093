import type { SqlConnection } from '../types/devices';
import { createQueue } from '../utils/queue';
import type { Migration } from './migrations/migrations';

export type Job<Result> = (sql: SqlConnection) => Promise<Result>;

/** Runs one job at a time, because overlapping transactions on one connection tear each other. */
export interface Database {
  /** Runs a job outside any transaction. Each is at most one yard's worth of work. */
  run: <Result>(job: Job<Result>) => Promise<Result>;
  /** Runs a job in a transaction of its own. It waits behind one `run` at most. */
  write: (job: Job<void>) => Promise<void>;
  /** For work on the files themselves. The next job opens whatever is there then. */
  whileClosed: (work: () => Promise<void>) => Promise<void>;
}

export class NewerDatabaseError extends Error {}

// In WAL mode, NORMAL survives any crash of the app and spares a disk flush for every fix.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** The first job opens and migrates the database. If that fails, the next job tries again. */
export function createDatabase(
  open: () => Promise<SqlConnection>,
  migrations: Migration[],
): Database {
  let connection: SqlConnection | null = null;
  let isMigrated = false;
  const inOrder = createQueue();
  const oneRunAtATime = createQueue();

  async function connect(): Promise<SqlConnection> {
    connection ??= await open();
    if (!isMigrated) await migrate(connection, migrations);
    isMigrated = true;
    return connection;
  }

  function enqueue<Result>(job: Job<Result>): Promise<Result> {
    return inOrder(() => connect().then(job));
  }

  async function close(): Promise<void> {
    const closing = connection;
    connection = null;
    isMigrated = false;
    await closing?.closeAsync();
  }

  return {
    run: (job) => oneRunAtATime(() => enqueue(job)),
    write: (job) => enqueue((sql) => inTransaction(sql, job)),
    whileClosed: (work) => inOrder(() => close().then(work)),
  };
}

async function migrate(sql: SqlConnection, migrations: Migration[]): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`The database is version ${version}, from a newer Loneyard.`);
  }

  // This gives a deleted run's space back to the phone. Only an empty file takes it.
  if (version === 0) await sql.execAsync('PRAGMA auto_vacuum = FULL');
  await sql.execAsync(PRAGMAS);
  for (const migration of migrations.slice(version)) {
    version += 1;
    await inTransaction(sql, async () => {
      await migration(sql);
      await sql.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}

async function inTransaction(sql: SqlConnection, job: Job<void>): Promise<void> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    await job(sql);
    await sql.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back by itself.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
