import type { Seat } from '@tidebell/shared';
import { useFormat } from '../../../hooks/useFormat';

/** Empty for a seat that the feed has not named. */
export function useSeatName(): (seat: Seat) => string {
  const format = useFormat();
  return ({ name, nameZh }) => format.name({ name: name ?? '', nameZh });
}
