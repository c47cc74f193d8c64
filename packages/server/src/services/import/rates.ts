import type { FundamentalField } from '@tidebell/shared';
import { median } from 'simple-statistics';
import { SetupError } from '../../lib/errors';
import { quoted } from './notes';
import type { ImportOptions } from './options';

type RateUnit = NonNullable<ImportOptions['rates']>;

interface Rate {
  storedAs: RateUnit;
  /** A column's typical size is under the first if it holds fractions, and over the second if it holds percent. */
  doubtfulSizes: [number, number];
}

/** The figures that some vendors write as 0.0175 and others as 1.75. */
const RATES: Partial<Record<FundamentalField, Rate>> = {
  dividendYield: { storedAs: 'percent', doubtfulSizes: [0.15, 0.3] },
  roe: { storedAs: 'percent', doubtfulSizes: [0.6, 2] },
  netMargin: { storedAs: 'percent', doubtfulSizes: [0.6, 1] },
  revenueGrowth: { storedAs: 'percent', doubtfulSizes: [0.6, 2] },
  earningsGrowth: { storedAs: 'percent', doubtfulSizes: [0.6, 2] },
  debtToEquity: { storedAs: 'fraction', doubtfulSizes: [5, 15] },
};

interface RateColumn {
  heading: string;
  values: number[];
  hasPercentSigns: boolean;
}

function unitOf(
  { storedAs, doubtfulSizes: [least, most] }: Rate,
  column: RateColumn,
  given?: RateUnit,
): RateUnit | undefined {
  if (column.hasPercentSigns || /[%％]|percent|pct/i.test(column.heading)) return 'percent';
  const sizes = column.values.filter(Boolean).map(Math.abs);
  if (sizes.length === 0) return undefined;
  // A file with its rates in percent usually still has debt to equity as a multiple.
  if (given && storedAs === 'percent') return given;
  const typical = median(sizes);
  if (typical < least) return 'fraction';
  if (typical > most) return 'percent';
  if (given) return given;
  throw new SetupError(
    `${quoted(column.heading)} has values such as ${sizes[0]}, which could be a fraction or a percentage: ` +
      'give --rates fraction or --rates percent',
  );
}

/** How to bring a column to the unit in which it is stored, unless it is in that unit already. */
export function rateConversion(field: FundamentalField, column: RateColumn, given?: RateUnit) {
  const rate = RATES[field];
  const unit = rate && unitOf(rate, column, given);
  if (!unit || unit === rate.storedAs) return undefined;
  const factor = unit === 'fraction' ? 100 : 0.01;
  const reading = unit === 'fraction' ? 'a fraction, so 0.02 is 2%' : 'percent, so 150 is 1.5 times';
  return {
    convert: (value: number) => Number((value * factor).toPrecision(12)),
    remark: `${quoted(column.heading)} was read as ${reading}`,
  };
}
