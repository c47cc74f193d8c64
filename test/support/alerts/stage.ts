import { bar, hk, marketOf, MINUTE } from '../market';

const DAY = 24 * 60 * MINUTE;
/** Mondays whose weeks have five full trading days in Hong Kong. */
const PLAIN_WEEKS = [
  ...['01-05', '01-12', '01-19', '01-26', '02-02', '02-09', '03-02', '03-09', '03-16', '03-23', '04-13', '04-20'],
  ...['05-11', '05-18', '06-01', '06-08', '07-06', '07-13', '07-20', '07-27', '08-03', '08-10', '08-17', '08-24'],
].map((date) => Date.parse(`2026-${date}`));

const weeksTaken = new WeakMap();

/** A stock and a week that no other test on this server has used, with the clock at Monday 10:00. */
export async function newStage(server) {
  const week = weeksTaken.get(server.clock) ?? 0;
  weeksTaken.set(server.clock, week + 1);
  const symbol = `${1001 + week}.HK`;
  const market = marketOf(server);

  const dateOf = (weekday) => new Date(PLAIN_WEEKS[week] + weekday * DAY).toISOString().slice(0, 10);
  const on = (day) => dateOf(['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].indexOf(day));
  /** at('Tue 09:30') */
  const at = (moment) => hk(`${on(moment.slice(0, 3))} ${moment.slice(4)}`);
  /** Consecutive minutes from that moment, each one price or [open, high, low, close]. */
  const bars = (moment, ...prices) =>
    prices.map((each, minute) => bar(symbol, Date.parse(at(moment)) + minute * MINUTE, each));

  server.clock.set(at('Mon 10:00'));
  await market.feedAll('securities', [{ symbol, name: 'Harbour Ferries', nameZh: '海港小輪' }]);
  return {
    ...market,
    symbol,
    on,
    at,
    bars,
    trade: (moment, ...prices) => market.play(bars(moment, ...prices)),
    wait: (moment) => server.clock.set(at(moment)),
  };
}
