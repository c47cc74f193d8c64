import { formatPercent } from '@tidebell/shared';
import { toneOfChange, type Tone } from '../../../theme';

/** A share of a whole: 0.564 is 56%. */
export const formatRate = (fraction: number, decimals = 0): string => `${(fraction * 100).toFixed(decimals)}%`;

/** A gain or a loss: 0.012 is +1.20%. */
export const formatReturn = (fraction: number, decimals = 2): string => formatPercent(fraction * 100, decimals);

export const formatCount = (count: number): string => count.toLocaleString('en-US');

/** A return that rounds to nothing has no sign, and so no colour. */
export const toneOfReturn = (fraction: number): Tone => toneOfChange(parseFloat(formatReturn(fraction)));
