import path from 'node:path';
import { CATALOGUE, describeIndicator, prepareIndicator, type Declaration } from '@tidebell/analytics/indicators';
import { PATTERNS, type Pattern } from '@tidebell/analytics/patterns';
import { INDICATOR_FAMILIES } from '@tidebell/shared';
import { format, resolveConfig } from 'prettier';

export const CATALOGUE_PAGE = path.join(import.meta.dirname, '../docs/indicator-catalogue.md');

const PRIOR_MOVES: Record<Pattern['after'], string> = {
  fall: 'after a fall',
  rise: 'after a rise',
  either: 'after a rise or a fall',
  noRise: 'except after a rise',
  noFall: 'except after a fall',
};

const code = (formula: string) => `\`${formula.trim().replace(/\s+/g, ' ')}\``;

function indicatorEntry(declaration: Declaration): string {
  const { id, pane, premium, params, reading, signals } = describeIndicator(declaration, 'en');
  const place = pane === 'main' ? 'Over the candles' : 'In its own pane';
  const settings = params.map((param) => `\`${param.name}\` ${param.default} (${param.min}–${param.max})`);
  return [
    `### ${declaration.name.join(' · ')} (\`${id}\`)\n\n${reading}\n`,
    `- ${place}${premium ? ', premium' : ''}. Complete from bar ${prepareIndicator(id).warmUp + 1}.`,
    ...(settings.length > 0 ? [`- Parameters: ${settings.join(', ')}`] : []),
    ...signals.map(({ label, kind, meaning }) => `- ${label} (\`${kind}\`): ${meaning}`),
    `- ${code(declaration.formula)}`,
  ].join('\n');
}

const patternEntry = ({ id, name, direction, after, meaning, shape }: Pattern) =>
  `- **${name.join(' · ')}** (\`${id}\`): ${direction}, ${PRIOR_MOVES[after]}. ${meaning} ${code(shape)}`;

export async function renderCataloguePage(): Promise<string> {
  const families = INDICATOR_FAMILIES.flatMap((family) => {
    const members = CATALOGUE.filter((declaration) => declaration.family === family);
    return [`## ${describeIndicator(members[0], 'en').familyName} (${members.length})`, ...members.map(indicatorEntry)];
  });
  const page = [
    '# Indicator catalogue',
    `${CATALOGUE.length} indicators and ${PATTERNS.length} K-line patterns, each with the formula that computes it.
[Formulas](formulas.md) explains the language. \`npm run docs\` writes this page.`,
    ...families,
    '## K-line patterns',
    PATTERNS.map(patternEntry).join('\n'),
  ];
  return format(page.join('\n\n'), { ...(await resolveConfig(CATALOGUE_PAGE)), filepath: CATALOGUE_PAGE });
}
