import { formatPercent, type Bilingual, type ValueUnit } from '@tidebell/shared';
import { formatValue } from '../conditions';
import type { Figures, Model } from './model';

const FIGURE = /\{(\w+):(\w+)\}/g;

const joinEach = (texts: Bilingual[], [en, zh]: Bilingual): Bilingual => [
  texts.map((text) => text[0]).join(en),
  texts.map((text) => text[1]).join(zh),
];

export const joinReasons = (reasons: Bilingual[]): Bilingual => joinEach(reasons, ['. ', '；']);

/** Why a model picked a security, in that security's own numbers. */
export function reasonFor({ reason }: Model, figures: Figures): Bilingual {
  const isKnown = ([en]: Bilingual) => [...en.matchAll(FIGURE)].every(([, name]) => !Number.isNaN(figures[name]));
  const fill = (clause: Bilingual, language: 0 | 1) =>
    clause[language].replace(FIGURE, (_, name: string, unit: ValueUnit | 'change') => {
      const value = figures[name];
      if (typeof value === 'string') return value;
      return unit === 'change' ? formatPercent(value) : formatValue(value, unit)[language];
    });
  return joinEach(
    reason.filter(isKnown).map((clause) => [fill(clause, 0), fill(clause, 1)]),
    [', ', '，'],
  );
}
