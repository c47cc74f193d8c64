import { sessionCloseService } from '@tidebell/server/services/market/session-close.service';
import { groupBy } from '@tidebell/server/lib/collections';
import { marketOf, MINUTE } from '../market';
import { candlesFrom, dateOf, dayPeriod } from './checker/candles';
import { withPreviousCloses } from './checker/events';
import { newInvestor } from './investor';
import { pickWith } from './random-alerts';

const ALERTS_PER_INVESTOR = 100;

/** What the checker needs of each of `{ symbol, days, minutes }`: days from before the replay, and its minutes. */
export function prepareStocks(stocks) {
  const feedEnd = Math.max(...stocks.map(({ minutes }) => minutes.at(-1).ts)) + MINUTE;
  return stocks.map(({ symbol, days, minutes }) => ({
    symbol,
    minutes: withPreviousCloses(days, minutes),
    candles: candlesFrom(days, minutes, feedEnd),
  }));
}

/** Each day's feed records, a list for each minute. */
function tapeOf(stocks) {
  const rows = stocks.flatMap(({ symbol, minutes }) => minutes.map((minute) => ({ ...minute, symbol })));
  const byMinute = [
    ...groupBy(
      rows.sort((a, b) => a.ts - b.ts),
      ({ ts }) => ts,
    ).values(),
  ];
  return [...groupBy(byMinute, ([{ ts }]) => dateOf(ts)).values()];
}

const asRecord = ({ symbol, ts, open, high, low, close, volume }) => {
  return { symbol, interval: '1m', ts: new Date(ts).toISOString(), open, high, low, close, volume };
};

/**
 * Plays the stocks' minutes through the feed, in batches of random size at any of the servers, and arms the drafts at
 * random moments of the first half. Gives each draft with its `armedAt` and its `events`.
 */
export async function replayWithAlerts(servers, stocks, drafts, random) {
  const pick = pickWith(random);
  const [{ clock, context }] = servers;
  const tape = tapeOf(stocks);
  const starts = tape.flat().map(([{ ts }]) => ts);
  const waiting = drafts
    .map((draft) => ({ draft, due: pick(starts.slice(0, starts.length / 2)) }))
    .sort((a, b) => b.due - a.due);
  const [investors, armed] = [[], new Map()];

  async function armDue(minuteStart) {
    while (waiting.at(-1)?.due <= minuteStart) {
      if (armed.size % ALERTS_PER_INVESTOR === 0) investors.push(await newInvestor(servers[0], { premium: true }));
      const { draft } = waiting.pop();
      armed.set(draft, { ...draft, id: (await investors.at(-1).arm(draft)).id, armedAt: clock.now() });
    }
  }

  for (const day of tape) {
    const { end } = dayPeriod(dateOf(day[0][0].ts));
    while (day.length > 0) {
      const batch = day.splice(0, pick([1, 1, 2, 7, 40, 90])).flat();
      clock.set(batch[0].ts + pick([0, MINUTE / 2]));
      await armDue(batch[0].ts);
      await marketOf(pick(servers)).play(batch.map(asRecord));
    }
    clock.set(end + 5 * MINUTE);
    await sessionCloseService(context).closeDue();
  }

  const events = groupBy((await Promise.all(investors.map((each) => each.events()))).flat(), ({ alertId }) => alertId);
  return drafts.map((draft) => ({ ...armed.get(draft), events: events.get(armed.get(draft).id) ?? [] }));
}
