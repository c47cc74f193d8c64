import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { formatCompact, formatTime, securityName, type Named, type TimeStyle } from '../lib/format';
import { useLocale } from '../store/preferences';

/** The formatters that depend on the language. */
export function useFormat() {
  const locale = useLocale();
  return useMemo(
    () => ({
      compact: (value: number) => formatCompact(value, locale),
      time: (when: string | number, style: TimeStyle, timeZone?: string) => formatTime(when, style, locale, timeZone),
      /** By the phone's clock, with the day only if it is not that of `now`. */
      near: (when: string | number, now: string | number = Date.now()) =>
        formatTime(when, isSameDay(when, now) ? 'time' : 'dayTime', locale),
      name: (security: Named) => securityName(security, locale),
    }),
    [locale],
  );
}
