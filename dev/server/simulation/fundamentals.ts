import type { Fundamentals } from '@tidebell/shared';
import { HISTORY_DAYS } from './calendar';
import type { SimulatedMarket } from './market';
import { randomFor } from './random';

const QUARTER = 62;
const rounded = (value: number) => Number(value.toPrecision(4));

/** Made-up quarterly results for each company, published up to `now`. */
export function simulateFundamentals({ calendar, instruments }: SimulatedMarket, now: number): Fundamentals[] {
  return instruments.flatMap(({ security: { symbol, sector }, asset, barsOn }) => {
    if (!sector) return [];
    const random = randomFor('fundamentals', symbol);
    const shares = (asset.turnoverMillions * 1e6 * random.uniform(250, 450)) / asset.price;
    const usual = {
      pe: 4 + asset.volatility * random.uniform(6, 14),
      roe: random.uniform(5, 26),
      margin: random.uniform(5, 32),
      debt: random.uniform(0.1, 1.6),
      payout: random.uniform(0, 0.7),
    };
    const near = (value: number) => value * Math.exp(0.12 * random.normal());

    const reports: Fundamentals[] = [];
    let growth = 8;
    for (
      let day = Math.floor(random.uniform(0, QUARTER)) - HISTORY_DAYS;
      day < calendar.dayAt(asset.home, now);
      day += QUARTER
    ) {
      const close = barsOn(day, 'day').at(0)?.close;
      if (!close) continue;
      growth = 2 + 0.75 * growth + 6 * random.normal();
      const [pe, roe, netMargin] = [usual.pe, usual.roe, usual.margin].map(near);
      const figures = {
        pe,
        roe,
        netMargin,
        pb: (pe * roe) / 100,
        ps: (pe * netMargin) / 100,
        eps: close / pe,
        revenueGrowth: growth,
        earningsGrowth: 1.3 * growth + 8 * random.normal(),
        debtToEquity: near(usual.debt),
        dividendYield: (100 * usual.payout) / pe,
        marketCap: close * shares,
        ebitda: (1.5 * close * shares) / pe,
      };
      reports.push({
        symbol,
        publishedAt: calendar.dateOf(asset.home, day),
        ...Object.fromEntries(Object.entries(figures).map(([field, value]) => [field, rounded(value)])),
      });
    }
    return reports;
  });
}
