import { mean, sampleCorrelation } from 'simple-statistics';
import { describe, expect, test } from 'vitest';
import { DAY } from '../../../../test/support/made-up-bars';
import { historiesOf, marketRows } from '../../../../test/support/made-up-market';
import { buildPanel, evaluateMarket, NO_SCORE, studyMarket } from '.';

const dateOf = (day) => new Date(Date.parse('2020-01-01') + day * DAY).toISOString().slice(0, 10);
const study = (histories, issues = []) => studyMarket(buildPanel([...histories]), issues);
const evaluate = (histories) => evaluateMarket(buildPanel([...histories]));
const withReports = (histories, reportsOf) =>
  histories.map((history, stock) => ({ ...history, fundamentals: reportsOf(stock) }));
const withFlows = (histories, netOf) =>
  histories.map((history, stock) => {
    const { ts, turnover } = history.bars;
    const net = turnover.map((amount, day) => amount * netOf(stock, day));
    return { ...history, flows: { ts, net, main: net } };
  });

describe('no score depends on what came after it', () => {
  const CUT = 370;
  const rows = marketRows({ stocks: 20, days: 420, seed: 1, reversal: 0.1 });
  const other = marketRows({ stocks: 21, days: 420, seed: 2 });
  const early = (stock) => ({ publishedAt: dateOf(100), roe: stock });
  const market = (prices, { reports = (stock) => [early(stock)], laterFlow = 0.1 } = {}) =>
    withFlows(
      withReports(historiesOf(prices), reports),
      (stock, day) => (day > CUT ? laterFlow : 0.2) * Math.sin(stock * day),
    );
  const upToCut = ({ days }) => days.filter(({ date }) => date <= dateOf(CUT));
  const original = evaluate(market(rows));

  const suspendedAfterCut = (ofStock) => ofStock.map((row, day) => (day > CUT ? [9, 9, 9, 9, 0] : row));
  const splitThreeForOne = (ofStock) =>
    ofStock.map((row) => row.map((value, column) => (column < 4 ? value / 3 : value * 3)));
  const lateReport = (stock) => [early(stock), { publishedAt: dateOf(CUT + 1), roe: -stock }];

  test('there are scores to compare', () => {
    expect(upToCut(original).length).toBeGreaterThan(40);
  });

  test.each([
    [
      'other prices',
      () => market(rows.map((ofStock, stock) => [...ofStock.slice(0, CUT + 1), ...other[stock].slice(CUT + 1)])),
    ],
    ['no more prices at all', () => market(rows.map((ofStock) => ofStock.slice(0, CUT + 1)))],
    ['a delisting', () => market(rows.with(0, rows[0].slice(0, CUT + 1)))],
    ['a suspension', () => market(rows.with(0, suspendedAfterCut(rows[0])))],
    ['a new listing', () => market([...rows, other[20].map((row, day) => (day > CUT ? row : [9, 9, 9, 9, 0]))])],
    ['results published the next day', () => market(rows, { reports: lateReport })],
    ['other capital flows', () => market(rows, { laterFlow: -0.5 })],
    ['a split, which rescales all earlier prices', () => market(rows.with(0, splitThreeForOne(rows[0])))],
  ])('%s', (_, changed) => {
    expect(upToCut(evaluate(changed()))).toEqual(upToCut(original));
  });

  test('results do count from the day on which they are published', () => {
    const scoresOn = ({ days }) => days.find(({ date }) => date === dateOf(CUT + 1)).scores;
    expect(scoresOn(evaluate(market(rows, { reports: lateReport })))).not.toEqual(scoresOn(original));
  });
});

