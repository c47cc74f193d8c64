/** The time by which market and plan logic runs, in epoch milliseconds. */
export interface Clock {
  now(): number;
}
