import type { Connection } from './repository';

export class NewerDatabaseError extends Error {}

/** Runs the scripts that the database has not had yet, each whole or not at all. */
export async function migrate(
  connection: Connection,
  scripts: string[],
  expectsData = false,
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const doneCount = Number(rows[0]?.[0]);
  if (doneCount > scripts.length) {
    throw new NewerDatabaseError(`The database has version ${doneCount}.`);
  }
  if (doneCount === 0 && expectsData) throw new Error('The database is empty.');

  // Rebuilding a table must not cascade to its children.
  await connection.exec('PRAGMA foreign_keys = OFF');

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
