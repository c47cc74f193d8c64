import type { Bar } from '@tidebell/analytics/bars';
import type { Context } from '@tidebell/server/context';
import { MINUTE } from '@tidebell/server/lib/time';
import { historyService } from '@tidebell/server/services/market/history.service';
import { intakeService } from '@tidebell/server/services/market/intake.service';
import { HISTORY_DAYS } from './calendar';
import type { Detail, SimulatedMarket } from './market';

/** Older days are kept in less detail, which still fills a chart of each period and keeps seeding short. */
function detailAt(daysAgo: number): Detail {
  if (daysAgo <= 2) return '1m';
  if (daysAgo <= 8) return '15m';
  return daysAgo <= 30 ? '60m' : 'day';
}

const WRITERS = 3;

/** Stores every bar between each symbol's last stored one and now: years the first time, later the time it was down. */
export async function fillHistory(context: Context, { calendar, instruments }: SimulatedMarket): Promise<void> {
  const intake = intakeService(context);
  await intake.securities(instruments.map(({ security }) => security));
  const [lastMinutes, lastDays] = await Promise.all([intake.latestBars('1m'), intake.latestBars('day')]);
  const now = context.clock.now();

  async function fill({ security: { symbol }, asset, barsOn }: SimulatedMarket['instruments'][number]) {
    const last = lastMinutes.get(symbol) ?? lastDays.get(symbol);
    const lastDay = last ? calendar.dayAt(asset.home, last.ts) : -HISTORY_DAYS - 1;
    const today = calendar.dayAt(asset.home, now);

    const missing: Record<Detail, Bar[]> = { day: [], '60m': [], '15m': [], '1m': [] };
    if (lastDay >= 0) missing['1m'].push(...barsOn(lastDay, '1m'));
    for (let day = lastDay + 1; day <= today; day++) {
      const detail = detailAt(today - day);
      missing[detail].push(...barsOn(day, detail));
    }
    // The last closed minute is left to the feed, so that it counts as alive from the start.
    missing['1m'] = missing['1m'].filter(({ ts }) => ts > (last?.ts ?? 0) && ts + 2 * MINUTE <= now);

    await context.db.transaction(async (transaction) => {
      for (const [interval, bars] of Object.entries(missing) as [Detail, Bar[]][]) {
        if (bars.length === 0) continue;
        const { rejected } = await historyService(context).write(transaction, { symbol, interval, bars });
        if (rejected.length > 0)
          throw new Error(`Simulated ${interval} bars of ${symbol} were refused: ${rejected[0].reason}`);
      }
    });
  }

  const waiting = instruments.values();
  await Promise.all(
    Array.from({ length: WRITERS }, async () => {
      for (const instrument of waiting) await fill(instrument);
    }),
  );
}
