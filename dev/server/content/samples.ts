import type { ContentDrafts, ContentKind } from '@tidebell/shared';

type Sample<Kind extends ContentKind> = Omit<ContentDrafts[Kind], 'date' | 'hidden'>;

export const SAMPLE_BRIEFING: Sample<'briefings'> = {
  review:
    'Sample text. Hong Kong shares drifted until lunch, then technology names lifted the index into the close.\n示例文字：港股上午窄幅上落，午後科技股帶動大市造好。',
  outlook:
    'Sample text. The index is close to its 20-day average, and needs more turnover to leave its range.\n示例文字：指數貼近 20 天線，成交配合才有望突破上落區間。',
  news: 'Sample text. Results season continues, and US jobs figures are due later in the week.\n示例文字：業績期持續，美國本周稍後公布就業數據。',
  watch:
    'Sample text. Chip makers and insurers have held above their recent highs.\n示例文字：晶片股及保險股企穩近期高位，可多加留意。',
};

export const SAMPLE_TOPICS: Sample<'topics'>[] = [
  {
    title: '示例：保險股獲資金追捧',
    sector: '保險',
    logic:
      '示例文字，並非真實分析。新業務價值回升，加上投資收益改善，資金由銀行股轉投保險股。若成交保持，升勢或可延續。',
    symbols: ['1299.HK', '2318.HK'],
  },
  {
    title: 'Sample: chip makers run on data-centre orders',
    sector: 'Semiconductors',
    logic:
      'Sample text, not real analysis. Fuller order books have lifted designers and foundries together. The move can last for as long as lead times keep growing.',
    symbols: ['0981.HK', '1347.HK', 'NVDA'],
  },
];

export const SAMPLE_REPORTS: Sample<'reports'>[] = [
  {
    brokerName: 'Sample Urchin Research',
    symbol: 'TSLA',
    title: 'Sample: the price assumes a great deal',
    rating: 'sell',
    targetPrice: null,
    summary: 'Sample text from a made-up broker. Margins would have to double to justify the valuation.',
  },
  {
    brokerName: '示例海帶證券',
    symbol: '0005.HK',
    title: '示例：股息穩定，估值合理',
    rating: 'hold',
    targetPrice: 112,
    summary: '虛構券商的示例文字。息差收窄的影響大致由財富管理收入抵銷，回購為股價帶來支持。',
  },
  {
    brokerName: 'Sample Coral Research',
    symbol: '0700.HK',
    title: 'Sample: advertising has room to grow',
    rating: 'buy',
    targetPrice: 720,
    summary:
      'Sample text from a made-up broker. Games are steady and advertising is gaining share, so profit should outgrow revenue for several quarters.',
  },
];

export const SAMPLE_POSTS: Sample<'posts'>[] = [
  {
    authorHandle: 'sample_patience',
    body: 'Sample post. Decide where you are wrong before you buy, and set an alert there. It is easier than deciding on the way down.',
    symbols: [],
  },
  {
    authorHandle: 'sample_nightowl',
    body: 'Sample post. Chip designers gave back their opening gap within the hour. I am waiting for a close above the high before adding.',
    symbols: ['NVDA', 'AMD'],
  },
  {
    authorHandle: '示例短炒',
    body: '示例帖文：汽車股高開後有回吐，成交未算配合，等回試 20 天線再作部署。',
    symbols: ['1211.HK', '0175.HK'],
  },
  {
    authorHandle: 'sample_harbour',
    body: 'Sample post. Buyers keep meeting every dip at the same price. A third test of that level would be worth watching.',
    symbols: ['0700.HK'],
  },
];
