import { randomUUID } from 'node:crypto';
import { chunksOf } from '@tidebell/server/lib/collections';
import { sealPassword } from '@tidebell/server/lib/passwords';
import * as users from '@tidebell/server/repositories/user.repository';
import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { sessionService } from '@tidebell/server/services/session.service';
import { userService } from '@tidebell/server/services/user.service';
import { startAccountStandIns } from '../../../dev/server/account-stand-ins';
import { apiClient, PASSWORD } from '../callers';
import { hkSymbol, marketRows } from '../made-up-market';
import { bar, hk, marketOf, minutes } from '../market';
import { startTestServer } from '../server';
import { storedMarket } from '../stored-market';

export const TODAY = '2026-11-03';
export const YESTERDAY = '2026-11-02';
export const STOCK = '0001.HK';
export const INDICES = ['HSI.IDX', 'HSCEI.IDX', 'HSTECH.IDX'];

export const PREMIUM = { premiumUntil: '2099-01-01T00:00:00Z' };
export const EDITOR = { role: 'editor' };
export const DELAYED = { realtimeMarkets: [] };
export const ALL_RIGHTS = { ...PREMIUM, ...EDITOR };

/** Of the `securities`, the first `stocks` have a history of `days`. A user's lists hold `items`, and a chart `bars`. */
const SMALL = { securities: 12, stocks: 12, days: 420, items: 2, bars: 100 };

const passwordHash = await sealPassword(PASSWORD);

/** A signed-in account with these rights, without the cost of hashing a password for each. */
export async function createMember(context, url, rights = {}) {
  const profile = { email: `${randomUUID()}@example.com`, displayName: 'Test investor', locale: 'en' };
  const { id } = await users.insert(context.db, { ...profile, passwordHash, createdAt: hk(`${YESTERDAY} 12:00`) });
  const session = await sessionService(context).open(await userService(context).update(id, rights));
  return { ...session, ...apiClient(url, session.accessToken) };
}

async function seedMarket(server, { securities, stocks, days }) {
  const { feedAll, list } = marketOf(server);
  const history = await storedMarket(server, marketRows({ stocks, days, seed: 11, reversal: 0.05 }), YESTERDAY);
  await history.sendDays(() => []);
  await history.sendIndex();

  const all = Array.from({ length: securities }, (_, number) => hkSymbol(number));
  const symbols = all.slice(0, stocks);
  await feedAll(
    'securities',
    all.map((symbol) => ({ symbol, type: 'stock', name: `Company ${symbol}` })),
  );
  await feedAll(
    'bars',
    all.slice(stocks).map((symbol) => bar(symbol, YESTERDAY, 50, 1000, 'day')),
  );
  await feedAll(
    'fundamentals',
    symbols.map((symbol, roe) => ({ symbol, publishedAt: '2026-08-20', roe })),
  );
  await dailyService(server.context).run('HK');
  const morningOf = (symbol) => minutes(symbol, hk(`${TODAY} 09:30`), 60, (minute) => 50 + (minute % 7) / 10);
  await list(...INDICES);
  for (const some of chunksOf([...INDICES, ...symbols], 100)) await feedAll('bars', some.flatMap(morningOf));
  return symbols;
}

/** A server an hour into a Hong Kong trading day, on which every route has something to say. */
export async function startWorld(size = SMALL) {
  const accounts = await startAccountStandIns({ LOG_LEVEL: 'error' });
  const server = await startTestServer({ now: hk(`${TODAY} 10:30:30`), ports: accounts.ports });
  return {
    server,
    accounts,
    size,
    symbols: await seedMarket(server, size),
    member: (rights?) => createMember(server.context, server.url, rights),
    stop: () => server.stop().finally(accounts.stop),
  };
}
