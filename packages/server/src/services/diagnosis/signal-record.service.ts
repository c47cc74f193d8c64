import { backtest } from '@tidebell/analytics/backtest';
import { sliceBars, type Bars } from '@tidebell/analytics/bars';
import { prepareIndicator } from '@tidebell/analytics/indicators';
import { findPatterns, PATTERNS } from '@tidebell/analytics/patterns';
import type { SignalRecordQuery } from '@tidebell/shared';
import { defineService } from '../../context';
import { invalidField } from '../../lib/errors';
import { indicatorService } from '../indicators/indicator.service';
import { checkRule } from '../indicators/rule-errors';
import { candleService } from '../market/candle.service';
import { securityService } from '../market/security.service';
import { requirePremium, type Viewer } from '../viewer';
import { smallPrint } from './summary';

/** One kind of chart marker, found by the code that draws it. */
interface Marker {
  direction: string;
  warmUp: number;
  find(bars: Bars, benchmark?: Bars): { index: number }[];
}

function patternMarker(id: string): Marker {
  const pattern = PATTERNS.find((each) => each.id === id);
  if (!pattern) throw invalidField('patternId', `No pattern has the id ${id}`);
  return {
    direction: pattern.direction,
    warmUp: 0,
    find: (bars) => findPatterns(bars).filter((hit) => hit.pattern === pattern),
  };
}

function indicatorMarker(viewer: Viewer, { indicatorId = '', params, kind }: SignalRecordQuery): Marker {
  const indicator = checkRule(viewer.locale, () => prepareIndicator(indicatorId, params));
  if (indicator.premium) requirePremium(viewer);
  const signal = indicator.signals.find((each) => !kind || each.kind === kind);
  if (!signal) throw invalidField('kind', `${indicator.id} gives no ${kind ?? 'such'} signal`);
  return {
    direction: signal.direction,
    warmUp: indicator.warmUp,
    find: (bars, benchmark) =>
      indicator.findSignals({ bars, benchmark }).filter(({ rule }) => rule.kind === signal.kind),
  };
}

export const signalRecordService = defineService((context) => ({
  async of(viewer: Viewer, query: SignalRecordQuery) {
    const { symbol, interval, holdBars, patternId } = query;
    const marker = patternId ? patternMarker(patternId) : indicatorMarker(viewer, query);
    const { market, status } = await securityService(context).get(symbol);
    const [history, index] = await Promise.all([
      candleService(context).history(viewer, symbol, interval),
      indicatorService(context).benchmarkBars(viewer, query),
    ]);

    const bars = sliceBars(history.bars, 0, history.closed);
    const signals = marker.find(bars, index).map((hit) => hit.index);
    const firstBar = Math.min(marker.warmUp, signals.at(0) ?? Infinity);
    return {
      ...backtest([{ symbol, bars, signals, firstBar, delisted: status === 'delisted' }], {
        market,
        holdBars,
        side: marker.direction === 'down' ? 'sell' : 'buy',
        index,
      }),
      ...smallPrint(context, viewer.locale),
    };
  },
}));
