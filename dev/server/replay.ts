import { existsSync } from 'node:fs';
import path from 'node:path';
import { exchangeCalendar } from '@tidebell/server/adapters/exchange-calendar';
import { SetupError } from '@tidebell/server/lib/errors';
import { groupBy } from '@tidebell/server/lib/collections';
import { MINUTE } from '@tidebell/server/lib/time';
import { importService } from '@tidebell/server/services/import/import.service';
import { intakeService } from '@tidebell/server/services/market/intake.service';
import { snapshotService } from '@tidebell/server/services/market/snapshot.service';
import type { DevMarket } from './dev-market';
import { listInstruments } from './simulation/instruments';
import { playTapes, type Tape } from './tape-player';

interface ReplayOptions {
  folder: string;
  stamp: 'start' | 'end';
  /** Market seconds per real second. */
  speed: number;
}

const PAUSE_MS = 500;

/** Plays `folder/1m` as a live market on top of the history in `folder/day`, skipping lunch, nights and weekends. */
export function replayedMarket({ folder, stamp, speed }: ReplayOptions): DevMarket {
  let position = Date.now();
  let tapes: Tape[] = [];

  function advance(nextBar: number): number {
    if (nextBar === Infinity) position += PAUSE_MS * speed;
    else position = Math.max(position + PAUSE_MS * speed, nextBar);
    return position;
  }

  return {
    ports: {
      clock: { now: () => position },
      calendar: exchangeCalendar,
      feed: {
        source: 'Replayed data',
        start: (intake) => playTapes(intake, { tapes, from: position, pauseMs: PAUSE_MS, advance }),
      },
    },

    async seed(context) {
      const [importer, intake] = [importService(context), intakeService(context)];
      const minutes = await importer.readCandles(path.join(folder, '1m'), { interval: '1m', stamp });
      const played = [...(await intake.latestBars('1m')).values()].map(({ ts }) => ts + MINUTE);
      position = played.length > 0 ? Math.max(...played) : Math.min(...minutes.map(({ bars }) => bars[0].ts));

      if (played.length === 0 && existsSync(path.join(folder, 'day'))) {
        const outcomes = await importer.candles(path.join(folder, 'day'), { interval: 'day' });
        const failed = outcomes.find((outcome) => 'failure' in outcome);
        if (failed) throw new SetupError(`${failed.file}: ${failed.failure}`);
      }

      // Candle files carry no names, so well-known symbols borrow the simulation's.
      const known = new Map(listInstruments('2000-01-01').map(({ security }) => [security.symbol, security]));
      const symbols = new Set([...minutes.map(({ symbol }) => symbol), ...(await intake.latestBars('day')).keys()]);
      await intake.securities([...symbols].map((symbol) => known.get(symbol) ?? { symbol }));

      const market = await snapshotService(context).take();
      tapes = minutes.map(({ symbol, bars }) => {
        const days = [...groupBy(bars, ({ ts }) => market.calendarOf(symbol).dayAt(ts).date).values()];
        return { symbol, daysFrom: (instant) => days.filter((day) => day[day.length - 1].ts >= instant).values() };
      });
    },
  };
}
