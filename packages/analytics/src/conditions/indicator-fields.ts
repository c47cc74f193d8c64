import type { Bilingual } from '@tidebell/shared';
import { refuse, scopeOf, type Graph } from '../formula';
import {
  findDeclaration,
  joinZh,
  outputsOf,
  plotLabel,
  resolveParams,
  titleOf,
  TREND_KEY,
  wholeRule,
} from '../indicators';
import { anyOf, type Field } from './field';

/** `rsi`, `rsi14`, `macd(5,35,5)`, each with or without a part such as `.dea`. */
const REFERENCE = /^([\w-]+)(?:\(([^()]*)\))?(?:\.(\w+))?$/;

function readReference(id: string) {
  const [, name = '', list, part] = REFERENCE.exec(id) ?? [];
  const [, stem = name, suffix] = findDeclaration(name) || list ? [] : (/^(\D+)(\d+)$/.exec(name) ?? []);
  const declaration = findDeclaration(stem);
  if (!declaration) return undefined;

  const params = resolveParams(declaration.params, (list || suffix)?.split(',').map(Number) ?? []);
  const title = titleOf(declaration, params);
  return {
    declaration,
    part: part as string | undefined,
    title,
    titled: ([en, zh]: Bilingual): Bilingual => [`${title[0]} ${en}`, joinZh(title[1], zh)],
    scopeIn: (graph: Graph) => scopeOf(declaration.formula, params, graph),
  };
}

/** One plot of an indicator: by default its first. */
export function indicatorField(id: string): Field | undefined {
  const reference = readReference(id);
  if (!reference) return undefined;
  const { declaration, title, titled, scopeIn } = reference;
  const keys = [...outputsOf(declaration).keys()];
  const key = reference.part ?? keys[0];
  if (!keys.includes(key)) {
    const known = keys.join(', ').toUpperCase();
    refuse([
      `${declaration.label[0]} has only these lines: ${known}`,
      joinZh(declaration.label[1], `只有以下數值：${known}`),
    ]);
  }
  const goesWithoutSaying = keys.length === 1 || plotLabel(key)[0] === declaration.label[0];
  return {
    name: goesWithoutSaying ? title : titled(plotLabel(key)),
    aliases: declaration.name,
    group: 'indicator',
    unit: key === TREND_KEY ? 'number' : declaration.unit,
    premium: declaration.premium,
    addTo: (graph) => scopeIn(graph).add(key),
  };
}

/** An indicator's signals of one kind or direction, or all of them. */
export function signalField(id: string): Field | undefined {
  const reference = readReference(id);
  if (!reference) return undefined;
  const { declaration, part, titled, scopeIn } = reference;
  const rules = declaration.signals.filter((rule) => !part || [rule.kind.toLowerCase(), rule.direction].includes(part));
  if (rules.length === 0) return undefined;
  const labels = (language: 0 | 1) => rules.map((rule) => rule.label[language].toLowerCase());
  return {
    name: titled([labels(0).join(' or '), labels(1).join('或')]),
    aliases: declaration.name,
    group: 'signal',
    unit: 'flag',
    premium: declaration.premium,
    addTo(graph) {
      const scope = scopeIn(graph);
      return anyOf(
        graph,
        rules.map((rule) => scope.add(wholeRule(rule))),
      );
    },
  };
}
