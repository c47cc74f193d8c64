import { HOLD_DAYS, HORIZONS, type Evaluation } from '@tidebell/analytics/diagnosis';
import { formatPercent, type HorizonRecord, type ModelEdge } from '@tidebell/shared';

const EDGES: Record<ModelEdge, string> = {
  shown: 'an edge',
  none: 'no clear edge',
  untested: 'too short a record to judge',
};

const row = (label: string, ...cells: string[]) =>
  `  ${label.padEnd(8)}${cells.map((cell) => cell.padStart(13)).join('')}`;
const share = (fraction: number) => `${(100 * fraction).toFixed(1)}%`;

const bandLines = ({ bands }: HorizonRecord) => [
  row('Score', 'Cases', 'Beat median', 'Return', 'Excess'),
  ...bands.map((band) =>
    row(
      `${band.scoreFrom}-${band.scoreTo}`,
      band.samples.toLocaleString('en-US'),
      share(band.beatRate),
      formatPercent(100 * band.avgReturn),
      formatPercent(100 * band.avgExcess),
    ),
  ),
];

export const reportLines = ({ overall, years, calibration }: Evaluation): string[] =>
  HORIZONS.flatMap((horizon) => {
    const record = overall[horizon];
    if (!record) return ['', `${HOLD_DAYS[horizon]} days: no outcome has finished yet`];
    const { holdDays, rankCorrelation, tStatistic, days, from, to, edge } = record;
    return [
      '',
      `${holdDays} days: IC ${rankCorrelation.toFixed(4)} (t ${tStatistic?.toFixed(1) ?? 'unknown'}) over ${days} days from ${from} to ${to}: ${EDGES[edge]}`,
      '',
      ...bandLines(record),
      '',
      row('Decile', 'Stated', 'Observed'),
      ...calibration[horizon].map(({ stated, observed }, decile) =>
        row(String(decile + 1), share(stated), share(observed)),
      ),
      '',
      row('Year', 'IC'),
      ...years.map(({ year, record: ofYear }) => row(year, ofYear[horizon]?.rankCorrelation.toFixed(3) ?? 'none')),
    ];
  });

/** The scores file, a day at a time. */
export function* scoreLines({ days, symbols }: Evaluation): Generator<string> {
  yield 'date,symbol,score,short,mid\n';
  for (const { date, stocks, scores, short, mid } of days) {
    yield Array.from(
      stocks,
      (stock, at) => `${date},${symbols[stock]},${scores[at]},${short[at].toFixed(6)},${mid[at].toFixed(6)}\n`,
    ).join('');
  }
}
