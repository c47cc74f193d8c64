import { impliedSecurity } from '@tidebell/shared';
import { groupBy } from '../../lib/collections';
import type { Sql } from '../../ports/database.port';
import { bump } from '../../repositories/market/revision.repository';
import * as securityStore from '../../repositories/market/security.repository';
import { BEST_KNOWN } from './best-known';

type Given = Pick<securityStore.SecurityRow, 'symbol'> & Partial<securityStore.SecurityRow>;

const givenFields = (changes: securityStore.SecurityChange[]) =>
  Object.fromEntries(changes.flatMap(Object.entries).filter(([, value]) => value != null)) as Given;

/** Until a security is given a name, it goes by its usual one, or else by its symbol. */
const asNew = (given: Given): securityStore.SecurityRow => ({
  name: BEST_KNOWN.get(given.symbol)?.[0] ?? given.nameZh ?? given.symbol,
  nameZh: BEST_KNOWN.get(given.symbol)?.[1] ?? null,
  lotSize: 1,
  sector: null,
  status: 'listed',
  cbbc: null,
  ...impliedSecurity(given.symbol),
  ...given,
});

/** Adds securities or sets the fields that are given, and lists the symbols that this delisted. */
export async function saveSecurities(sql: Sql, changes: securityStore.SecurityChange[]): Promise<string[]> {
  const merged = [...groupBy(changes, ({ symbol }) => symbol).values()].map(givenFields);
  const added = await securityStore.insertMissing(sql, merged.map(asNew));
  const updated = await securityStore.update(sql, merged);
  if (added.length + updated.length > 0) await bump(sql, 'securities');
  return updated.filter(({ status }) => status === 'delisted').map(({ symbol }) => symbol);
}
