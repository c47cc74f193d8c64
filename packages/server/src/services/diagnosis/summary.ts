import { leanOf, perHorizon, stanceOf, tradePlan, trendsAt } from '@tidebell/analytics/diagnosis';
import { cleanPrice, DISCLAIMER, inLocale, type DiagnosisSummary, type Locale } from '@tidebell/shared';
import type { Context } from '../../context';
import { isoInstant } from '../../lib/time';
import type { StockFile } from './stock-file';
import { notesFor } from './wording/notes';
import { strategyText } from './wording/strategy';

const EDGE_NOTES = { shown: undefined, none: 'noEdge', untested: 'untested' } as const;

export const smallPrint = ({ feed }: Context, locale: Locale) => ({
  source: feed.source,
  disclaimer: inLocale(DISCLAIMER, locale),
});

function closeTimeOf({ snapshot, security, bars }: StockFile): number {
  const ts = bars.ts.at(-1);
  if (ts === undefined) return snapshot.now;
  return snapshot.calendarOf(security.symbol).closeTime('day', ts);
}

/** The free diagnosis. Of the model's view of the stock, only the two three-way leans may shape it. */
export function summaryOf(context: Context, file: StockFile, locale: Locale): DiagnosisSummary {
  const { security, bars, scoring, caveat } = file;
  const { symbol, market, status } = security;
  const trends = trendsAt(bars);
  const lean = scoring
    ? perHorizon((horizon) => leanOf(scoring.reading.chance[horizon], scoring.model.outOfSample[horizon]?.edge))
    : null;
  const strategy = trends.shortTrend && status === 'listed' ? tradePlan(symbol, bars, stanceOf(trends, lean)) : null;
  const findings = { symbol, ...trends, lean, strategy };
  const modelEdge = scoring?.model.outOfSample.short?.edge ?? 'untested';

  return {
    ...findings,
    market,
    asOf: isoInstant(closeTimeOf(file)),
    close: bars.length > 0 ? cleanPrice(bars.close[bars.length - 1]) : null,
    modelEdge,
    strategyText: strategyText(findings, locale),
    notes: notesFor(
      [caveat, scoring && EDGE_NOTES[modelEdge], scoring?.reading.thinlyTraded && 'thinlyTraded'],
      locale,
    ),
    ...smallPrint(context, locale),
  };
}
