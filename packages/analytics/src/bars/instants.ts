const MOST_KEPT = 20_000;
const written = new Map<number, string>();

/** A bar's time in ISO 8601. Writing one is slow, and a market's stocks share theirs. */
export function barInstant(ts: number): string {
  // Small whole numbers make much quicker keys than milliseconds do.
  const minute = ts / 60_000;
  let text = written.get(minute);
  if (text === undefined) {
    if (written.size === MOST_KEPT) written.clear();
    written.set(minute, (text = new Date(ts).toISOString()));
  }
  return text;
}
