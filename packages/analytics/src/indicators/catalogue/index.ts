import type { Declaration } from '../declaration';
import { ADAPTIVE_AVERAGES } from './adaptive-averages';
import { AVERAGES } from './averages';
import { BANDS } from './bands';
import { CANDLE_MOMENTUM } from './candle-momentum';
import { CLASSIC_OVERLAYS } from './classic-overlays';
import { CLASSIC_SENTIMENT } from './classic-sentiment';
import { CLASSICS } from './classics';
import { DISTRIBUTION } from './distribution';
import { MONEY_FLOW } from './money-flow';
import { OSCILLATORS } from './oscillators';
import { PRICE_LINES } from './price-lines';
import { RATE_OF_CHANGE } from './rate-of-change';
import { REGRESSION } from './regression';
import { REGRESSION_LINES } from './regression-lines';
import { RELATIVE } from './relative';
import { RISK } from './risk';
import { SMOOTH_AVERAGES } from './smooth-averages';
import { STOCHASTICS } from './stochastics';
import { TIDEBELL_TOOLS } from './tidebell-tools';
import { TRADING_KING } from './trading-king';
import { TREND_DIRECTION } from './trend-direction';
import { TREND_OVERLAYS } from './trend-overlays';
import { TREND_STRENGTH } from './trend-strength';
import { VOLATILITY } from './volatility';
import { VOLUME } from './volume';

export const CATALOGUE: readonly Declaration[] = [
  TRADING_KING,
  TIDEBELL_TOOLS,
  AVERAGES,
  SMOOTH_AVERAGES,
  ADAPTIVE_AVERAGES,
  PRICE_LINES,
  TREND_OVERLAYS,
  TREND_STRENGTH,
  TREND_DIRECTION,
  OSCILLATORS,
  STOCHASTICS,
  RATE_OF_CHANGE,
  CANDLE_MOMENTUM,
  BANDS,
  VOLATILITY,
  RISK,
  VOLUME,
  MONEY_FLOW,
  CLASSICS,
  CLASSIC_SENTIMENT,
  CLASSIC_OVERLAYS,
  REGRESSION_LINES,
  REGRESSION,
  DISTRIBUTION,
  RELATIVE,
].flat();

/** Formulas cannot have a hyphen in a name, so there an id is written without one or with an underscore. */
const spelling = (id: string) => id.toLowerCase().replace(/[-_]/g, '');
const byId = new Map(CATALOGUE.map((declaration) => [spelling(declaration.id), declaration]));

export const findDeclaration = (id: string): Declaration | undefined => byId.get(spelling(id));
