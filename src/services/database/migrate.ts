import type { Connection } from './Connection';

/** Runs the scripts that the database has not had yet, each whole or not at all. */
export async function migrate(
  connection: Connection,
  scripts: string[],
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const doneCount = Number(rows[0]?.[0]);

  for (const [index, script] of scripts.entries()) {
    if (index < doneCount) continue;
    await connection.exec('BEGIN');
    try {
      await connection.exec(script);
      await connection.exec(`PRAGMA user_version = ${index + 1}; COMMIT`);
    } catch (error) {
      await connection.exec('ROLLBACK');
      throw error;
    }
  }
}
