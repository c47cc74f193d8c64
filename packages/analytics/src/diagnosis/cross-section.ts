import { FACTORS, FIRST_FUNDAMENTAL } from './factors';
import { outcomeOf, Standing, type Panel } from './panel';
import { rankKeys, rankValues } from './ranks';
import { termScales } from './terms';

/** The market on one day. Every typed array has a row for each entry of `stocks`. */
export interface CrossSection {
  day: number;
  /** Places in the panel: first the `liquid` stocks, which set the scale, then the thinly traded. */
  stocks: number[];
  liquid: number;
  /** Each factor's ranks, from −0.5 to 0.5. A missing value is 0, and so pulls neither way. */
  ranks: Float64Array[];
  /** For each factor, 1 where the rank stands for a real value. */
  known: Uint8Array[];
  hasFundamentals: Uint8Array;
  /** The state of the market, as a multiplier for each term of the model. */
  scales: number[];
}

function rowsBySector({ stocks }: Panel, places: readonly number[]): number[][] {
  const sectors = new Map<string, number[]>();
  places.forEach((place, row) => {
    const { sector } = stocks[place];
    if (sector !== null && !sectors.get(sector)?.push(row)) sectors.set(sector, [row]);
  });
  return [...sectors.values()];
}

/** Replaces ranks in the market with ranks in the sector, wherever the sector has enough companies with the figure. */
function rankInSectors(keys: Uint16Array, sectors: readonly number[][], ranks: Float64Array): void {
  for (const rows of sectors) {
    const sectorKeys = new Uint16Array(rows.length);
    for (let member = 0; member < rows.length; member++) sectorKeys[member] = keys[rows[member]];
    const within = rankKeys(sectorKeys, rows.length);
    for (let member = 0; member < rows.length; member++) {
      if (!Number.isNaN(within[member])) ranks[rows[member]] = within[member];
    }
  }
}

export function crossSection(panel: Panel, day: number): CrossSection {
  const stocks: number[] = [];
  const thin: number[] = [];
  panel.stocks.forEach(({ standing }, place) => {
    if (standing[day] !== Standing.absent) (standing[day] === Standing.liquid ? stocks : thin).push(place);
  });
  const liquid = stocks.length;
  const size = stocks.push(...thin);
  const width = FACTORS.length;

  const allKeys = new Uint16Array(width * size);
  for (let row = 0; row < size; row++) {
    const { keys } = panel.stocks[stocks[row]];
    for (let factor = 0; factor < width; factor++) allKeys[factor * size + row] = keys[day * width + factor];
  }

  const allRanks = new Float64Array(width * size);
  const allKnown = new Uint8Array(width * size);
  const section: CrossSection = {
    day,
    stocks,
    liquid,
    ranks: [],
    known: [],
    hasFundamentals: new Uint8Array(size),
    scales: termScales(panel.state, day),
  };
  let sectors;
  for (let factor = 0; factor < width; factor++) {
    const [from, to] = [factor * size, (factor + 1) * size];
    const keys = allKeys.subarray(from, to);
    const known = allKnown.subarray(from, to);
    const ranks = rankKeys(keys, liquid, allRanks.subarray(from, to));
    const isFundamental = factor >= FIRST_FUNDAMENTAL;
    if (isFundamental && keys.some(Boolean)) rankInSectors(keys, (sectors ??= rowsBySector(panel, stocks)), ranks);

    for (let row = 0; row < size; row++) {
      if (Number.isNaN(ranks[row])) ranks[row] = 0;
      else known[row] = 1;
      if (isFundamental) section.hasFundamentals[row] |= known[row];
    }
    section.ranks.push(ranks);
    section.known.push(known);
  }
  return section;
}

/** The rank of each liquid stock's return over the days that followed, or NaN if it has none. */
export const outcomeRanksOf = (panel: Panel, { stocks, liquid, day }: CrossSection, holdDays: number): Float64Array =>
  rankValues(stocks.slice(0, liquid).map((place) => outcomeOf(panel.stocks[place], day, holdDays)));

/** Each stock's weighted sum of ranks. */
export function weigh({ ranks, stocks }: CrossSection, weights: readonly number[]): Float64Array {
  const sums = new Float64Array(stocks.length);
  weights.forEach((weight, factor) => {
    const column = ranks[factor];
    if (weight !== 0) for (let row = 0; row < sums.length; row++) sums[row] += weight * column[row];
  });
  return sums;
}

export function dot(one: Float64Array, other: Float64Array, rows: number): number {
  let sum = 0;
  for (let row = 0; row < rows; row++) sum += one[row] * other[row];
  return sum;
}

/** The standard deviation, among the liquid stocks, of a weighted sum of ranks, whose mean is zero. */
export const spreadOf = ({ liquid }: CrossSection, sums: Float64Array): number =>
  Math.sqrt(dot(sums, sums, liquid) / liquid) || 1;
