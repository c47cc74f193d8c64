import type { Fundamentals } from '@tidebell/shared';
import type { Bars } from '../bars';
import { compileFormula } from '../formula';
import type { Series } from '../series';
import { COMMON_TERMS, FACTORS, type Factor } from './factors';

/** The feed's net inflows by day, oldest first. NaN stands for a figure that it did not send. */
export type FlowColumns = Record<'ts' | 'net' | 'main', Float64Array>;

export interface StockHistory {
  symbol: string;
  sector: string | null;
  /** Closed, adjusted daily bars. */
  bars: Bars;
  fundamentals?: readonly Fundamentals[];
  flows?: FlowColumns;
}

const FLOW_WINDOW = 20;

const linesFor = (flow: Factor['flow']) =>
  FACTORS.map((factor, place) => (factor.flow === flow ? `F${place}:${factor.formula};` : '')).join('');

const onBars = compileFormula(`${COMMON_TERMS} ${linesFor(undefined)} ESTIMATE:CLV*AMO; USUAL:MEDIAN(AMO,20);`);
const onNetFlow = compileFormula(linesFor('net'));
const onMainFlow = compileFormula(linesFor('main'));

/** Every factor on every bar, each from that bar and earlier ones alone. */
export function factorSeries({ bars, fundamentals, flows }: StockHistory, averageStock: Bars) {
  const lines = onBars.compute({ bars, benchmark: averageStock, fundamentals });

  const net = lines.estimate;
  const main = new Float64Array(bars.length).fill(NaN);
  let recentlyMeasured = 0;
  for (let bar = 0, day = 0; flows && bar < bars.length; bar++) {
    while (flows.ts[day] < bars.ts[bar]) day++;
    if (flows.ts[day] !== bars.ts[bar]) continue;
    net[bar] = flows.net[day];
    main[bar] = flows.main[day];
    if (bar >= bars.length - FLOW_WINDOW) recentlyMeasured++;
  }
  Object.assign(
    lines,
    onNetFlow.compute({ bars: { ...bars, volume: net } }),
    onMainFlow.compute({ bars: { ...bars, volume: main } }),
  );

  return {
    factors: FACTORS.map((_, place): Series => lines[`f${place}`]),
    medianTurnover: lines.usual,
    flowEstimated: recentlyMeasured < FLOW_WINDOW,
  };
}
