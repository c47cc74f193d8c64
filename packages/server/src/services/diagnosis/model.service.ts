import type { FlowColumns, StockHistory } from '@tidebell/analytics/diagnosis';
import type { CapitalFlow, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import * as issues from '../../repositories/diagnosis/issue.repository';
import { flowService } from '../fundamentals/flow.service';
import { fundamentalService } from '../fundamentals/fundamental.service';
import { marketBarsService } from '../market/market-bars.service';
import { securitiesOf } from '../market/security.service';
import { snapshotService } from '../market/snapshot.service';
import type { TradingCalendar } from '../market/trading-calendar';
import { runInModelProcess } from './model-process';
import type { ModelTask, Progress } from './model-tasks';

export interface ModelOptions {
  /** The last trade date that the model may see. */
  date?: string;
  onProgress?: (progress: Progress) => void;
}

/** The report card covers about two years of issued scores. */
const ISSUES_REPORTED = 500;

const flowColumns = (flows: CapitalFlow[], calendar: TradingCalendar): FlowColumns => ({
  ts: new Float64Array(flows.map(({ date }) => calendar.midnight(date))),
  net: new Float64Array(flows.map(({ netInflow }) => netInflow)),
  main: new Float64Array(flows.map(({ mainNetInflow }) => mainNetInflow ?? NaN)),
});

/** Runs the model over a market's stored history. */
export const modelService = defineService((context) => {
  const stopping = new AbortController();
  context.onStop(() => stopping.abort());

  async function* historiesOf(market: StockMarket, { date, onProgress }: ModelOptions): AsyncGenerator<StockHistory> {
    const snapshot = await snapshotService(context).take();
    const calendar = snapshot.calendars[market];
    const stocks = securitiesOf(snapshot, market).filter(({ type }) => type === 'stock');
    const range = {
      symbols: new Set(stocks.map(({ symbol }) => symbol)),
      before: date ? calendar.midnight(date) + 1 : undefined,
    };
    let loaded = 0;

    for await (const { security, bars } of marketBarsService(context).stream(market, range)) {
      const { symbol, sector } = security;
      const [fundamentals, flows] = await Promise.all([
        fundamentalService(context).history(symbol),
        flowService(context).history(symbol),
      ]);
      yield { symbol, sector, bars, fundamentals, flows: flowColumns(flows, calendar) };
      onProgress?.({ step: 'loading', share: ++loaded / stocks.length });
    }
    // Stocks without bars were not counted.
    onProgress?.({ step: 'loading', share: 1 });
  }

  const run = <Task extends ModelTask>(market: StockMarket, task: Task, options: ModelOptions) =>
    runInModelProcess(historiesOf(market, options), task, stopping.signal, options.onProgress);

  return {
    study: async (market: StockMarket, options: ModelOptions) =>
      run(market, { kind: 'study', issues: await issues.listLatest(context.db, market, ISSUES_REPORTED) }, options),

    /** The walk-forward record from the date `from` on. It stores nothing. */
    evaluate: (market: StockMarket, { from, ...options }: ModelOptions & { from?: string } = {}) =>
      run(market, { kind: 'evaluate', from }, options),
  };
});
