/** A day's bar starts at midnight at its exchange. Half a day on, it is that date in UTC too, in every market. */
const HALF_A_DAY_MS = 12 * 3_600_000;

export const tradeDateOf = (dayTs: number): string => new Date(dayTs + HALF_A_DAY_MS).toISOString().slice(0, 10);

/** The earliest start that a day's bar with this trade date can have. */
export const earliestOn = (tradeDate: string): number => Date.parse(tradeDate) - HALF_A_DAY_MS;
