import { FEWEST_STOCKS, PRESUMED_SHARE } from '@tidebell/analytics/diagnosis';
import { inLocale, type Bilingual, type DiagnosisNoteCode, type DiagnosisSummary, type Locale } from '@tidebell/shared';

const NOTES: Record<DiagnosisNoteCode, Bilingual> = {
  notAStock: [
    'The model compares stocks with each other, so it gives no score for this kind of security.',
    '模型只比較股票，不會為此類證券評分。',
  ],
  shortHistory: [
    'A score needs a year of trading, and this stock has less.',
    '評分需要一年的交易紀錄，此股票的紀錄尚未足夠。',
  ],
  smallMarket: [
    `There is no score, because the model needs at least ${FEWEST_STOCKS} actively traded stocks with about 16 months of history to learn from, and this market has fewer.`,
    `暫無評分：模型需要至少 ${FEWEST_STOCKS} 隻交投活躍、並有約16個月紀錄的股票才能學習，此市場的數據尚未足夠。`,
  ],
  modelPending: [
    'The model has not scored this stock yet. It runs after each close.',
    '模型尚未為此股票評分，評分會在每日收市後更新。',
  ],
  newerPrices: [
    'There has been a later close, which the model has not scored yet.',
    '已有較新的收市價，模型尚未就此更新評分。',
  ],
  notTrading: [
    'This stock is not trading at present, so it has no current score.',
    '此股票目前沒有買賣，因此沒有最新評分。',
  ],
  thinlyTraded: [
    "This stock trades thinly. The model's record covers actively traded stocks, and the spread here may cost more than the backtest allows.",
    '此股票成交疏落。模型的往績只涵蓋交投活躍的股票，實際買賣差價亦可能高於回測的假設。',
  ],
  noEdge: [
    'In this market the score has shown no reliable edge out of sample. Read it as a description, not a forecast.',
    '在此市場，評分於樣本外測試中未見可靠優勢，只宜視為現況描述，而非預測。',
  ],
  untested: [
    'The model has too short a record in this market to tell whether its score has an edge.',
    '模型在此市場的往績太短，未能判斷評分是否有優勢。',
  ],
  flowEstimated: [
    'Capital flow is an estimate from prices and volume, not a count of buy and sell orders.',
    '資金流向按價格及成交量估算，並非逐筆買賣盤的統計。',
  ],
  noFundamentals: [
    'There are no fundamentals to compare for this stock, so the score leaves them out.',
    '此股票沒有可供比較的基本面數據，評分並未計入基本面。',
  ],
  fundamentalsNotBacktested: [
    `Fundamentals have too little history to learn from. They count for a fixed ${100 * PRESUMED_SHARE}% of the score, and the backtest does not cover them.`,
    `基本面的歷史數據不足以供模型學習，現以固定的 ${100 * PRESUMED_SHARE}% 比重計入評分，回測並不涵蓋這部分。`,
  ],
  pooled: [
    'This stock has too few such days of its own, so the backtest adds those of similar stocks. Cases that share their dates count as one in the verdict.',
    '此股票本身的同類日子太少，回測因此加入相似股票的個案；日期重疊的個案在判斷時只當作一次。',
  ],
};

/** The wording of each code that is given. */
export const notesFor = (
  codes: readonly (DiagnosisNoteCode | false | undefined)[],
  locale: Locale,
): DiagnosisSummary['notes'] => codes.flatMap((code) => (code ? [{ code, text: inLocale(NOTES[code], locale) }] : []));
