import type { Bar } from '@tidebell/analytics/bars';
import type { DayOutline } from './daily-path';
import type { Instrument } from './instruments';
import { randomFor, type Random } from './random';

/** A random walk of unit variance that is bent to end where it began. */
function bridge(random: Random, steps: number): number[] {
  let position = 0;
  const walk = Array.from({ length: steps }, () => (position += random.normal() / Math.sqrt(steps)));
  return walk.map((value, step) => value - (position * (step + 1)) / steps);
}

/** One day's bars, one for each of `starts`, that lead from the outline's open to its close. */
export function barsOfDay(
  { asset, security, priceAt }: Instrument,
  day: number,
  outline: DayOutline,
  starts: number[],
): Bar[] {
  const steps = starts.length;
  const pricedInPoints = /\.(IDX|FUT)$/.test(security.symbol);
  const random = randomFor('intraday', asset.symbol, day);
  const own = bridge(random, steps);
  const market = steps > 1 ? bridge(randomFor('intraday', asset.home, day), steps) : own;
  const ownShare = Math.min(0.85, asset.volatility);
  const marketShare = Math.sqrt(1 - ownShare ** 2);
  const stepSize = outline.restlessness / Math.sqrt(steps);
  const wick = () => 1 + 0.45 * stepSize * Math.abs(random.normal());

  let open = outline.open;
  return starts.map((ts, step) => {
    const elapsed = (step + 1) / steps;
    const wander = outline.restlessness * (marketShare * market[step] + ownShare * own[step]);
    const close = outline.open * (outline.close / outline.open) ** elapsed * Math.exp(wander);
    // A bear contract is highest when its asset is lowest.
    const extremes = [Math.max(open, close) * wick(), Math.min(open, close) / wick()].map(priceAt);

    // Trading is busiest near the open and the close, and when the price moves.
    const hour = 0.7 + 3.6 * (elapsed - 0.5) ** 2;
    const stir = (0.55 + (0.45 * Math.abs(Math.log(close / open))) / stepSize) * Math.exp(0.4 * random.normal());
    const turnover = steps > 1 ? (outline.turnover * hour * stir) / steps : outline.turnover;
    const volume = Math.ceil(turnover / priceAt(close) / security.lotSize) * security.lotSize;

    const bar = {
      ts,
      open: priceAt(open),
      high: Math.max(...extremes),
      low: Math.min(...extremes),
      close: priceAt(close),
      volume,
      turnover: pricedInPoints ? null : Math.round(volume * priceAt(close)),
    };
    open = close;
    return bar;
  });
}
