import { connect } from '@tidebell/server/db/pool';
import { MIGRATIONS_FOLDER } from '@tidebell/server/paths';
import { runner } from 'node-pg-migrate';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, startTestServer } from '../support/server';

const FIRST_RELEASE_MIGRATIONS = 10;
const FIRST_RELEASE_DATA = `
  INSERT INTO users (display_name, locale, created_at) VALUES ('Early investor', 'en', now());
  INSERT INTO identities SELECT 'apple', '001234.abcdef', id FROM users;
  INSERT INTO securities (symbol, market, name, currency, lot_size, type) VALUES ('0700.HK', 'HK', 'Tencent', 'HKD', 100, 'stock');
  INSERT INTO bars (level, symbol, ts, ends_at, open, high, low, close, volume)
    VALUES ('1m', '0700.HK', 1793586600000, 1793586660000, 600, 602, 599, 601, 1000);
  INSERT INTO alerts (user_id, symbol, market, repeat, armed_at, created_at, rule)
    SELECT id, '0700.HK', 'HK', 'once', 1793586600000, now(), '{"kind": "priceAbove", "threshold": 650}' FROM users`;

test('data stored by 1.0.0 is whole after the later migrations', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const dbClient = await connect(database.url);
  onTestFinished(() => dbClient.end());
  const tables = ['users', 'identities', 'securities', 'bars', 'alerts'];
  const stored = async () =>
    (await dbClient.query(`SELECT ${tables.map((name) => `(SELECT json_agg(${name}) FROM ${name}) AS ${name}`)}`)).rows;

  const options = { dbClient, dir: MIGRATIONS_FOLDER, migrationsTable: 'migrations', log() {} };
  await runner({ ...options, direction: 'up', count: FIRST_RELEASE_MIGRATIONS });
  await dbClient.query(FIRST_RELEASE_DATA);
  const before = await stored();

  const server = await startTestServer({ database });
  onTestFinished(server.stop);
  expect((await dbClient.query('SELECT FROM migrations')).rowCount).toBeGreaterThan(FIRST_RELEASE_MIGRATIONS);
  expect(await stored()).toMatchObject(before);
  expect(await server.guest.data('get', '/candles?symbol=700&interval=1m')).toMatchObject([{ close: 601 }]);
});