describe('what the model learns', () => {
  const planted = marketRows({ stocks: 60, days: 1100, seed: 3, reversal: 0.05 });
  const evaluation = evaluate(historiesOf(planted));

  test('a planted edge is found, and its chances come true to within 3 points in each decile', () => {
    expect(evaluation.overall.short).toMatchObject({ edge: 'shown' });
    const deciles = evaluation.calibration.short;
    expect(deciles[9].stated - deciles[0].stated).toBeGreaterThan(0.1);
    for (const { stated, observed } of deciles) expect(Math.abs(stated - observed)).toBeLessThan(0.03);
  });

  test('the reported correlation is that of the scores with returns from the next open', () => {
    const ranks = (values) => values.map((value) => values.reduce((sum, each) => sum + Math.sign(value - each), 0));
    const correlations = evaluation.days.slice(0, -5).map(({ date, stocks, scores }) => {
      const day = (Date.parse(date) - Date.parse(dateOf(0))) / DAY;
      const returns = [...stocks].map((stock) => planted[stock][day + 5][3] / planted[stock][day + 1][0]);
      return sampleCorrelation(ranks([...scores]), ranks(returns));
    });
    expect(evaluation.overall.short).toMatchObject({
      days: correlations.length,
      rankCorrelation: expect.closeTo(mean(correlations), 3),
    });
  });

  test('on random walks it claims no edge, and its chances stay near one half', () => {
    const { model, stocks } = study(historiesOf(marketRows({ stocks: 60, days: 800, seed: 4 })));
    expect(model.outOfSample).toMatchObject({ short: { edge: 'none' }, mid: { edge: 'none' } });
    for (const { reading } of stocks) expect(Math.abs(reading.chance.short - 0.5)).toBeLessThan(0.03);
  });

  test('fundamentals count as presumed at first, and as they have really paid after two years', () => {
    // Here, unusually, the least profitable companies do best.
    const rows = marketRows({ stocks: 20, days: 760, seed: 5 }).map((ofStock, stock) =>
      ofStock.map((row, day) =>
        row.map((value, column) => value * Math.exp(0.0003 * (10 - stock) * day * (column < 4 ? 1 : -1))),
      ),
    );
    const after = (days) =>
      study(
        withReports(historiesOf(rows.map((ofStock) => ofStock.slice(0, days))), (stock) => [
          { publishedAt: dateOf(0), roe: stock },
        ]),
      );
    const [young, old] = [after(400), after(760)];
    expect([young.model.fundamentalsLearned, old.model.fundamentalsLearned]).toEqual([false, true]);
    expect(young.stocks[19].reading.parts.fundamental).toBeGreaterThan(90);
    expect(old.stocks[19].reading.parts.fundamental).toBeLessThan(10);
  });
});

describe('readings', () => {
  const rows = marketRows({ stocks: 24, days: 360, seed: 6 });
  const histories = historiesOf(rows);

  test('a fundamental is ranked in its sector, and a stock without any has no such part', () => {
    // Every bank (the even stocks) earns less than every property company.
    const reportsOf = (stock) =>
      stock < 20 ? [{ publishedAt: dateOf(0), roe: stock + 100 * (stock % 2), pe: stock ? 10 : -5 }] : [];
    const { stocks } = study(withReports(histories, reportsOf));
    expect(stocks[18].reading.factors.roe).toMatchObject({ value: 18, percentile: 95 });
    expect(stocks[1].reading.factors.roe).toMatchObject({ value: 101, percentile: 5 });
    expect(stocks[0].reading.factors.earningsYield).toMatchObject({ value: -20, percentile: 5 });
    expect(stocks[23].reading.parts.fundamental).toBeNull();
  });

  test("the feed's flows take the place of the estimate", () => {
    const { stocks } = study([...withFlows(histories.slice(0, 1), () => 0.25), ...histories.slice(1)]);
    expect(stocks[0].reading).toMatchObject({ flowEstimated: false, factors: { inflow20: { value: 25 } } });
    expect(stocks[1].reading.flowEstimated).toBe(true);
  });

  test('a thinly traded stock is scored but not measured, and a young or suspended one is not scored', () => {
    const odd = rows
      .with(
        0,
        rows[0].map((row) => row.with(4, 10)),
      )
      .with(
        1,
        rows[1].map((row, day) => (day < 200 ? [9, 9, 9, 9, 0] : row)),
      )
      .with(2, rows[2].with(-1, [9, 9, 9, 9, 0]));
    const { stocks, model } = study(historiesOf(odd));
    expect(stocks.slice(0, 3).map(({ reading }) => reading)).toMatchObject([{ thinlyTraded: true }, null, null]);
    expect(new Set(stocks[1].scores)).toEqual(new Set([NO_SCORE]));
    const { bands, days } = model.outOfSample.short;
    expect(bands.reduce((sum, { samples }) => sum + samples, 0)).toBe(22 * days);
  });

  test('a last day for which most of the market has not arrived is left unscored', () => {
    expect(study(historiesOf(rows.map((ofStock, stock) => (stock < 11 ? ofStock : ofStock.slice(0, -1))))).date).toBe(
      dateOf(358),
    );
  });

  test('too few stocks, or too few days, give no study', () => {
    expect(study([])).toBeNull();
    expect(study(histories.slice(0, 5))).toBeNull();
    expect(study(historiesOf(rows.map((ofStock) => ofStock.slice(0, 300))))).toBeNull();
  });

  test('issued scores have a record of their own, once they have finished', () => {
    const gainOf = (stock) => rows[stock][355][3] / rows[stock][351][0];
    const hindsight = [...rows.keys()].sort((one, next) => gainOf(one) - gainOf(next));
    const scores = Object.fromEntries(hindsight.map((stock, place) => [histories[stock].symbol, 4 * place]));
    const { issued } = study(
      histories,
      [350, 358].map((day) => ({ date: dateOf(day), scores })),
    ).model;
    expect(issued).toMatchObject({
      short: { days: 1, rankCorrelation: expect.closeTo(1, 3), edge: 'untested' },
      mid: null,
    });
  });
});
