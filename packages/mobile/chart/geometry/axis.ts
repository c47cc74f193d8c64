'worklet';

import { clamp, writeNumber, writePercent } from '../scales/numbers';
import { valueTicks, yOfValue } from '../scales/value-scale';
import type { BarColumns, Ink, Level, Palette } from '../types';
import { LABEL_SIZE, TAG_HEIGHT } from './boxes';
import type { Frame, PaneFrame } from './frame';

const PRICE_TICK_GAP = 32;
const PANEL_TICK_GAP = 17;

export interface AxisLabel {
  y: number;
  text: string;
}

export interface AxisTag extends AxisLabel {
  ink: Ink;
  solid: boolean;
}

const priceText = ({ rebasing, model }: Frame, price: number) =>
  rebasing ? writePercent(price, rebasing.base) : writeNumber(price, model.panes[0].numbers);

export function priceTicks(frame: Frame): AxisLabel[] {
  const { scale, contentTop, bottom, pane } = frame.panes[0];
  const origin = frame.rebasing?.base ?? 0;
  const unit = frame.rebasing ? origin / 10_000 : 10 ** -pane.numbers.decimals;
  const rules = { top: contentTop + LABEL_SIZE / 2, bottom: bottom - LABEL_SIZE, gap: PRICE_TICK_GAP, unit, origin };
  return valueTicks(scale, rules)
    .filter((price) => price > 0)
    .map((price) => ({ y: yOfValue(scale, price), text: priceText(frame, price) }));
}

/** Keeps each label that is at least `gap` from all those kept before it. */
function spacedOut<Label extends AxisLabel>(labels: Label[], gap: number): Label[] {
  const kept: Label[] = [];
  labels.forEach((label) => {
    if (kept.every(({ y }) => Math.abs(y - label.y) >= gap)) kept.push(label);
  });
  return kept;
}

/** A panel that is ruled at several levels, as RSI is at 30 and 70, is labelled at those. */
export function panelTicks({ scale, contentTop, bottom, pane, blank }: PaneFrame): AxisLabel[] {
  if (blank) return [];
  const { decimals, divisor } = pane.numbers;
  const unit = divisor * 10 ** -decimals;
  const rules = { top: contentTop + 2, bottom: bottom - LABEL_SIZE / 2 - 1, gap: PANEL_TICK_GAP, unit, origin: 0 };
  const labels = (pane.guides.length > 1 ? pane.guides : valueTicks(scale, rules)).map((value) => ({
    y: yOfValue(scale, value),
    text: value === 0 ? '0' : writeNumber(value, pane.numbers).replace(/(?:\.0+|(\.\d*?)0+)(\D*)$/, '$1$2'),
  }));
  return spacedOut(labels, LABEL_SIZE + 2);
}

export const levelInk = (palette: Palette, { kind }: Level): Ink => (kind === 'support' ? palette.rise : palette.fall);

/** A bar that closes where it opened takes its side from the close before. */
export function directionOf({ open, close }: BarColumns, index: number): number {
  return Math.sign(close[index] - open[index] || close[index] - close[index - 1] || 0);
}

export const inkOfSign = (palette: Palette, sign: number): Ink =>
  sign ? (sign > 0 ? palette.rise : palette.fall) : palette.neutral;

/** The tags on the price axis. Where two would touch, the more important stays: the last price before all. */
export function priceTags(frame: Frame): AxisTag[] {
  const { bars, palette, comparison, levels, drawings } = frame.model;
  const { scale, contentTop, bottom } = frame.panes[0];
  const highest = contentTop + TAG_HEIGHT / 2;
  const lowest = bottom - TAG_HEIGHT / 2;
  const tag = (price: number, ink: Ink, solid: boolean) => ({
    y: yOfValue(scale, price),
    text: priceText(frame, price),
    ink,
    solid,
  });

  const latest = bars.close.length - 1;
  const lastPrice = tag(bars.close[latest], inkOfSign(palette, directionOf(bars, latest)), true);
  lastPrice.y = clamp(lastPrice.y, highest, lowest);
  const tags = frame.model.current ? [lastPrice] : [];
  if (comparison && frame.rebasing) {
    const index = tag(comparison[frame.last] * frame.rebasing.factor, palette.comparison, true);
    const apart = index.y - lastPrice.y;
    if (Math.abs(apart) <= TAG_HEIGHT) index.y = lastPrice.y + (apart < 0 ? -1 : 1) * (TAG_HEIGHT + 1);
    tags.push(index);
  }
  for (const drawing of drawings) {
    if (drawing.anchors.length === 1) tags.push(tag(drawing.anchors[0].price, palette.accent, true));
  }
  for (const level of levels) tags.push(tag(level.price, levelInk(palette, level), false));

  const onScale = tags.filter(({ y }) => y >= highest && y <= lowest);
  return spacedOut(onScale, TAG_HEIGHT);
}
