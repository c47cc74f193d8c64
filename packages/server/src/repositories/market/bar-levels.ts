/** What bars are stored under, finest first. Each level rolls up into the next. */
export const LEVELS = ['part', '1m', '5m', '15m', '60m', 'day'] as const;
export type Level = (typeof LEVELS)[number];
