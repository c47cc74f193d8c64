import type { Seat } from '@tidebell/shared';

export type SeatFilter = (seat: Seat) => boolean;

const plain = (text: string) => text.normalize('NFKC').trim().toLowerCase();

/** Matches the start of an ID, with or without its leading zeros, or any part of a name. None for empty text. */
export function seatFilter(typed: string): SeatFilter | undefined {
  const text = plain(typed);
  if (!text) return undefined;
  return ({ id, name, nameZh }) =>
    [id, id.replace(/^0+/, '')].some((spelling) => plain(spelling).startsWith(text)) ||
    [name, nameZh].some((known) => known && plain(known).includes(text));
}
