import type { Bilingual } from '@tidebell/shared';
import { PATTERNS, patternTerms, type Pattern } from '../patterns';
import { anyOf, type Field } from './field';

const fieldFor = (name: Bilingual, patterns: Pattern[]): Field => ({
  name,
  group: 'pattern',
  unit: 'flag',
  addTo: (graph) => anyOf(graph, patternTerms(graph, patterns)),
});

const pointing = (way: Pattern['direction']) => PATTERNS.filter((pattern) => pattern.direction === way);

export const PATTERN_FIELDS = new Map<string, Field>([
  ['pattern.up', fieldFor(['A bullish pattern', '利好K線形態'], pointing('up'))],
  ['pattern.down', fieldFor(['A bearish pattern', '利淡K線形態'], pointing('down'))],
  ...PATTERNS.map((pattern): [string, Field] => [`pattern.${pattern.id}`, fieldFor(pattern.name, [pattern])]),
]);
