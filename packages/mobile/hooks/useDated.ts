import { styleForAge, type TimeStyle } from '../lib/format';
import { useFormat } from './useFormat';
import { useServerNow } from './useMarketStatus';

/** Dates something that is usually recent, and adds the year when it is not. */
export function useDated() {
  const format = useFormat();
  const now = useServerNow();
  return (when: string | number, style: TimeStyle, timeZone?: string) =>
    format.time(when, styleForAge(style, when, now), timeZone);
}
