import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useMarketStatus';

/** Writes an instant in the phone's time zone: the time alone if it is today, and otherwise with its date. */
export function useMoment(): (instant: string) => string {
  const format = useFormat();
  const now = useServerNow();
  const today = now && format.time(now, 'date');
  return (instant) => format.time(instant, format.time(instant, 'date') === today ? 'time' : 'dayTime');
}
