import type { Bar } from '@tidebell/analytics/bars';
import { MINUTE } from '@tidebell/server/lib/time';
import type { Venue } from '@tidebell/server/ports/market.port';
import type { Tape } from '../tape-player';
import { HISTORY_DAYS, simulatedCalendar } from './calendar';
import { dailyPath } from './daily-path';
import { listInstruments, type Instrument } from './instruments';
import { barsOfDay } from './intraday';

const MINUTES_IN = { '1m': 1, '15m': 15, '60m': 60 };
export type Detail = keyof typeof MINUTES_IN | 'day';

/** The whole simulated market as a function of time, so that it needs no state but the moment when it began. */
export function simulateMarket(startedAt: number) {
  const calendar = simulatedCalendar(startedAt);
  const knownStarts = new Map<string, number[]>();

  function barStarts(venue: Venue, date: string, detail: Detail): number[] {
    const sessions = calendar.hoursOn(venue, date, [])?.sessions ?? [];
    if (detail === 'day') return sessions.slice(-1).map(({ close }) => close - MINUTE);
    const length = MINUTES_IN[detail] * MINUTE;
    return sessions.flatMap(({ open, close }) =>
      Array.from({ length: Math.ceil((close - open) / length) }, (_, n) => open + n * length),
    );
  }

  function simulate(instrument: Instrument) {
    const { asset, venue, firstDay = -HISTORY_DAYS, lastDay = Infinity } = instrument;
    const outlineOf = dailyPath(asset);
    return {
      ...instrument,
      barsOn(day: number, detail: Detail): Bar[] {
        if (day < firstDay || day > lastDay) return [];
        const key = `${venue} ${day} ${detail}`;
        const starts = knownStarts.get(key) ?? barStarts(venue, calendar.dateOf(asset.home, day), detail);
        knownStarts.set(key, starts);
        return barsOfDay(instrument, day, outlineOf(day), starts);
      },
    };
  }

  const instruments = listInstruments(calendar.dateOf('HK', 0)).map(simulate);

  const tapes = instruments.map(({ security, asset, barsOn }): Tape => ({
    symbol: security.symbol,
    *daysFrom(instant) {
      for (let day = Math.max(0, calendar.dayAt(asset.home, instant)); ; day++) {
        const minutes = barsOn(day, '1m');
        if (minutes.length === 0) return;
        yield minutes;
      }
    },
  }));

  return { calendar, instruments, tapes };
}

export type SimulatedMarket = ReturnType<typeof simulateMarket>;
