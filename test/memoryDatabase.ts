import initSqlJs from 'sql.js';

import type { Connection, SqlValue } from '../src/services/database/Connection';

const sqlite = initSqlJs();

/** Real SQLite in memory, so that the real repository meets its real constraints. */
export async function createMemoryDatabase() {
  const database = new (await sqlite).Database();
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
    statements.push(sql);
    return database.exec(sql, params)[0]?.values ?? [];
  }

  return {
    statements,

    async open(): Promise<Connection> {
      const lifeAtOpen = life;
      return {
        exec: async sql => void (await run(sql, undefined, lifeAtOpen)),
        query: async (sql, params) => run(sql, params, lifeAtOpen),
      };
    },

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
      database.exec('savepoint any_transaction; rollback');
    },
  };
}
