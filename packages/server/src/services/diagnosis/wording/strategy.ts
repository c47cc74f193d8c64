import {
  formatPrice,
  inLocale,
  type Bilingual,
  type DiagnosisSummary,
  type Locale,
  type Stance,
  type Trend,
} from '@tidebell/shared';

type Findings = Pick<DiagnosisSummary, 'symbol' | 'shortTrend' | 'midTrend' | 'lean' | 'strategy'>;
type Prices = Record<'zone' | 'invalidation' | 'resistance', string>;

const TRENDS: Record<Trend | 'unknown', Bilingual> = {
  up: ['up', '向上'],
  flat: ['flat', '橫行'],
  down: ['down', '向下'],
  unknown: ['not yet known', '未能判斷'],
};

const PLANS: Record<Stance, (prices: Prices) => Bilingual> = {
  accumulate: ({ zone, invalidation, resistance }) => [
    `This favours building a position in stages around ${zone}, with the next resistance at ${resistance}. A fall below ${invalidation} would prove it wrong.`,
    `可考慮在 ${zone} 附近分段吸納，下一個阻力位為 ${resistance}；跌穿 ${invalidation} 則看法失效。`,
  ],
  buyDips: ({ zone, invalidation, resistance }) => [
    `This favours waiting for a dip to ${zone} over chasing it towards resistance at ${resistance}. A fall below ${invalidation} would prove it wrong.`,
    `宜待回落至 ${zone} 才考慮買入，不宜高追，阻力位為 ${resistance}；跌穿 ${invalidation} 則看法失效。`,
  ],
  wait: ({ zone, invalidation, resistance }) => [
    `There is too little agreement to act on. Watch support at ${zone} and resistance at ${resistance}; a fall below ${invalidation} would break the range.`,
    `訊號未夠一致，宜先觀望。留意 ${zone} 的支持及 ${resistance} 的阻力；跌穿 ${invalidation} 即代表區間失守。`,
  ],
  reduce: ({ zone, invalidation, resistance }) => [
    `This favours trimming on a rebound towards resistance at ${resistance}, with support at ${zone}. A rise above ${invalidation} would prove it wrong.`,
    `可考慮趁反彈至阻力位 ${resistance} 附近減持，支持位在 ${zone}；升穿 ${invalidation} 則看法失效。`,
  ],
  avoid: ({ zone, invalidation, resistance }) => [
    `This favours staying out until support at ${zone} has held, with resistance at ${resistance}. A rise above ${invalidation} would prove it wrong.`,
    `在 ${zone} 的支持確認守穩前宜暫時迴避，阻力位為 ${resistance}；升穿 ${invalidation} 則看法失效。`,
  ],
};

const NO_PLAN: Bilingual = [
  'There has been too little recent trading to set out a strategy.',
  '近期的交易紀錄太少，未能制訂策略。',
];

function trendSentence({ shortTrend, midTrend }: Findings): Bilingual | null {
  if (!shortTrend) return null;
  const [short, mid] = [TRENDS[shortTrend], TRENDS[midTrend ?? 'unknown']];
  return [
    `The short-term trend is ${short[0]} and the medium-term trend is ${mid[0]}.`,
    `短線趨勢${short[1]}，中線趨勢${mid[1]}。`,
  ];
}

/** Speaks of the nearer horizon, unless only the further one has a lean. */
function leanSentence({ lean }: Findings): Bilingual | null {
  if (!lean) return null;
  const [side, period, periodZh] =
    lean.short === 'neutral' ? [lean.mid, 'month', '一個月'] : [lean.short, 'week', '一週'];
  if (side === 'neutral') return ['The model has no clear lean.', '模型沒有明顯傾向。'];
  const [verb, verbZh] = side === 'positive' ? ['beating', '跑贏'] : ['trailing', '跑輸'];
  return [
    `The model leans towards it ${verb} the market over the next ${period}.`,
    `模型傾向認為它未來${periodZh}${verbZh}大市。`,
  ];
}

function planSentence({ symbol, strategy }: Findings): Bilingual {
  if (!strategy) return NO_PLAN;
  const { stance, entry, invalidation, resistance } = strategy;
  const price = (level: number) => formatPrice(symbol, level);
  return PLANS[stance]({
    zone: entry.low === entry.high ? price(entry.low) : `${price(entry.low)}–${price(entry.high)}`,
    invalidation: price(invalidation.price),
    resistance: price(resistance.price),
  });
}

export const strategyText = (findings: Findings, locale: Locale): string =>
  [trendSentence(findings), leanSentence(findings), planSentence(findings)]
    .flatMap((sentence) => (sentence ? inLocale(sentence, locale) : []))
    .join(inLocale([' ', ''], locale));
