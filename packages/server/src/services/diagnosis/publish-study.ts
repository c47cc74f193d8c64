import { hash } from 'node:crypto';
import { METHOD_VERSION, type MarketStudy } from '@tidebell/analytics/diagnosis';
import type { StockMarket } from '@tidebell/shared';
import type { Context } from '../../context';
import { chunksOf } from '../../lib/collections';
import { isoInstant } from '../../lib/time';
import * as issues from '../../repositories/diagnosis/issue.repository';
import * as models from '../../repositories/diagnosis/model.repository';
import * as stocks from '../../repositories/diagnosis/stock.repository';
import { snapshotService } from '../market/snapshot.service';
import type { TradingCalendar } from '../market/trading-calendar';

export interface Publication {
  version: string;
  date: string;
  diagnosed: number;
}

const STOCKS_PER_INSERT = 100;

/** The digest of the weights tells apart two fits of one day on corrected data. */
function versionOf(market: StockMarket, { date, model }: MarketStudy): string {
  const weights = Object.values(model.horizons).flatMap((horizon) => Object.values(horizon.weights));
  const digest = hash('sha256', weights.map((weight) => weight.toFixed(6)).join());
  return `${market}-${METHOD_VERSION}-${date.replaceAll('-', '')}-${digest.slice(0, 6)}`;
}

/** A score is judged from the first open after users could see it, however old its data was. */
function lastOpenedDate(calendar: TradingCalendar, now: number): string | undefined {
  const day = calendar.latestDay(now);
  return (day && day.open > now ? calendar.dayBefore(day.date) : day)?.date;
}

/** Replaces a market's diagnoses in one step. Without a study, it records that there is no model. */
export const publishStudy = (context: Context, market: StockMarket, study: MarketStudy | null) =>
  context.db.transaction(async (transaction): Promise<Publication | null> => {
    await stocks.clear(transaction, market);
    if (!study) {
      await models.putInUse(transaction, market, null, []);
      return null;
    }
    for (const some of chunksOf(study.stocks, STOCKS_PER_INSERT)) await stocks.insert(transaction, market, some);

    const { now, calendars } = await snapshotService(context).take(transaction);
    const { date, model, days } = study;
    const version = versionOf(market, study);
    await models.insert(transaction, market, { version, date, model }, isoInstant(now));
    await models.putInUse(transaction, market, version, [...days]);

    const scores = study.stocks.flatMap(({ symbol, reading }) => (reading ? [{ symbol, ...reading }] : []));
    const measured = scores.filter(({ thinlyTraded }) => !thinlyTraded).map(({ symbol, score }) => [symbol, score]);
    const issuedOn = lastOpenedDate(calendars[market], now);
    if (issuedOn) {
      await issues.save(transaction, market, version, {
        date: issuedOn,
        scores: JSON.stringify(Object.fromEntries(measured)),
      });
    }
    return { version, date, diagnosed: scores.length };
  });
