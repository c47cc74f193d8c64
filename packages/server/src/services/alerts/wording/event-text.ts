import {
  formatLevel,
  formatPercent,
  inLocale,
  type AlertEvent,
  type AlertReading,
  type Bilingual,
  type Locale,
} from '@tidebell/shared';
import type { Reading } from '@tidebell/analytics/alerts';
import type { EventRow, FiringFacts } from '../../../repositories/alerts/event.repository';
import { indicatorText, ruleText } from './rule-text';

const CAUSES = {
  split: ['had a share split or consolidation', '已進行拆股或合股'],
  dividend: ['went ex-dividend', '已除息'],
  planLapsed: ['your premium plan has ended', '你的高級計劃已結束'],
  noRealtime: ['you no longer have real-time quotes in this market', '你已沒有此市場的即時報價'],
} satisfies Record<string, Bilingual>;

function firingText({ symbol, rule }: EventRow, { price, readings, findings }: FiringFacts): Bilingual {
  const at = formatLevel(symbol, price);
  const level = formatLevel(symbol, rule.threshold ?? 0);
  const found = [findings.map(([en]) => en).join('; '), findings.map(([, zh]) => zh).join('；')];

  switch (rule.kind) {
    case 'priceAbove':
      return [
        `${symbol} traded at ${at}, at or above your level of ${level}.`,
        `${symbol} 報 ${at}，已升至你設定的 ${level} 或以上。`,
      ];
    case 'priceBelow':
      return [
        `${symbol} traded at ${at}, at or below your level of ${level}.`,
        `${symbol} 報 ${at}，已跌至你設定的 ${level} 或以下。`,
      ];
    case 'changePct': {
      const change = formatPercent(readings[0].value ?? 0);
      return [
        `${symbol} traded at ${at}, ${change} from the previous close.`,
        `${symbol} 報 ${at}，較前收市價 ${change}。`,
      ];
    }
    case 'indicatorReversal': {
      const [en, zh] = indicatorText(rule);
      return [`${symbol} at ${at}. ${en}: ${found[0]}.`, `${symbol} 報 ${at}，${zh}發出訊號：${found[1]}。`];
    }
    case 'condition':
      return [`${symbol} at ${at}. ${found[0]}.`, `${symbol} 報 ${at}，${found[1]}。`];
  }
}

function eventText(row: EventRow): Bilingual {
  const { symbol, facts } = row;
  if (facts.kind === 'fired') return firingText(row, facts);

  const [en, zh] = ruleText(symbol, row.rule);
  switch (facts.kind) {
    case 'rescaled': {
      const [cause, former] = [CAUSES[facts.action], ruleText(symbol, facts.formerRule)];
      return [
        `${symbol} ${cause[0]}, so your alert “${former[0]}” is now “${en}”.`,
        `${symbol} ${cause[1]}，你的提醒「${former[1]}」已調整為「${zh}」。`,
      ];
    }
    case 'paused': {
      const cause = CAUSES[facts.reason];
      return [
        `Your ${symbol} alert “${en}” is paused because ${cause[0]}.`,
        `由於${cause[1]}，${symbol} 的提醒「${zh}」已暫停。`,
      ];
    }
    case 'expired':
      return [
        `${symbol} was delisted, so your alert “${en}” has expired.`,
        `${symbol} 已除牌，你的提醒「${zh}」已失效。`,
      ];
  }
}

export const presentReadings = (readings: Reading[], locale: Locale): AlertReading[] =>
  readings.map((reading) => ({ ...reading, label: inLocale(reading.label, locale) }));

export function presentEvent(row: EventRow, locale: Locale): AlertEvent {
  const { facts, name, userId, ownerLocale, ...kept } = row;
  const firing = facts.kind === 'fired' ? facts : undefined;
  return {
    ...kept,
    kind: facts.kind,
    title: inLocale(name, locale),
    message: inLocale(eventText(row), locale),
    ruleText: inLocale(ruleText(row.symbol, row.rule), locale),
    price: firing?.price ?? null,
    bar: firing?.bar ?? null,
    readings: presentReadings(firing?.readings ?? [], locale),
    delivered: row.delivery === 'delivered',
  };
}
