import { openDatabaseAsync } from 'expo-sqlite';

import { openPhoneDatabase } from '../openPhoneDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('finalises a statement that fails, which would otherwise hold its lock', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
    finalizeAsync: jest.fn(),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ prepareAsync: async () => statement } as never);
  const connection = await openPhoneDatabase('test.db');

  await expect(connection.query('select 1', [])).rejects.toThrow(
    'disk is full',
  );

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
