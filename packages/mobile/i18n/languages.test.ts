import { ERROR_STATUS } from '@tidebell/shared';
import { expect, test } from 'vitest';
import { en } from './en';
import { zhHant } from './zh-Hant';

const texts = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : texts(value, `${prefix}${key}.`),
  );

/** Each key with its placeholders. Chinese has no singular, so `_one` forms are left out. */
const outline = (tree) =>
  Object.fromEntries(
    texts(tree)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<=\{\{)\w+/g))].sort()]),
  );

test.each(Object.keys(en))('%s has the same keys and placeholders in both languages', (feature) => {
  expect(outline(zhHant[feature])).toEqual(outline(en[feature]));
});

test('no text is empty', () => {
  expect(texts({ en, zhHant }).filter(([, text]) => !text)).toEqual([]);
});

test('every error code of the API has a message', () => {
  expect(Object.keys(ERROR_STATUS).filter((code) => !en.common.failures[code])).toEqual([]);
});
