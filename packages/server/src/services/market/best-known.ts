import { BENCHMARKS, type Bilingual } from '@tidebell/shared';

/** The indices and futures that lead Markets, in order. Exchanges' lists of securities leave them out. */
export const BEST_KNOWN = new Map<string, Bilingual>([
  [BENCHMARKS.HK, ['Hang Seng Index', '恒生指數']],
  ['HSCEI.IDX', ['Hang Seng China Enterprises', '國企指數']],
  ['HSTECH.IDX', ['Hang Seng Tech Index', '恒生科技指數']],
  [BENCHMARKS.US, ['S&P 500', '標普500指數']],
  ['DJI.IDX', ['Dow Jones', '道瓊斯指數']],
  ['IXIC.IDX', ['Nasdaq Composite', '納斯達克綜合指數']],
  ['NDX.IDX', ['Nasdaq 100', '納斯達克100指數']],
  ['HSI.FUT', ['Hang Seng Index Futures', '恒指期貨']],
  ['ES.FUT', ['E-mini S&P 500 Futures', '標普500指數期貨']],
]);
