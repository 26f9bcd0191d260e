import {expect, test} from 'vitest';
import {readSettings} from '../src/settings';
import {testServer} from './support/testServer';

test('an empty variable counts as unset', () => {
  expect(readSettings({PORT: '', STORE_API_KEY: ' '})).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
  });
});

test('a bad setting is named, without its value', () => {
  expect(() => readSettings({DATABASE_URL: 'mysql://u:secret@db'})).toThrow(
    /^DATABASE_URL is not valid: expected a postgres:\/\/ address$/,
  );
});

test('/health answers once the database does', async () => {
  const {server} = await testServer();
  expect((await server.inject('/health')).statusCode).toBe(200);
});
