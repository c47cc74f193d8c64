import type { AlertRule, Bilingual, Condition, Interval, TradeSide } from '@tidebell/shared';
import { NO_BARS } from '../bars';
import { compileConditions, type ConditionSource } from '../conditions';
import { plotLabel, prepareIndicator, TREND_KEY, type SignalRule } from '../indicators';
import { orNull } from '../series';

/** One number that a rule looks at. */
export interface Reading {
  label: Bilingual;
  value: number | null;
  target: number | null;
  met: boolean | null;
}

/** An indicator or condition rule, ready to be judged at the last closed bar of a source. */
export interface SignalWatch {
  /** The period at each of whose closes it is judged. */
  interval: Interval;
  windows: { interval: Interval; bars: number }[];
  premium: boolean;
  needsBenchmark: boolean;
  needsFundamentals: boolean;
  /** The indicator's title, or one phrase for each condition. */
  phrases: Bilingual[];
  canFire: boolean;
  /** Only such a rule ever lacks history. */
  hasRunningTotal: boolean;
  /** True of a state such as "RSI above 70", where only the first bar of a run is a signal. */
  lasting: boolean;
  holds(source: ConditionSource): boolean;
  read(source: ConditionSource): { readings: Reading[]; findings: Bilingual[] };
  /** Every bar of the source on which it holds, with the side that the signal takes, if any. */
  history(source: ConditionSource): { index: number; side?: TradeSide }[];
  lacksHistory(source: ConditionSource): boolean;
}

function watchIndicator(id: string, interval: Interval, { params, direction }: AlertRule): SignalWatch {
  const indicator = prepareIndicator(id, params ?? {});
  const wanted = (signal: SignalRule) => direction === 'either' || signal.direction === direction;
  const seriesOf = (source: ConditionSource) => ({
    bars: source.bars(interval) ?? NO_BARS,
    benchmark: indicator.needsBenchmark ? source.benchmark?.(interval) : undefined,
    carry: source.carry?.(interval),
  });

  return {
    interval,
    windows: [{ interval, bars: indicator.window }],
    premium: indicator.premium,
    needsBenchmark: indicator.needsBenchmark,
    needsFundamentals: false,
    phrases: [indicator.title],
    canFire: indicator.signals.some(wanted),
    hasRunningTotal: indicator.lacksHistory({ bars: NO_BARS }),
    lasting: false,
    holds: (source) => indicator.latest(seriesOf(source)).signals.some(wanted),
    read(source) {
      const { values, signals } = indicator.latest(seriesOf(source));
      return {
        readings: Object.entries(values)
          .filter(([plot]) => plot !== TREND_KEY)
          .map(([plot, value]) => ({
            label: plotLabel(plot),
            value: orNull(value),
            target: null,
            met: null,
          })),
        findings: signals.filter(wanted).map((signal) => signal.label),
      };
    },
    history: (source) =>
      indicator
        .findSignals(seriesOf(source))
        .filter((signal) => wanted(signal.rule))
        .filter((signal, place, all) => signal.index !== all[place - 1]?.index)
        .map(({ index, rule }) => ({ index, side: rule.direction === 'up' ? 'buy' : 'sell' })),
    lacksHistory: (source) => indicator.lacksHistory(seriesOf(source)),
  };
}

const isMomentary = ({ op, field }: Condition) => op.startsWith('cross') || /^(pattern|signal)\./i.test(field);

function watchConditions(conditions: Condition[]): SignalWatch {
  const set = compileConditions(conditions);

  return {
    interval: set.interval,
    windows: set.windows,
    premium: set.premium,
    needsBenchmark: set.needsBenchmark,
    needsFundamentals: set.needsFundamentals,
    phrases: set.phrases,
    canFire: true,
    hasRunningTotal: set.lacksHistory({ bars: () => NO_BARS }),
    lasting: !conditions.some(isMomentary),
    holds: (source) => set.matches(source),
    read(source) {
      const explained = set.explain(source);
      return {
        readings: explained.map(({ value, against, met }, place) => ({
          label: set.phrases[place],
          value,
          target: against,
          met,
        })),
        findings: explained.map(({ text }) => text),
      };
    },
    history: (source) => [...set.history(source)].flatMap((met, index) => (met ? { index } : [])),
    lacksHistory: (source) => set.lacksHistory(source),
  };
}

/** Throws a `RuleError` if the engine does not know the rule. */
export const watchSignal = (rule: AlertRule): SignalWatch =>
  rule.indicatorId && rule.interval
    ? watchIndicator(rule.indicatorId, rule.interval, rule)
    : watchConditions(rule.conditions ?? []);
