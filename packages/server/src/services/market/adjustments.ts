import type { Sql } from '../../ports/database.port';
import type { ActionRow } from '../../repositories/market/action.repository';
import { listLastCloses } from '../../repositories/market/bar-read.repository';
import type { Rescaling } from './hand-off';
import type { MarketSnapshot } from './snapshot.service';

/** Prices whose basis is not after `from`, the start of the ex-date, are multiplied by `factor`. */
export type Adjustment = Rescaling & { from: number };

/** An ex-date on which the market is closed moves to the next trading day. */
export function timeAction<Action extends ActionRow>(market: MarketSnapshot, action: Action) {
  const calendar = market.calendarOf(action.symbol);
  const day = calendar.dayOn(action.exDate) ?? calendar.dayAfter(action.exDate);
  return { ...action, from: day?.from ?? Infinity, openAt: day?.open ?? Infinity };
}

/** A symbol's splits and dividends that have taken effect and can bear on prices from `since` on, newest first. */
export function effectiveActions(market: MarketSnapshot, symbol: string, since: number, most = Infinity) {
  const actions = market.actions.get(symbol) ?? [];
  const found = [];
  for (let index = actions.length - 1; index >= 0 && found.length < most; index--) {
    const { kind, ...action } = timeAction(market, actions[index]);
    if (action.from < since) break;
    if (kind !== 'delisting' && action.openAt <= market.now) found.push({ ...action, kind });
  }
  return found;
}

export function factorAt(adjustments: readonly Adjustment[], basis: number): number {
  let product = 1;
  for (const { from, factor } of adjustments) if (basis <= from) product *= factor;
  return product;
}

/** For each symbol, the adjustments of prices whose basis is `since` or later, newest first. */
export async function loadAdjustments(sql: Sql, market: MarketSnapshot, wanted: { symbol: string; since: number }[]) {
  const actionLists = wanted.map(({ symbol, since }) => effectiveActions(market, symbol, since));
  const dividends = actionLists.flat().filter(({ kind }) => kind === 'dividend');
  const closes = dividends.length > 0 ? await listLastCloses(sql, dividends) : [];
  const closeBefore = new Map(dividends.map((dividend, index) => [dividend, closes[index]]));

  function dividendFactor(dividend: (typeof dividends)[number], later: Adjustment[]): number {
    const stored = closeBefore.get(dividend);
    if (!stored?.close) return 1;
    // An imported close may already allow for this dividend and for later actions. The amount relates to the raw one.
    const included = later.filter(({ from }) => stored.basis > from);
    const close = stored.close / factorAt(included, -Infinity) + (stored.basis > dividend.from ? dividend.size : 0);
    return dividend.size < close ? 1 - dividend.size / close : 1;
  }

  return actionLists.map((actions) => {
    const adjustments: Adjustment[] = [];
    for (const action of actions) {
      const factor = action.kind === 'split' ? 1 / action.size : dividendFactor(action, adjustments);
      adjustments.push({ ...action, factor });
    }
    return adjustments;
  });
}
