const HALF_A_DAY_MS = 12 * 3_600_000;

/** A day's bar starts at midnight at its exchange. Half a day on, it is that date in UTC too, in both markets. */
export const tradeDateOf = (ts: number): string => new Date(ts + HALF_A_DAY_MS).toISOString().slice(0, 10);
