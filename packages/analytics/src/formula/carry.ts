/** The value that a running series had on the bar at `ts`. */
export interface Anchor {
  ts: number;
  level: number;
}

/**
 * What lets a sliding window of one symbol's bars go on where its whole history left off: for each rule, an anchor
 * for each of its running series. Every evaluation at the latest bar reads it and moves it forward.
 */
export type Carry = Map<string, Anchor[]>;

export const createCarry = (): Carry => new Map();
