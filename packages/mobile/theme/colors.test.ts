import { expect, test } from 'vitest';
import { darkColors, lightColors } from './colors';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(top, bottom) {
  const [red, green, blue, alpha = 1] = channels(top);
  return [red, green, blue].map((value, index) => value * alpha + channels(bottom)[index] * (1 - alpha));
}

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function luminance(color) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, background) {
  const [darker, lighter] = [luminance(channels(text)), luminance(background)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ dark: darkColors, light: lightColors }))('%s text keeps a contrast of 4.5', (_, colors) => {
  const hues = ['neutral', 'accent', 'green', 'red', 'amber', 'blue'].map((name) => colors[name]);
  const pairs = [colors.page, colors.card].flatMap((ground) => [
    ...[colors.text, colors.secondary, ...colors.series].map((text) => [text, channels(ground)]),
    ...hues.map(({ text, tint }) => [text, over(tint, ground)]),
  ]);
  pairs.push([colors.onFilled, channels(colors.filled)], [colors.onFilled, channels(colors.danger)]);
  expect(pairs.filter(([text, background]) => contrast(text, background) < 4.5)).toEqual([]);
});
