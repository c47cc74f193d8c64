import { countBefore } from '@tidebell/analytics/bars';
import {
  BENCHMARKS,
  formatPercent,
  formatPrice,
  inLocale,
  type Bilingual,
  type Locale,
  type Security,
  type StockMarket,
} from '@tidebell/shared';
import { groupBy } from '../../lib/collections';
import type { MarketBars } from '../market/market-bars.service';
import type { TradingCalendar } from '../market/trading-calendar';
import { sectorName } from './sector-names';

const MOST_INDICES = 3;
const MOST_SECTORS = 3;
const MARKET_NAMES: Record<StockMarket, Bilingual> = { HK: ['Hong Kong', '港股'], US: ['US', '美股'] };

interface Move {
  security: Security;
  ts: number;
  close: number;
  percent: number;
  turnover: number;
}

/** The moves of the market's last closed day that began before `before`. */
function lastMoves({ securities, bars }: MarketBars, before: number): Move[] {
  const moves = securities.flatMap((security, index) => {
    const { ts, close, turnover } = bars[index];
    const day = countBefore(bars[index], before) - 1;
    if (day < 1) return [];
    const percent = (close[day] / close[day - 1] - 1) * 100;
    return { security, ts: ts[day], close: close[day], percent, turnover: turnover[day] };
  });
  const newest = moves.reduce((latest, { ts }) => Math.max(latest, ts), -Infinity);
  return moves.filter(({ ts }) => ts === newest);
}

/** Weighted by turnover, so that a leap in a thinly traded stock leads nothing. */
function leadingSectors(moves: Move[]) {
  const pull = ({ percent, turnover }: Move) => percent * turnover;
  const stocks = moves.filter(({ security, turnover }) => security.type === 'stock' && security.sector && turnover > 0);
  return [...groupBy(stocks, ({ security }) => security.sector ?? '')]
    .map(([sector, members]) => {
      const total = (part: (move: Move) => number) => members.reduce((sum, move) => sum + part(move), 0);
      const leader = members.reduce((best, move) => (pull(move) > pull(best) ? move : best));
      return { sector, leader, percent: total(pull) / total(({ turnover }) => turnover) };
    })
    .sort((a, b) => b.percent - a.percent)
    .slice(0, MOST_SECTORS);
}

interface Subject {
  market: StockMarket;
  days: MarketBars;
  calendar: TradingCalendar;
  /** The latest time whose prices the editor may see. */
  cutoff: number;
}

/** A market's index moves and sector leaders on its last trading day before `date`. Empty if it has no bars. */
export function marketReview({ market, days, calendar, cutoff }: Subject, date: string, locale: Locale): string {
  const current = cutoff === Infinity ? null : calendar.latestDay(cutoff);
  const unseenFrom = current && current.end > cutoff ? current.ts : Infinity;
  const moves = lastMoves(days, Math.min(calendar.midnight(date), unseenFrom));
  if (moves.length === 0) return '';
  const nameOf = ({ security: { name, nameZh } }: Move) => inLocale([name, nameZh ?? name], locale);
  const isBenchmark = ({ security }: Move) => Number(security.symbol === BENCHMARKS[market]);

  const indices = moves
    .filter(({ security }) => security.type === 'index')
    .sort((a, b) => isBenchmark(b) - isBenchmark(a))
    .slice(0, MOST_INDICES)
    .map((move): Bilingual => {
      const [close, change] = [formatPrice(move.security.symbol, move.close), formatPercent(move.percent)];
      return [`${nameOf(move)} closed at ${close} (${change}).`, `${nameOf(move)}收報 ${close}（${change}）。`];
    });
  const sectors = leadingSectors(moves).map(({ sector, percent, leader }): Bilingual => {
    const whole = `${inLocale(sectorName(sector), locale)} ${formatPercent(percent)}`;
    const best = `${nameOf(leader)} ${formatPercent(leader.percent)}`;
    return [`• ${whole}, led by ${best}`, `• ${whole}，龍頭為${best}`];
  });
  if (sectors.length > 0) sectors.unshift(['Best sectors, weighted by turnover:', '表現最佳板塊（按成交額加權）：']);

  const heading = `${inLocale(MARKET_NAMES[market], locale)} · ${calendar.dateOf(moves[0].ts)}`;
  return [heading, ...[...indices, ...sectors].map((line) => inLocale(line, locale))].join('\n');
}
