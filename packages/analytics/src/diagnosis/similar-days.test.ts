import { expect, test } from 'vitest';
import { historiesOf, marketRows } from '../../../../test/support/made-up-market';
import { trackRecord } from '../backtest';
import { buildPanel, similarDays, studyMarket } from '.';

/** The share of stocks whose days in the band of `scoreOf(reading)` read better than any day. */
function shareReadingBetter(market, scoreOf) {
  const histories = historiesOf(marketRows(market));
  const { days, stocks } = studyMarket(buildPanel([...histories]), []);
  const verdicts = stocks.map(({ symbol, scores, reading }, stock) => {
    const { bars } = histories[stock];
    const subject = { symbol, bars, ...similarDays(bars, { days, scores }, scoreOf(reading)) };
    return trackRecord([subject], { market: 'US', holdBars: 5 }).verdict;
  });
  return verdicts.filter((verdict) => verdict === 'better').length / verdicts.length;
}

test('of random walks, at most 5% are diagnosed as better than any day', () => {
  expect(shareReadingBetter({ stocks: 100, days: 1000, seed: 31 }, ({ score }) => score)).toBeLessThanOrEqual(0.05);
});

test('with an edge planted, at least 80% read better on the days when they score highest', () => {
  expect(shareReadingBetter({ stocks: 30, days: 1500, seed: 32, reversal: 0.3 }, () => 100)).toBeGreaterThanOrEqual(
    0.8,
  );
});
