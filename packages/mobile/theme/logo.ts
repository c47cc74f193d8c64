/** The mark, on a square of 64: a bell whose rim is a wave. The icons and the splash are drawn from it too. */
export const LOGO_SIZE = 64;
export const LOGO_RADIUS = 16;

export const LOGO_BELL =
  'M32 10.5a3 3 0 0 1 3 3v.9c6 1.4 9.4 6.4 9.4 12.8c0 4.6.7 7.4 2.3 10.1c.4.7.2 1.4-.5 1.7' +
  'c-5 2.2-9.4.8-14.2-1.3c-4.3-1.9-8.4-3.2-13.8-1.5c1-2.4 1.4-5 1.4-9c0-6.4 3.4-11.4 9.4-12.8v-.9a3 3 0 0 1 3-3z';
export const LOGO_WAVE = { path: 'M14.5 43.2c6.5-4.2 11.5-2.6 17.5 0s11 4.2 17.5 0', width: 3.6 };
export const LOGO_CLAPPER = { cx: 30.5, cy: 51, r: 3.4 };
