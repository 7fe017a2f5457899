import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createQueue } from '../../utils/async';
import { migrate } from './migrate';
import generated from './migrations/migrations';

export type SqlValue = string | number | null;
export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** One open SQLite connection. */
export interface Connection {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, each as a list of values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Closes the connection and deletes the database's file. */
  destroy(): Promise<void>;
}

export interface Repository {
  /** Migrates the database. It rejects, having changed nothing, if data is expected and there is none. */
  prepare(options: { expectsData: boolean }): Promise<void>;
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
  /** Runs the change as one transaction. */
  write<T>(change: (db: Db) => Promise<T>): Promise<T>;
  /** Clears the text of deleted rows out of the database's files. */
  purge(): Promise<void>;
  destroy(): Promise<void>;
}

/**
 * Create it once for the JS runtime, which outlives the app's root component.
 * On Android a second connection shares the first one's native handle, and
 * loses it when the first is collected.
 */
export function createRepository(open: () => Promise<Connection>): Repository {
  // On one connection, a stray statement would join whatever transaction is open.
  const enqueue = createQueue();
  let connection: Connection | undefined;

  async function connect(): Promise<Connection> {
    connection ??= await open();
    return connection;
  }

  const exec = async (sql: string): Promise<void> =>
    (await connect()).exec(sql);
  const db = drizzle(
    async (sql, params) => ({
      rows: await (await connect()).query(sql, params),
    }),
    // Drizzle reads the casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    prepare: ({ expectsData }) =>
      enqueue(async () => {
        await migrate(
          await connect(),
          Object.values(generated.migrations),
          expectsData,
        );
        await exec(
          'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
        );
      }),
    read: query => enqueue(() => query(db)),
    write: change => enqueue(() => db.transaction(change)),
    // secure_delete reaches neither the write-ahead log nor text that was freed before it was on.
    purge: () => enqueue(() => exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    destroy: () =>
      enqueue(async () => {
        const closing = await connect();
        connection = undefined;
        await closing.destroy();
      }),
  };
}
