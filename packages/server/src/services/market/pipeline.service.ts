import type { Market } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import type { Transaction } from '../../ports/database.port';
import type { Venue } from '../../ports/market.port';
import * as barStore from '../../repositories/market/bar-write.repository';
import * as feedState from '../../repositories/market/feed-state.repository';
import { alertSweepService } from '../alerts/sweep.service';
import { applyDueActions } from './apply-actions';
import { reviseSeries, rollUp } from './roll-up';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { firesAt, sweepBatchOf } from './sweep-batch';
import { barsArrived } from './topics';
import { MARKET_OF, venueOf } from './venues';

const keyOf = ({ symbol, ts }: { symbol: string; ts: number }) => `${symbol} ${ts}`;

/** Gives the bars that were new or different. Of repeats within the batch, the last counts. */
async function store(transaction: Transaction, bars: barStore.BarRow[]) {
  const stored = [];
  for (const [level, ofLevel] of groupBy(bars, (bar) => bar.level)) {
    const distinct = new Map(ofLevel.map((bar) => [keyOf(bar), bar]));
    for (const written of await barStore.upsert(transaction, level, [...distinct.values()])) {
      const bar = distinct.get(keyOf(written));
      if (bar) stored.push(Object.assign(bar, { rewrote: written.rewrote }));
    }
  }
  return stored;
}

function dueAt(snapshot: MarketSnapshot, venue: Venue, passed: number) {
  const periods = snapshot.openPeriods
    .filter((open) => open.venue === venue)
    .map((open) => ({ open, period: snapshot.calendars[venue].periodOf(open.interval, open.ts) }))
    .filter(({ period }) => !period || period.end <= passed);
  const securities = periods.length > 0 ? [...snapshot.securities.values()] : [];
  return {
    entries: periods.map(({ open }) => open),
    periods: periods.flatMap(({ open, period }) => (period ? { ...open, ...period } : [])),
    symbols: securities.filter((security) => venueOf(security) === venue).map(({ symbol }) => symbol),
  };
}

/** One bar's way: a single transaction stores it, closes the periods that it completes and sweeps the alerts. */
export const pipelineService = defineService((context) => {
  const { db, bus } = context;
  const turns = new Map<Market, Promise<unknown>>();

  async function run(transaction: Transaction, venue: Venue, bars: barStore.BarRow[], closeThrough: number) {
    const market = MARKET_OF[venue];
    await feedState.lockMarket(transaction, market);
    const snapshot = await snapshotService(context).take(transaction);
    const calendar = snapshot.calendars[venue];
    const onTime = firesAt(calendar, snapshot.now);

    const given = await store(transaction, bars);
    // A minute can come in several batches, so the feed has passed only the start of its newest bar.
    const passed = bars.reduce(
      (latest, { ts }) => Math.max(latest, ts),
      Math.max(closeThrough, snapshot.progress[venue].passed),
    );
    const reached = bars.reduce((latest, { end }) => Math.max(latest, end), 0);
    const due = dueAt(snapshot, venue, passed);
    const { changes, stillOpen } = await rollUp(transaction, { calendar, given, passed, due });

    await feedState.removeOpenPeriods(transaction, due.entries);
    await feedState.addOpenPeriods(
      transaction,
      stillOpen.map((period) => ({ ...period, venue, live: onTime(period) })),
    );
    await feedState.advance(transaction, [
      { venue, kind: 'passed', through: passed },
      { venue, kind: 'bars', through: reached },
    ]);
    await reviseSeries(transaction, venue, changes);
    await applyDueActions(context, transaction, snapshot, market);

    const outcome = { venue, calendar, now: snapshot.now, given, changes, due: due.periods };
    const batch = await sweepBatchOf(context, transaction, outcome);
    if (batch.minutes.length + batch.closed.length > 0) await alertSweepService(context).sweep(transaction, batch);

    transaction.afterCommit(() => {
      if (given.length > 0) bus.publish(barsArrived, [...new Set(given.map(({ symbol }) => symbol))]);
    });
  }

  /** Batches queue here as well as at the database's lock, so that those waiting hold no connection. */
  function inTurn(venue: Venue, bars: barStore.BarRow[], closeThrough: number): Promise<void> {
    const work = () => db.transaction((transaction) => run(transaction, venue, bars, closeThrough));
    const turn = (turns.get(MARKET_OF[venue]) ?? Promise.resolve()).then(work, work);
    turns.set(MARKET_OF[venue], turn);
    return turn;
  }

  return {
    take: (venue: Venue, bars: barStore.BarRow[]) => inTurn(venue, bars, 0),
    /** Closes every period that ends by `time`, and applies the actions that are due. */
    closeThrough: (venue: Venue, time: number) => inTurn(venue, [], time),
  };
});
