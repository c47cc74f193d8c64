import { HISTORY_DAYS } from './calendar';
import type { Asset } from './instruments';
import { randomFor } from './random';

export interface DayOutline {
  open: number;
  close: number;
  /** How far the price wanders within the day, as a fraction. */
  restlessness: number;
  turnover: number;
}

interface Move {
  change: number;
  gap: number;
  /** Around 1, and several times that on a day of news. */
  activity: number;
}

/** Daily log changes with trends that last weeks, calm and stormy spells, and now and then a gap on news. */
function* moves(key: string, volatility: number, newsChance: number): Generator<Move, never> {
  const random = randomFor('moves', key);
  let [level, trend, storm, afterNews] = [0, 0, 0, 0];
  for (;;) {
    if (random.chance(1 / 30)) trend = random.normal() * 0.16;
    storm = 0.94 * storm + 0.1 * random.normal();
    const news = random.chance(newsChance) ? random.normal() * 3 : 0;
    afterNews = 0.5 * afterNews + Math.abs(news);
    const shock = random.normal();
    const gap = volatility * (news + 0.3 * random.normal());
    // The slight pull toward the start keeps years of history within a believable range.
    const change = gap + volatility * (trend + 0.8 * Math.exp(storm) * shock) - level / 400;
    level += change;
    const activity = Math.exp(storm + 0.2 * random.normal()) * (0.7 + 0.3 * Math.abs(shock) + 0.7 * afterNews);
    yield { change, gap, activity };
  }
}

const MARKET_VOLATILITY = { HK: 0.011, US: 0.008 };
const SECTOR_VOLATILITY = 0.006;
const DAILY_GROWTH = 0.0003;

/** Other draws for a few companies, chosen so that every screening model finds something on the first day. */
const REDRAWN: Record<string, string> = { LMT: 'LMT 1', NEE: 'NEE 22', PLD: 'PLD 16' };

function* outlines({ symbol, home, sector, volatility, turnoverMillions }: Asset): Generator<DayOutline, never> {
  const market = moves(home, MARKET_VOLATILITY[home], 1 / 150);
  const peers = moves(`${home} ${sector}`, sector ? SECTOR_VOLATILITY : 0, 1 / 100);
  const own = moves(REDRAWN[symbol] ?? symbol, volatility / 100, 1 / 45);
  let level = 0;
  for (;;) {
    const parts = [market.next().value, peers.next().value, own.next().value];
    const open = Math.exp(level + parts.reduce((sum, { gap }) => sum + gap, 0));
    level += parts.reduce((sum, { change }) => sum + change, DAILY_GROWTH);
    const { activity } = parts[volatility > 0 ? 2 : 0];
    const restlessness = 0.8 * Math.hypot(MARKET_VOLATILITY[home], volatility / 100) * Math.sqrt(activity);
    yield { open, close: Math.exp(level), restlessness, turnover: turnoverMillions * 1e6 * activity };
  }
}

/** An asset's outline for any day number. The history is the same whatever the date on which a simulation starts. */
export function dailyPath(asset: Asset): (day: number) => DayOutline {
  const source = outlines(asset);
  const known: DayOutline[] = [];
  const unscaled = (day: number) => {
    while (known.length <= day + HISTORY_DAYS) known.push(source.next().value);
    return known[day + HISTORY_DAYS];
  };
  const scale = asset.price / unscaled(-1).close;

  return (day) => {
    const outline = unscaled(day);
    return { ...outline, open: outline.open * scale, close: outline.close * scale };
  };
}
