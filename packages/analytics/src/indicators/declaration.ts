import type { Bilingual, IndicatorFamily, ValueUnit } from '@tidebell/shared';
import type { ParamDeclarations } from './params';
import type { PlotStyle } from './plots';
import type { SignalDeclaration } from './signal-rules';

export interface Declaration {
  id: string;
  name: Bilingual;
  /** For legends and chips. */
  label: Bilingual;
  reading: Bilingual;
  family: IndicatorFamily;
  pane: 'main' | 'sub';
  /** An alert's level on a `price` or a `volume` is rescaled at a split. */
  unit: ValueUnit;
  /** A panel's decimals, where the unit's usual ones do not suit. */
  precision?: number;
  premium: boolean;
  params: ParamDeclarations;
  /** Each `NAME:…` line is a plot, and the first is the indicator's headline value. */
  formula: string;
  /** The plots that are not plain lines. */
  plots: PlotStyle[];
  guides: number[];
  signals: SignalDeclaration[];
}

type Entry = Pick<Declaration, 'id' | 'name' | 'reading' | 'formula'> &
  Partial<Omit<Declaration, 'label' | 'family' | 'pane'>> & { label?: string | Bilingual };

const declare =
  (pane: Declaration['pane'], unit: ValueUnit) =>
  (family: IndicatorFamily, entries: Entry[]): Declaration[] =>
    entries.map(({ id, label = id.toUpperCase(), ...entry }) => ({
      id,
      label: typeof label === 'string' ? [label, label] : label,
      family,
      pane,
      unit,
      premium: false,
      params: {},
      plots: [],
      guides: [],
      signals: [],
      ...entry,
    }));

/** Indicators drawn over the candles. */
export const overlays = declare('main', 'price');
/** Indicators drawn in a pane of their own. */
export const panels = declare('sub', 'number');

export const FAMILY_NAMES: Record<IndicatorFamily, Bilingual> = {
  tidebell: ['Tidebell tools', '潮鈴獨家'],
  averages: ['Averages', '移動平均'],
  trend: ['Trend', '趨勢'],
  momentum: ['Momentum', '動量'],
  volatility: ['Volatility and bands', '波幅及通道'],
  volume: ['Volume and money flow', '成交及資金流'],
  classics: ['HK and mainland classics', '中港經典'],
  statistics: ['Statistics', '統計'],
  relative: ['Against the index', '相對大市'],
};
