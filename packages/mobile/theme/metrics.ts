export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;
export const radius = { pill: 8, tile: 12, card: 16, control: 16, list: 20, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;
/** The app's width in a wide window. */
export const COLUMN_WIDTH = 480;
/** How far text follows the system's size setting. Past this, rows of figures no longer fit a phone. */
export const LARGEST_TEXT_SCALE = 1.6;
/** The same for tabs and segments, which share one row. */
export const LARGEST_TAB_SCALE = 1.2;
/** Any larger, and three columns or buttons no longer fit a small phone. */
export const LARGEST_THREE_ABREAST_SCALE = 1.1;
