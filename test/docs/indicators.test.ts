import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { CATALOGUE_PAGE, renderCataloguePage } from '../../scripts/catalogue-page';
import { describeLanguage } from '../support/formula-words';

it('has a catalogue page as `npm run docs` would write it now', async () => {
  expect(await readFile(CATALOGUE_PAGE, 'utf8')).toBe(await renderCataloguePage());
});

it('documents every function and series of the formula language', async () => {
  const words = (await readFile(new URL('../../docs/formulas.md', import.meta.url), 'utf8')).split(/\W+/);
  const { functions, series } = describeLanguage();
  expect([...functions.map(({ name }) => name), ...series].filter((name) => !words.includes(name))).toEqual([]);
});
