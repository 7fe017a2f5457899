import initSqlJs from 'sql.js';

import type { Connection, SqlValue } from '../src/services/database/repository';

const sqlite = initSqlJs();

/** Real SQLite in memory, so that the real repository meets its real constraints. */
export async function createMemoryDatabase() {
  const { Database } = await sqlite;
  let database = new Database();
  let openCount = 0;
  const statements: string[] = [];
  let intercept = (_sql: string) => {};
  let life = 1;

  function run(
    sql: string,
    params: SqlValue[] | undefined,
    lifeAtOpen: number,
  ) {
    if (life === lifeAtOpen) intercept(sql);
    // A killed app never hears back.
    if (life !== lifeAtOpen) return new Promise<never>(() => {});
    // As on Android, where collecting the first connection closes the second.
    if (openCount > 1) throw new Error('Access to closed resource');
    statements.push(sql);
    return database.exec(sql, params)[0]?.values ?? [];
  }

  return {
    statements,

    async open(): Promise<Connection> {
      const lifeAtOpen = life;
      openCount += 1;
      return {
        exec: async sql => void (await run(sql, undefined, lifeAtOpen)),
        query: async (sql, params) => run(sql, params, lifeAtOpen),
        async destroy() {
          openCount -= 1;
          database = new Database();
        },
      };
    },

    /** Runs SQL behind the app's back. */
    exec: (sql: string) => database.exec(sql),
    readFile: () => Buffer.from(database.export()),
    replaceFile: (bytes: Uint8Array) => void (database = new Database(bytes)),

    count: (table: string) =>
      Number(database.exec(`select count(*) from ${table}`)[0].values[0][0]),

    /** Runs the action once, just before the next statement that matches. */
    before(pattern: RegExp, action: () => void) {
      intercept = sql => {
        if (!pattern.test(sql)) return;
        intercept = () => {};
        action();
      };
    },

    failNext(pattern: RegExp) {
      this.before(pattern, () => {
        throw new Error('database or disk is full');
      });
    },

    /** Drops the open connections, and with them any unfinished transaction. */
    kill() {
      life += 1;
      openCount = 0;
      database.exec('savepoint any_transaction; rollback');
    },
  };
}
