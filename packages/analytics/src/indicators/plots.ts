import type { Bilingual } from '@tidebell/shared';

type Tone = 'up' | 'down' | 'neutral';
type Colouring = { tone?: Tone; trendKey?: string };

/** How some of a formula's outputs are drawn. */
export type PlotStyle = { keys: string[] } & (
  | { kind: 'line'; tone?: Tone; param?: string }
  | ({ kind: 'dots' | 'histogram' } & Colouring)
  | { kind: 'twoColour'; trendKey: string }
  | { kind: 'band' }
  | { kind: 'strip' }
);

/** An output of this name is not drawn: its sign colours another plot. */
export const TREND_KEY = 'trend';
export const BY_TREND = { trendKey: TREND_KEY };

export const line = (key: string, tone: Tone): PlotStyle => ({ kind: 'line', keys: [key], tone });
export const dots = (key: string, colouring?: Colouring): PlotStyle => ({ kind: 'dots', keys: [key], ...colouring });
export const histogram = (key: string, colouring?: Colouring): PlotStyle => ({
  kind: 'histogram',
  keys: [key],
  ...colouring,
});
export const twoColour = (key: string): PlotStyle => ({ kind: 'twoColour', keys: [key], ...BY_TREND });
export const band = (upper = 'upper', lower = 'lower'): PlotStyle => ({ kind: 'band', keys: [upper, lower] });
export const strip = (...keys: string[]): PlotStyle => ({ kind: 'strip', keys });
export const opposed = (up: string, down: string): PlotStyle[] => [line(up, 'up'), line(down, 'down')];

/** Lines such as ma1 and ma2, labelled with the values of period1 and period2. */
export const linePerPeriod = (stem: string, count: number): PlotStyle[] =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'line',
    keys: [stem + (index + 1)],
    param: `period${index + 1}`,
  }));

const WORDS = new Map<string, Bilingual>(
  Object.entries({
    upper: ['Upper', '上軌'],
    mid: ['Middle', '中軌'],
    lower: ['Lower', '下軌'],
    top: ['Outer upper', '外上軌'],
    bottom: ['Outer lower', '外下軌'],
    signal: ['Signal', '訊號線'],
    hist: ['Histogram', '柱'],
    fast: ['Fast', '快線'],
    slow: ['Slow', '慢線'],
    up: ['Up', '上升'],
    down: ['Down', '下跌'],
    bull: ['Bull', '好方'],
    bear: ['Bear', '淡方'],
    main: ['Main line', '主線'],
    stop: ['Stop', '止蝕位'],
    score: ['Score', '評分'],
    volume: ['Volume', '成交量'],
    turnover: ['Turnover', '成交額'],
    average: ['Average', '平均'],
    gap: ['Gaps', '裂口'],
    session: ['Sessions', '盤中'],
    trend: ['Direction', '方向'],
    shortterm: ['Short trend', '短線'],
    midterm: ['Medium trend', '中線'],
    momentum: ['Momentum', '動能'],
    power: ['Power', '力度'],
    flow: ['Money flow', '資金'],
    position: ['Position', '位置'],
  }),
);

/** A plot named by a word is translated. Any other name is an abbreviation, the same in both languages. */
export const plotLabel = (key: string): Bilingual =>
  WORDS.get(key.toLowerCase()) ?? [key.toUpperCase(), key.toUpperCase()];
