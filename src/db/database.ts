import type { SqlConnection } from '../types/devices';
import { createQueue } from '../utils/queue';
import type { Migration } from './migrations/migrations';

export type Job<Result> = (sql: SqlConnection) => Promise<Result>;

/** Runs one job at a time, because overlapping transactions on one connection tear each other. */
export interface Database {
  /** Runs a job outside any transaction. */
  run: <Result>(job: Job<Result>) => Promise<Result>;
  /** Runs a job in a transaction of its own. */
  write: (job: Job<void>) => Promise<void>;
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

  async function connect(): Promise<SqlConnection> {
    connection ??= await open();
    if (!isMigrated) await migrate(connection, migrations);
    isMigrated = true;
    return connection;
  }

  function run<Result>(job: Job<Result>): Promise<Result> {
    return inOrder(() => connect().then(job));
  }

  return { run, write: (job) => run((sql) => inTransaction(sql, job)) };
}

async function migrate(sql: SqlConnection, migrations: Migration[]): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`The database is version ${version}, from a newer Loneyard.`);
  }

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
