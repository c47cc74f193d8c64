import type { ScoreRecord } from '@tidebell/shared';
import { tradeDateOf } from '../bars';
import { FACTORS } from './factors';
import type { Forecast } from './horizon-model';
import { HOLD_DAYS, HORIZONS, perHorizon, type Horizon } from './horizons';
import type { Panel } from './panel';
import { createPeerFinder } from './peers';
import { readingsOf, type Reading } from './readings';
import { NO_SCORE } from './score-bands';
import { Scorekeeper } from './scorekeeper';
import { walkForward, type ScoredDay } from './walk-forward';

/** Raised whenever the factors or the way of fitting change. */
export const METHOD_VERSION = 1;

/** The scores that users were shown, by symbol, before the open that followed `date`. */
interface IssuedScores {
  date: string;
  scores: Record<string, number>;
}

export interface FittedModel {
  horizons: Record<Horizon, { weights: Record<string, number>; calibration: Forecast['calibration'] }>;
  fundamentalsLearned: boolean;
  outOfSample: ScoreRecord;
  issued: ScoreRecord;
}

export interface StockStudy {
  symbol: string;
  /** One for each of the study's days. */
  scores: Uint8Array;
  /** Null if the stock was not scored on the study's date. */
  reading: Reading | null;
  peers: string[];
}

export interface MarketStudy {
  /** The last day that could be scored. */
  date: string;
  days: Float64Array;
  model: FittedModel;
  stocks: StockStudy[];
}

/** Keeps the record of both horizons. */
export function keepScore(panel: Panel) {
  const keepers = perHorizon((horizon) => new Scorekeeper(panel, HOLD_DAYS[horizon]));
  const add: Scorekeeper['add'] = (...scoresOfDay) =>
    HORIZONS.forEach((horizon) => keepers[horizon].add(...scoresOfDay));
  return {
    add,
    addLiquid: ({ section, scores }: ScoredDay) => add(section.day, section.stocks.slice(0, section.liquid), scores),
    record: (): ScoreRecord => perHorizon((horizon) => keepers[horizon].record()),
  };
}

function issuedRecord(panel: Panel, issues: readonly IssuedScores[]): ScoreRecord {
  const keeper = keepScore(panel);
  const dates = Array.from(panel.days, tradeDateOf);
  for (const { date, scores } of issues) {
    const day = dates.lastIndexOf(date);
    if (day < 0) continue;
    const places = [...panel.stocks.keys()].filter((place) => panel.stocks[place].symbol in scores);
    keeper.add(
      day,
      places,
      places.map((place) => scores[panel.stocks[place].symbol]),
    );
  }
  return keeper.record();
}

/** Scores a market's whole history and reads its last day. Null if it has too few stocks or days to learn from. */
export function studyMarket(
  panel: Panel,
  issues: readonly IssuedScores[],
  onDay?: (day: number) => void,
): MarketStudy | null {
  const histories = panel.stocks.map(() => new Uint8Array(panel.days.length).fill(NO_SCORE));
  const outOfSample = keepScore(panel);
  const peers = createPeerFinder(panel);
  let last: ScoredDay | undefined;

  for (const scored of walkForward(panel)) {
    const { section, scores } = scored;
    section.stocks.forEach((place, row) => (histories[place][section.day] = scores[row]));
    outOfSample.addLiquid(scored);
    peers.observe(section);
    onDay?.(section.day);
    last = scored;
  }
  if (!last) return null;

  const { section, forecasts, fundamentalsLearned } = last;
  const readings = readingsOf(panel, last);
  return {
    date: tradeDateOf(panel.days[section.day]),
    days: panel.days,
    model: {
      horizons: perHorizon((horizon) => ({
        weights: Object.fromEntries(FACTORS.map(({ id }, factor) => [id, forecasts[horizon].weights[factor]])),
        calibration: forecasts[horizon].calibration,
      })),
      fundamentalsLearned,
      outOfSample: outOfSample.record(),
      issued: issuedRecord(panel, issues),
    },
    stocks: panel.stocks.map(({ symbol }, place) => {
      const reading = readings.get(place) ?? null;
      return { symbol, scores: histories[place], reading, peers: reading ? peers.peersOf(place) : [] };
    }),
  };
}
