import { randomLcg, randomNormal } from 'd3-random';
import { barsOf } from './made-up-bars';

export const hkSymbol = (stock) => `${String(stock + 1).padStart(4, '0')}.HK`;
export const sectorOf = (stock) => ['Banks', 'Property'][stock % 2];

/**
 * Seeded rows for `barsOf`, one list for each stock: random walks around a common market. `reversal` plants an edge:
 * each day gives back that share of the stock's own move over the five days before.
 */
export function marketRows({ stocks, days, seed, reversal = 0 }) {
  const normal = randomNormal.source(randomLcg(seed))();
  const market = Array.from({ length: days }, () => 0.01 * normal());
  return Array.from({ length: stocks }, () => {
    const moves = [0, 0, 0, 0, 0];
    let close = 50;
    return market.map((common) => {
      const move = 0.015 * normal() - reversal * moves.reduce((sum, each) => sum + each);
      moves.shift();
      moves.push(move);
      const open = close * (1 + 0.003 * normal());
      close = open * (1 + common + move);
      const high = Math.max(open, close) * (1 + 0.005 * Math.abs(normal()));
      const low = Math.min(open, close) * (1 - 0.005 * Math.abs(normal()));
      const prices = [open, high, low, close].map((price) => Math.round(1000 * price) / 1000);
      return [...prices, Math.round(1e6 * Math.exp(0.5 * normal()))];
    });
  });
}

/** The model's input for those rows. */
export const historiesOf = (rows) =>
  rows.map((ofStock, stock) => ({ symbol: hkSymbol(stock), sector: sectorOf(stock), bars: barsOf(ofStock) }));
