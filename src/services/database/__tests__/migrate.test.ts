import { createMemoryDatabase } from '../../../../test/memoryDatabase';
import { migrate } from '../migrate';

const FIRST = "create table words (text); insert into words values ('kept')";

async function migratedOnce() {
  const connection = await (await createMemoryDatabase()).open();
  await migrate(connection, [FIRST]);
  return connection;
}

it('runs only the scripts that are new, and keeps what was stored', async () => {
  const connection = await migratedOnce();

  await migrate(connection, [FIRST, 'alter table words add uses default 1']);

  expect(await connection.query('select * from words', [])).toEqual([
    ['kept', 1],
  ]);
});

it('undoes the whole of a script that fails', async () => {
  const connection = await migratedOnce();

  await expect(
    migrate(connection, [FIRST, 'delete from words; nonsense']),
  ).rejects.toThrow('syntax error');

  expect(await connection.query('select * from words', [])).toEqual([['kept']]);
});
