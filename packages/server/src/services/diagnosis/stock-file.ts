import { hasTraded } from '@tidebell/analytics/backtest';
import { countBefore, sliceBars, type Bars } from '@tidebell/analytics/bars';
import { YEAR_BARS, type Reading, type ScoreHistory } from '@tidebell/analytics/diagnosis';
import type { DiagnosisNoteCode, Security } from '@tidebell/shared';
import type { Context } from '../../context';
import type { ModelRow } from '../../repositories/diagnosis/model.repository';
import * as stocks from '../../repositories/diagnosis/stock.repository';
import { candleService } from '../market/candle.service';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import type { Viewer } from '../viewer';

export type Scoring = ModelRow & { reading: Reading; history: ScoreHistory; peers: string[] };

/** Everything that one stock's diagnosis is made from. */
export interface StockFile {
  snapshot: MarketSnapshot;
  security: Security;
  /** Closed days, up to that of the score if there is one, so that the whole diagnosis speaks of one moment. */
  bars: Bars;
  scoring?: Scoring;
  /** Why there is no score, or why it is not the latest. */
  caveat?: DiagnosisNoteCode;
}

function whyUnscored(security: Security, bars: Bars, study: stocks.StudyRow | undefined): DiagnosisNoteCode {
  if (security.type !== 'stock') return 'notAStock';
  if (security.status !== 'listed') return 'notTrading';
  if (bars.ts.filter((_, bar) => hasTraded(bars, bar)).length <= YEAR_BARS) return 'shortHistory';
  if (study && !study.fitted) return 'smallMarket';
  return study?.scores && !study.reading ? 'notTrading' : 'modelPending';
}

export async function loadStockFile(context: Context, viewer: Viewer, symbol: string): Promise<StockFile> {
  const snapshot = await snapshotService(context).take();
  const security = snapshot.security(symbol);
  const [bars, study] = await Promise.all([
    candleService(context).closedDays(viewer, symbol, snapshot),
    stocks.find(context.db, security.market, symbol),
  ]);

  if (security.status === 'listed' && study?.fitted && study.reading && study.scores) {
    const { fitted, reading, days, scores, peers } = study;
    const scoredTs = snapshot.calendarOf(symbol).midnight(fitted.date);
    const scoredBar = countBefore(bars, scoredTs);
    // A viewer on delayed prices gets no score of a day whose close they cannot see yet.
    if (bars.ts[scoredBar] === scoredTs) {
      return {
        snapshot,
        security,
        bars: sliceBars(bars, 0, scoredBar + 1),
        scoring: { ...fitted, reading, history: { days, scores }, peers: peers ?? [] },
        caveat: scoredBar + 1 < bars.length ? 'newerPrices' : undefined,
      };
    }
  }
  return { snapshot, security, bars, caveat: whyUnscored(security, bars, study) };
}
