import { INTERVAL_NAMES } from '@tidebell/analytics/conditions';
import { joinZh } from '@tidebell/analytics/indicators';
import { formatLevel, type AlertDirection, type AlertRule, type Bilingual } from '@tidebell/shared';
import { watchOf } from '../watches';

const MOVES: Record<AlertDirection, Bilingual> = {
  either: ['rises or falls', '升或跌'],
  up: ['rises', '升'],
  down: ['falls', '跌'],
};

const SIGNALS: Record<AlertDirection, Bilingual> = {
  either: ['any signal', '任何訊號'],
  up: ['a bullish signal', '看漲訊號'],
  down: ['a bearish signal', '看跌訊號'],
};

const phrasesOf = (rule: AlertRule): Bilingual[] => watchOf(rule)?.phrases ?? [['A withdrawn rule', '已停用的規則']];

/** An indicator with its parameters and period: MACD(12,26,9) on the daily chart. */
export function indicatorText(rule: AlertRule): Bilingual {
  const [title] = phrasesOf(rule);
  const period = INTERVAL_NAMES[rule.interval ?? 'day'];
  return [`${title[0]} on the ${period[0]} chart`, `${period[1]} ${title[1]} `];
}

/** The rule as a sentence. */
export function ruleText(symbol: string, rule: AlertRule): Bilingual {
  const level = formatLevel(symbol, rule.threshold ?? 0);
  const direction = rule.direction ?? 'either';

  switch (rule.kind) {
    case 'priceAbove':
      return [`Price rises to ${level} or above`, `價格升至 ${level} 或以上`];
    case 'priceBelow':
      return [`Price falls to ${level} or below`, `價格跌至 ${level} 或以下`];
    case 'changePct': {
      const [en, zh] = MOVES[direction];
      return [
        `Price ${en} ${rule.threshold}% or more from the previous close`,
        `較前收市價${zh} ${rule.threshold}% 或以上`,
      ];
    }
    case 'indicatorReversal': {
      const [en, zh] = indicatorText(rule);
      return [`${en} gives ${SIGNALS[direction][0]}`, `${zh}發出${SIGNALS[direction][1]}`];
    }
    case 'condition':
      return phrasesOf(rule).reduce((all, next) => [`${all[0]} and ${next[0]}`, joinZh(all[1], '，且', next[1])]);
  }
}
