import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createQueue } from '../../utils/createQueue';
import type { Connection } from './Connection';
import { migrate } from './migrate';
import generated from './migrations/migrations';

export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface Repository {
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
  /** Runs the change as one transaction. */
  write<T>(change: (db: Db) => Promise<T>): Promise<T>;
}

export async function openRepository(
  connection: Connection,
): Promise<Repository> {
  // Rebuilding a table in a migration must not cascade to its children.
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF');
  await migrate(connection, Object.values(generated.migrations));
  await connection.exec('PRAGMA foreign_keys = ON');

  const db = drizzle(
    async (sql, params) => ({ rows: await connection.query(sql, params) }),
    // Drizzle reads the casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
  // On one connection, a stray statement would join whatever transaction is open.
  const enqueue = createQueue();

  return {
    read: query => enqueue(() => query(db)),
    write: change => enqueue(() => db.transaction(change)),
  };
}
