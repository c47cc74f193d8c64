import { IndicatorsSync } from '@ixjb94/indicators';
import * as stats from 'simple-statistics';
import * as signals from 'trading-signals';
import { describe, expect, it } from 'vitest';
import references from '../../../../test/fixtures/indicator-references.json';
import { randomWalk } from '../../../../test/support/made-up-bars';
import { prepareIndicator } from '.';

// Libraries seed their averages in different ways, so only late bars are compared.
const bars = randomWalk(1500, 1);
const benchmark = randomWalk(1500, 2);
const LATE_BARS = Array.from({ length: 400 }, (_, at) => 1100 + at);
const [open, high, low, close, volume] = ['open', 'high', 'low', 'close', 'volume'].map((column) => [...bars[column]]);

/** The bars on which a plot is off by more than a millionth of its size. */
function disagreements(plot, compared, theirs) {
  const size = Math.max(...plot.subarray(LATE_BARS[0]).map(Math.abs));
  return compared.filter((bar, at) => !(Math.abs(plot[bar] - theirs(bar, at)) <= 1e-6 * size));
}

describe.each(references.sources)('against figures from $source', ({ indicators }) => {
  it.each(indicators)('$id', ({ id, params, scale = 1, plots: theirs }) => {
    const { plots } = prepareIndicator(id, params).compute({ bars, benchmark });
    for (const [key, values] of Object.entries(theirs)) {
      expect(
        disagreements(plots[key], references.bars, (_, at) => scale * values[at]),
        key,
      ).toEqual([]);
    }
  });
});

describe('against trading-signals', () => {
  const candles = close.map((_, i) => ({
    open: open[i],
    high: high[i],
    low: low[i],
    close: close[i],
    volume: volume[i],
  }));
  const midpoints = candles.map((candle) => (candle.high + candle.low) / 2);
  const band = { upper: 'upper', mid: 'middle', lower: 'lower' };

  // `parts` gives their name for each of our plots. `shift` is how many bars later ours is drawn.
  it.each([
    ['abands', new signals.AccelerationBands(20, 4), { parts: band }],
    ['ac', new signals.AC(5, 34, 5)],
    ['alligator', new signals.Alligator(), { parts: { fast: 'lips', mid: 'teeth', slow: 'jaw' } }],
    ['alma', new signals.ALMA(9)],
    ['avedev', new signals.MAD(20)],
    ['bbw', new signals.BollingerBandsWidth(new signals.BollingerBands(20, 2)), { scale: 100 }],
    [
      'chande-kroll',
      new signals.ChandeKrollStop({ multiplier: 1 }),
      { parts: { bull: 'shortStop', bear: 'longStop' } },
    ],
    ['chandelier', new signals.ChandelierExit(), { parts: { bull: 'long', bear: 'short' } }],
    ['chop', new signals.CHOP(14)],
    ['coppock', new signals.CoppockCurve()],
    ['crsi', new signals.ConnorsRSI()],
    ['demarker', new signals.DeMarker(), { scale: 100 }],
    ['donchian', new signals.DonchianChannels(20), { parts: band, shift: 1 }],
    ['dosc', new signals.DerivativeOscillator()],
    ['elder-ray', new signals.ElderRay(13), { parts: { bull: 'bullPower', bear: 'bearPower' } }],
    ['facilitation', new signals.MarketFacilitationIndex(), { scale: 1e6 }],
    ['gator', new signals.GatorOscillator(), { parts: { upper: 'upper', lower: 'lower' } }],
    ['ibs', new signals.IBS(), { params: { smooth: 1 }, scale: 100 }],
    ['ichimoku', new signals.IchimokuCloud(), { parts: { a: 'spanA', b: 'spanB' }, shift: 26 }],
    ['imi', new signals.IMI(14)],
    ['kst', new signals.KST()],
    ['laguerre-rsi', new signals.LaguerreRSI({ gamma: 0.5 }), { scale: 100 }],
    ['mama', new signals.MAMA(), { parts: { mama: 'mama', fama: 'fama' }, input: midpoints }],
    ['percent-b', new signals.PercentB()],
    ['pmo', new signals.PMO(), { parts: { pmo: 'pmo', signal: 'signal' } }],
    ['pvi', new signals.PVI(), { scale: 0.1 }],
    ['pvo', new signals.PVO()],
    ['pvt', new signals.PVT()],
    ['qqe', new signals.QQE(), { parts: { qqe: 'rsiMa', slow: 'trailingStop' } }],
    ['rmi', new signals.RMI({ interval: 20, momentum: 5 })],
    ['rogers-satchell', new signals.RogersSatchellVolatility(20), { scale: 100 * Math.sqrt(252) }],
    ['rvgi', new signals.RelativeVigorIndex(10), { parts: { rvgi: 'rvgi', signal: 'signal' } }],
    ['rvi', new signals.RelativeVolatilityIndex()],
    ['rvol', new signals.RVOL(20)],
    ['rwi', new signals.RandomWalkIndex(14), { parts: { up: 'high', down: 'low' } }],
    ['smi', new signals.SMI({ interval: 10, smooth1: 3, smooth2: 3 })],
    ['smma', new signals.WSMA(7)],
    ['squeeze', new signals.TTMSqueeze(), { parts: { hist: 'momentum' } }],
    ['stc', new signals.STC()],
    ['supersmoother', new signals.SuperSmoother(20)],
    ['supertrend', new signals.SuperTrend(), { parts: { stop: 'supertrend' } }],
    ['vidya', new signals.VIDYA(12), { params: { lookback: 12 } }],
    ['vortex', new signals.VortexIndicator(14), { parts: { up: 'plus', down: 'minus' } }],
    ['vroc', new signals.VROC(12)],
    ['wavetrend', new signals.WaveTrend(), { parts: { wt: 'wt1', signal: 'wt2' } }],
  ])('%s', (id, peer, { params, parts, scale = 1, shift = 0, input } = {}) => {
    const results = (input ?? { price: close, volume }[peer.inputShape] ?? candles).map((each) => peer.add(each));
    const { plots } = prepareIndicator(id, params).compute({ bars });
    for (const key of parts ? Object.keys(parts) : Object.keys(plots).slice(0, 1)) {
      const theirs = (bar) => scale * (parts ? results[bar - shift][parts[key]] : results[bar]);
      expect(disagreements(plots[key], LATE_BARS, theirs), key).toEqual([]);
    }
  });
});

