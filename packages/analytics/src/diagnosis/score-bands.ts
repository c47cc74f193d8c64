const BAND_WIDTH = 20;

export const SCORE_BANDS = [0, 20, 40, 60, 80].map((scoreFrom) => ({
  scoreFrom,
  scoreTo: scoreFrom === 80 ? 100 : scoreFrom + BAND_WIDTH - 1,
}));

export const bandOf = (score: number): number => Math.min(SCORE_BANDS.length - 1, Math.floor(score / BAND_WIDTH));

/** Marks a day without a score in a stock's history. */
export const NO_SCORE = 255;
