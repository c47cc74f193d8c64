import * as series from '../../series';
import { refuse } from '../rule-error';
import { native, overVarying, PERIOD, periodFrom, plain, readSetting, windowed, type NativeFunction } from './define';
import { OPERATORS } from './operators';

const FRACTION = { min: 0, max: 1 };
const FEEDBACK = { min: -2, max: 2 };
const ANY_VALUE = { min: -Infinity, max: Infinity, mayBeMissing: true };
const SPEED = { min: 0.001, max: 1 };

const math = (apply: (a: number, b: number) => number) => plain(apply.length, series.mapped(apply));
const statistic = (inputs: number, of: series.Statistic) =>
  native(inputs, [PERIOD], (period) => series.overWindow(period, of));
const extreme = (side: series.Side) =>
  windowed(
    (period) => series.movingRange(period, side > 0 ? 'top' : 'bottom'),
    series.extremeOf(side, 'value'),
    series.runningExtreme(side),
  );

function barsSinceExtreme(side: series.Side): NativeFunction {
  const ageOf = series.extremeOf(side, 'age');
  return windowed((period) => series.overWindow(period, ageOf), ageOf);
}

const reference: NativeFunction = {
  arity: 2,
  build(graph, name, [x, bars]) {
    if (bars.value === undefined) {
      const period = OPERATORS['+'].build(graph, '+', [bars, graph.constant(1)]);
      return overVarying(graph, name, series.oldestOf, x, period);
    }
    if (bars.value < 0) refuse(['A negative REF would look into the future', '負數的 REF 會引用未來數據']);
    return native(1, [periodFrom(0)], series.lag).build(graph, name, [x, bars]);
  },
};

const skip: NativeFunction = {
  arity: 2,
  build: (_graph, _name, [x, bars]) => ({ node: x.node, start: x.start + readSetting(bars, periodFrom(0)) }),
};

const traded: NativeFunction = {
  arity: 1,
  build(graph, name, [period]) {
    const bars = readSetting(period, PERIOD);
    const columns = (['high', 'low', 'volume'] as const).map((column) => graph.input({ origin: 'bars', column }));
    return graph.apply(`${name}(${bars})`, series.traded(bars), columns);
  },
};

function tdxAverage(period: number, weight: number): series.Primitive {
  if (weight > period) refuse(['In SMA(X,N,M), M cannot be more than N', 'SMA(X,N,M) 的 M 不可大於 N']);
  return series.exponential(weight / period, 1);
}

function stableFilter(first: number, second: number): series.Primitive {
  if (series.decayOf(first, second) >= 1)
    refuse(['With these factors RECUR never settles', '這組系數會令 RECUR 無法收斂']);
  return series.twoPole(first, second);
}

const gaussianAverage = (period: number, offset: number, sharpness: number) =>
  series.weighted(period, (place) => Math.exp(-((((place - offset * (period - 1)) * sharpness) / period) ** 2) / 2));

export const NATIVE_FUNCTIONS = new Map<string, NativeFunction>(
  Object.entries({
    ...OPERATORS,
    IF: plain(3, series.choose),
    CROSS: plain(2, series.cross),
    TICK: plain(1, series.tick),
    TRADED: traded,
    DIV: native(2, [ANY_VALUE], series.divide),
    MAX: plain(2, series.larger),
    MIN: plain(2, series.smaller),
    ABS: plain(1, series.absolute),
    SQRT: math(Math.sqrt),
    POW: math(Math.pow),
    EXP: math(Math.exp),
    LN: math(Math.log),
    LOG: math(Math.log10),
    SIN: math(Math.sin),
    COS: math(Math.cos),
    TAN: math(Math.tan),
    ASIN: math(Math.asin),
    ACOS: math(Math.acos),
    ATAN: math(Math.atan),
    SIGN: math(Math.sign),
    FLOOR: math(Math.floor),
    CEILING: math(Math.ceil),
    INTPART: math(Math.trunc),
    MOD: math((a, b) => a % b),

    REF: reference,
    SKIP: skip,
    SUM: windowed(series.movingSum, series.sumOf, series.runningSum),
    MA: windowed((period) => series.movingSum(period, 1 / period), series.meanOf),
    HHV: extreme(1),
    LLV: extreme(-1),
    HHVBARS: barsSinceExtreme(1),
    LLVBARS: barsSinceExtreme(-1),
    PLACE: native(3, [PERIOD], (period) => series.movingRange(period, 'place')),
    TRUERANGE: plain(3, series.trueRange),
    RSI: native(1, [PERIOD], series.relativeStrength),
    RWI: native(3, [periodFrom(2)], series.randomWalkIndex),

    EMA: native(1, [PERIOD], (period) => series.exponential(2 / (period + 1), period)),
    RMA: native(1, [PERIOD], (period) => series.exponential(1 / period, period)),
    SMA: native(
      1,
      [
        { ...PERIOD, whole: false },
        { min: 0.1, max: PERIOD.max },
      ],
      tdxAverage,
    ),
    WILDERSUM: native(1, [PERIOD], series.wilderSum),
    RECUR: native(1, [FEEDBACK, FEEDBACK], stableFilter),
    MCGINLEY: native(1, [PERIOD], series.mcGinley),
    CYCLEPERIOD: plain(1, series.dominantCycle('period')),
    CYCLEPHASE: plain(1, series.dominantCycle('phase')),
    ADAPT: plain(3, series.adaptive),
    WMA: native(1, [PERIOD], (period) => series.weighted(period, (place) => place + 1)),
    SINEMA: native(1, [PERIOD], (period) =>
      series.weighted(period, (place) => Math.sin((Math.PI * (place + 1)) / (period + 1))),
    ),
    ALMA: native(1, [PERIOD, FRACTION, { min: 1, max: 20 }], gaussianAverage),

    STDP: native(1, [PERIOD], series.movingDeviation),
    AVEDEV: statistic(1, series.meanDeviationOf),
    MOMENT3: statistic(1, series.momentOf(3)),
    MOMENT4: statistic(1, series.momentOf(4)),
    COVARP: statistic(2, series.covarianceOf),
    PERCENTRANK: native(1, [PERIOD], (period) => series.overWindow(period + 1, series.percentRankOf)),
    QUANTILE: native(1, [PERIOD, FRACTION], series.movingQuantile),

    VALUEWHEN: plain(2, series.latch),
    BARSLAST: plain(1, series.barsSince),
    BARSLASTCOUNT: plain(1, series.streak),
    TOGGLE: plain(2, series.toggle),
    COOLDOWN: native(1, [periodFrom(0)], series.cooldown),
    STAGES: plain(3, series.stages),
    TRAIL: plain(3, series.trailingStop),
    WIDETRAIL: plain(3, { ...series.trailingStop, carries: 'total' }),
    SUPERTREND: plain(3, series.superTrend),
    PARABOLIC: native(2, [SPEED, SPEED], series.parabolicStop),
  }),
);