describe('against @ixjb94/indicators and simple-statistics, at the last bar', () => {
  const peer = new IndicatorsSync();
  const returnsOf = (closes) => Array.from(closes.slice(-60), (value, at) => 100 * (value / closes.at(at - 61) - 1));
  const [returns, market] = [returnsOf(close), returnsOf(benchmark.close)];
  const fit = stats.linearRegression(market.map((value, at) => [value, returns[at]]));

  it.each([
    ['ao', peer.ao(high, low)],
    ['cmf', peer.cmf(high, low, close, volume, 20)],
    ['cmo', peer.cmo(close, 14)],
    ['cvi', peer.cvi(high, low, 10)],
    ['efi', peer.fi(close, volume, 13)],
    ['fisher', peer.fisher(high, low, 10)[0]],
    ['fosc', peer.fosc(close, 14)],
    ['hma', peer.hma(close, 20)],
    ['mass', peer.mass(high, low, 25)],
    ['nvi', peer.nvi(close, volume).at(-1) / 10],
    ['qstick', peer.qstick(open, close, 8)],
    ['tsi', peer.tsi(close, 25, 13)],
    ['vhf', peer.vhf(close, 28)],
    ['vwma', peer.vwma(close, volume, 20)],
    ['wad', peer.wad(high, low, close)],
    ['zlema', peer.zlema(close, 21)],
    ['beta', fit.m],
    ['alpha', 252 * fit.b],
    ['correl', stats.sampleCorrelation(returns.slice(-30), market.slice(-30))],
    ['sharpe', (Math.sqrt(252) * stats.mean(returns)) / stats.sampleStandardDeviation(returns)],
    ['skew', (stats.sampleSkewness(returns) * 58) / Math.sqrt(60 * 59)],
  ])('%s', (id, theirs) => {
    const [ours] = Object.values(prepareIndicator(id).latest({ bars, benchmark }).values);
    expect(ours / [theirs].flat().at(-1)).toBeCloseTo(1, 6);
  });
});
