import type { CalendarDay, StockMarket } from '@tidebell/shared';
import { addDays, instantAt, weekdayOf } from '../lib/exchange-time';
import { MINUTE } from '../lib/time';
import { VENUE_TIME_ZONES, type Calendar, type TradingHours, type Venue } from '../ports/market.port';
import holidays from './exchange-holidays.json' with { type: 'json' };

/** Each year's exceptional weekdays, as a list of MM-DD. */
const LISTED_DAYS: Record<StockMarket, Record<'closed' | 'half', Record<string, string | undefined>>> = holidays;
const FIRST_LISTED_YEAR = '2000';
export const HOLIDAYS_OF: Record<Venue, StockMarket> = { HK: 'HK', HKFE: 'HK', US: 'US', CME: 'US' };
const CLOSED: TradingHours = { sessions: [] };

type DayKind = Pick<CalendarDay, 'kind' | 'closeTime'>;

interface TradeDate extends DayKind {
  date: string;
  kindOf(date: string): DayKind;
  at(time: string, date?: string): number;
}

function kindOf(market: StockMarket, date: string, added: readonly CalendarDay[]): DayKind {
  const addedDay = added.find((day) => day.date === date);
  if (addedDay) return addedDay;
  const listedAs = (kind: 'closed' | 'half') => LISTED_DAYS[market][kind][date.slice(0, 4)]?.includes(date.slice(5));
  if (weekdayOf(date) > 4 || listedAs('closed')) return { kind: 'closed' };
  return { kind: listedAs('half') ? 'half' : 'open' };
}

/** Newest first. */
const HKEX_HOURS = [
  { since: '2012-03-05', open: '09:30', noon: '12:00', afternoon: '13:00' },
  { since: '2011-03-07', open: '09:30', noon: '12:00', afternoon: '13:30' },
];
const EARLIEST_HKEX_HOURS = { open: '10:00', noon: '12:30', afternoon: '14:30' };

function hongKongStocks({ date, kind, closeTime, at }: TradeDate): TradingHours {
  if (kind === 'closed') return CLOSED;
  const hours = HKEX_HOURS.find(({ since }) => date >= since) ?? EARLIEST_HKEX_HOURS;
  const end = at(kind === 'half' ? (closeTime ?? hours.noon) : '16:00');
  const sessions = [{ open: at(hours.open), close: end }];
  if (end > at(hours.afternoon)) {
    sessions[0].close = at(hours.noon);
    sessions.push({ open: at(hours.afternoon), close: end });
  }
  return { sessions, auctionOpen: sessions[0].open - 30 * MINUTE, auctionClose: end + 10 * MINUTE };
}

function usStocks({ kind, closeTime, at }: TradeDate): TradingHours {
  if (kind === 'closed') return CLOSED;
  return { sessions: [{ open: at('09:30'), close: at(kind === 'half' ? (closeTime ?? '13:00') : '16:00') }] };
}

function hangSengFutures({ date, kind, kindOf, at }: TradeDate): TradingHours {
  if (kind === 'closed') return CLOSED;
  let eve = addDays(date, -1);
  while (kindOf(eve).kind === 'closed') eve = addDays(eve, -1);

  const night = kindOf(eve).kind === 'half' ? [] : [{ open: at('17:15', eve), close: at('03:00', addDays(eve, 1)) }];
  if (kind === 'half') return { sessions: [...night, { open: at('09:15'), close: at('12:30') }] };
  return { sessions: [...night, { open: at('09:15'), close: at('12:00') }, { open: at('13:00'), close: at('16:30') }] };
}

/** CME announces its holiday hours one holiday at a time, so on those days the feed tells whether it trades. */
function cmeFutures({ date, kind, at }: TradeDate): TradingHours {
  if (weekdayOf(date) > 4) return CLOSED;
  return { sessions: [{ open: at('17:00', addDays(date, -1)), close: at('16:00') }], mayBeQuiet: kind !== 'open' };
}

const HOURS_OF = { HK: hongKongStocks, US: usStocks, HKFE: hangSengFutures, CME: cmeFutures };

export const exchangeCalendar: Calendar = {
  hoursOn(venue, date, everyAddedDay) {
    const market = HOLIDAYS_OF[venue];
    const added = everyAddedDay.filter((day) => day.market === market);
    const year = date.slice(0, 4);
    const known =
      year < FIRST_LISTED_YEAR || year in LISTED_DAYS[market].closed || added.some((day) => day.date.startsWith(year));
    if (!known) return null;

    return HOURS_OF[venue]({
      ...kindOf(market, date, added),
      date,
      kindOf: (other) => kindOf(market, other, added),
      at: (time, on = date) => instantAt(VENUE_TIME_ZONES[venue], on, time),
    });
  },
};
