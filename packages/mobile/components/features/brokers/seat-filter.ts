import type { Seat } from '@tidebell/shared';
import { searchText } from '../../../lib/search-catalogue';

export type SeatFilter = (seat: Seat) => boolean;

/** Matches the start of an ID, with or without its leading zeros, or any part of a name. None for empty text. */
export function seatFilter(typed: string): SeatFilter | undefined {
  const text = searchText(typed);
  if (!text) return undefined;
  return ({ id, name, nameZh }) =>
    [id, id.replace(/^0+/, '')].some((spelling) => searchText(spelling).startsWith(text)) ||
    [name, nameZh].some((known) => known && searchText(known).includes(text));
}
