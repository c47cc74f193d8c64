import type { Declaration } from '../declaration';
import { AVERAGES } from './averages';
import { BANDS } from './bands';
import { CLASSICS } from './classics';
import { MONEY_FLOW } from './money-flow';
import { OSCILLATORS } from './oscillators';
import { TIDEBELL_TOOLS } from './tidebell-tools';
import { TRADING_KING } from './trading-king';
import { TREND_STRENGTH } from './trend-strength';
import { VOLATILITY } from './volatility';

export const CATALOGUE: readonly Declaration[] = [
  TRADING_KING,
  TIDEBELL_TOOLS,
  AVERAGES,
  TREND_STRENGTH,
  OSCILLATORS,
  BANDS,
  VOLATILITY,
  MONEY_FLOW,
  CLASSICS,
].flat();

/** Formulas cannot have a hyphen in a name, so there an id is written without one or with an underscore. */
const spelling = (id: string) => id.toLowerCase().replace(/[-_]/g, '');
const byId = new Map(CATALOGUE.map((declaration) => [spelling(declaration.id), declaration]));

export const findDeclaration = (id: string): Declaration | undefined => byId.get(spelling(id));
