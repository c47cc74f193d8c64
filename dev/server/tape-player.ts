import { setTimeout as sleep } from 'node:timers/promises';
import type { Bar } from '@tidebell/analytics/bars';
import { isoInstant, MINUTE } from '@tidebell/server/lib/time';
import type { FeedIntake } from '@tidebell/server/ports/market.port';
import type { FeedBar, FeedQuote, FeedResult } from '@tidebell/shared';

/** One symbol's minute bars, a trading day at a time, starting with the day that holds or follows an instant. */
export interface Tape {
  symbol: string;
  daysFrom(instant: number): Iterator<Bar[], void>;
}

/** The day so far, partway through `forming`. Ticks visit only that bar's own prices, so the bar bears them out. */
function quoteDuring(symbol: string, closed: Bar[], forming: Bar, now: number): FeedQuote {
  const { open, high, low, close } = forming;
  const [first, second] = close >= open ? [low, high] : [high, low];
  const route = [open, first, open, first, open, close, open, close, second, close, second, close];
  const elapsed = (now - forming.ts) / MINUTE;
  const ticks = route.slice(0, Math.floor(elapsed * route.length) + 1);
  const last = ticks[ticks.length - 1];
  const volume = Math.round(forming.volume * elapsed);
  const day = { high: Math.max(...ticks), low: Math.min(...ticks), volume, turnover: volume * last };
  for (const bar of closed) {
    day.high = Math.max(day.high, bar.high);
    day.low = Math.min(day.low, bar.low);
    day.volume += bar.volume;
    day.turnover += bar.turnover ?? 0;
  }
  const turnover = forming.turnover == null ? null : day.turnover;
  return { ...day, turnover, symbol, ts: isoInstant(now), last, open: (closed[0] ?? forming).open };
}

function cursorOn({ symbol, daysFrom }: Tape, from: number) {
  const days = daysFrom(from);
  let day: Bar[] = [];
  let position = 0;

  function upcoming(): Bar | undefined {
    if (position === day.length) [day, position] = [days.next().value ?? [], 0];
    return day.at(position);
  }

  return {
    upcoming,
    takeClosed(now: number): FeedBar[] {
      const bars = [];
      for (let bar = upcoming(); bar && bar.ts + MINUTE <= now; bar = upcoming()) {
        if (bar.ts >= from) bars.push({ ...bar, symbol, ts: isoInstant(bar.ts) });
        position++;
      }
      return bars;
    },
    quote(now: number): FeedQuote[] {
      const forming = upcoming();
      return forming && forming.ts <= now ? [quoteDuring(symbol, day.slice(0, position), forming, now)] : [];
    },
  };
}

function warnOfRefusals({ rejected }: FeedResult): void {
  if (rejected.length > 0) console.warn(`The server refused ${rejected.length} records: ${rejected[0].reason}`);
}

interface Playback {
  tapes: Tape[];
  /** Where a symbol with no stored minutes begins. */
  from: number;
  pauseMs: number;
  /** Gives the time up to which to play. `nextBar` is the start of the earliest bar still to come. */
  advance(nextBar: number): number;
}

/** Plays tapes into the intake as a live feed would, each from its last stored bar. Gives the function that stops it. */
export async function playTapes(intake: FeedIntake, { tapes, from, pauseMs, advance }: Playback) {
  async function resume() {
    const latest = await intake.latestBars('1m');
    return tapes.map((tape) => cursorOn(tape, (latest.get(tape.symbol)?.ts ?? from - MINUTE) + MINUTE));
  }
  let cursors: Awaited<ReturnType<typeof resume>> | undefined;
  let playing = true;

  async function step() {
    cursors ??= await resume();
    const now = advance(Math.min(...cursors.map((cursor) => cursor.upcoming()?.ts ?? Infinity)));
    const bars = cursors.flatMap((cursor) => cursor.takeClosed(now));
    if (bars.length > 0) warnOfRefusals(await intake.bars(bars));
    const quotes = cursors.flatMap((cursor) => cursor.quote(now));
    if (quotes.length > 0) warnOfRefusals(await intake.quotes(quotes));
  }

  const finished = (async () => {
    while (playing) {
      await step().catch((error: unknown) => {
        console.warn('The feed will resume from its last stored bars:', error);
        cursors = undefined;
      });
      await sleep(pauseMs);
    }
  })();

  return () => {
    playing = false;
    return finished;
  };
}
