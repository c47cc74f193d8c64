import { distanceToLevel, type Reading } from '@tidebell/analytics/alerts';
import type { AlertRule, AlertStanding, Quote } from '@tidebell/shared';
import { defineService } from '../../context';
import { quoteService } from '../market/quote.service';
import type { MarketSnapshot } from '../market/snapshot.service';
import { venueOf } from '../market/venues';
import { isPremium, seesRealTime, type Member } from '../viewer';
import { levelReading } from './firing';
import { signalSourceService } from './signal-source.service';
import { watchOf } from './watches';
import { presentReadings } from './wording/event-text';

interface Subject {
  symbol: string;
  rule: AlertRule;
}

interface Measure {
  readings: Reading[];
  distance: number | null;
  alreadyTrue: boolean;
  /** The end of the newest bar on which the rule can have been judged. */
  judgedThrough: number;
}

const UNMEASURED: Measure = { readings: [], distance: null, alreadyTrue: false, judgedThrough: 0 };

function measureLevel(snapshot: MarketSnapshot, { symbol, rule }: Subject, quote: Quote | undefined): Measure {
  // A minute in which the stock did not trade has been checked too, once its market's feed has gone by.
  const judgedThrough = snapshot.progress[venueOf(snapshot.security(symbol))].bars;
  if (!quote) return { ...UNMEASURED, judgedThrough };
  const distance = distanceToLevel(rule, quote.last, quote.prevClose);
  const alreadyTrue = distance === 0;
  return {
    readings: [levelReading(rule, quote.last, quote.prevClose, alreadyTrue)],
    distance,
    alreadyTrue,
    judgedThrough,
  };
}

/** Where rules stand now: levels against the latest quote, signals on the last closed bar. */
export const alertStandingService = defineService((context) => ({
  async measure(member: Member, snapshot: MarketSnapshot, subjects: Subject[]) {
    const symbols = subjects.map(({ symbol }) => symbol);
    const quotes = new Map((await quoteService(context).quotes(member, symbols)).map((quote) => [quote.symbol, quote]));

    // A paused alert must not go on showing values that its owner no longer pays for.
    const watches = subjects.map(({ symbol, rule }) => {
      const watch = watchOf(rule);
      const covered = seesRealTime(member, snapshot.security(symbol).market) && (isPremium(member) || !watch?.premium);
      return covered ? watch : undefined;
    });
    const needs = watches.flatMap((watch, place) =>
      watch ? { symbol: symbols[place], watches: [watch], barsBack: 0 } : [],
    );
    const sourceAt = await signalSourceService(context).gather(context.db, snapshot, needs);

    async function measureSignal(symbol: string, watch: (typeof watches)[number]): Promise<Measure> {
      if (!watch) return UNMEASURED;
      const source = await sourceAt(symbol, watch, Infinity);
      const newest = source.bars(watch.interval)?.ts.at(-1);
      if (newest === undefined) return UNMEASURED;
      const judgedThrough = snapshot.calendarOf(symbol).closeTime(watch.interval, newest);
      return {
        readings: watch.read(source).readings,
        distance: null,
        alreadyTrue: watch.lasting && watch.holds(source),
        judgedThrough,
      };
    }

    const standings: (AlertStanding & Pick<Measure, 'judgedThrough'>)[] = [];
    for (const [place, subject] of subjects.entries()) {
      const quote = quotes.get(subject.symbol);
      const { readings, ...measure } =
        subject.rule.threshold === null
          ? await measureSignal(subject.symbol, watches[place])
          : measureLevel(snapshot, subject, quote);
      standings.push({
        ...measure,
        price: quote?.last ?? null,
        value: readings.at(0)?.value ?? null,
        readings: presentReadings(readings, member.locale),
      });
    }
    return standings;
  },
}));
