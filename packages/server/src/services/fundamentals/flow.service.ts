import { feedFlowSchema, type CapitalFlow, type FeedResult } from '@tidebell/shared';
import { defineService } from '../../context';
import * as flows from '../../repositories/fundamentals/flow.repository';
import { screenRecords } from '../market/records';
import { snapshotService } from '../market/snapshot.service';
import { refusalOf } from './dated-record';

/** Capital flows as the feed measured them, oldest first. */
export const flowService = defineService((context) => ({
  async store(records: readonly unknown[]): Promise<FeedResult> {
    const market = await snapshotService(context).take();
    const { rows, result } = screenRecords<CapitalFlow>(
      feedFlowSchema,
      records,
      (flow) => refusalOf(market, flow.symbol, flow.date) ?? flow,
    );
    if (rows.length > 0) await flows.upsert(context.db, rows);
    return result;
  },

  history: (symbol: string): Promise<CapitalFlow[]> => flows.listBySymbol(context.db, symbol),
}));
