import { CONDITION_OPS, type ConditionField } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../store/preferences';
import { themedStyles } from '../../../theme';
import { Chip, Choice, Column, Field, NumberInput, Row } from '../../ui';
import { unitOf, type ConditionDraft } from './condition-draft';
import type { Catalogue } from './series';
import { SeriesFields } from './SeriesFields';
import { typingUnit } from './units';

interface ComparisonFieldsProps {
  draft: ConditionDraft;
  catalogue: Catalogue;
  offered: ConditionField[];
  onChange(change: Partial<ConditionDraft>): void;
}

const withSide = <Side,>([first, second]: [Side, Side], index: number, side: Side): [Side, Side] =>
  index === 0 ? [side, second] : [first, side];

export function ComparisonFields({ draft, catalogue, offered, onChange }: ComparisonFieldsProps) {
  const { t } = useTranslation(['conditions', 'common']);
  const styles = useStyles();
  const { suffix } = typingUnit(unitOf(draft), useLocale());
  const { op, against, numbers, series } = draft;
  const labels = op === 'between' ? [t('from'), t('to')] : [t(against === 'number' ? 'value' : 'against.series')];

  function problemAt(index: number): string | undefined {
    const [lower, upper] = numbers;
    if (Number.isNaN(numbers[index])) return t('common:invalid.number');
    return index === 1 && lower !== null && upper !== null && upper < lower ? t('upperTooLow') : undefined;
  }

  return (
    <>
      <Field label={t('test')}>
        <Row wrap role="radiogroup" aria-label={t('test')} style={styles.ops}>
          {CONDITION_OPS.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`op.${name}`)}
              selected={name === op}
              onPress={() => onChange({ op: name })}
            />
          ))}
        </Row>
      </Field>
      <Choice
        label={t('against.label')}
        values={['number', 'series'] as const}
        nameOf={(name) => t(`against.${name}`)}
        value={against}
        onChange={(next) => onChange({ against: next })}
      />
      {against === 'number' ? (
        <Row align="flex-start">
          {labels.map((label, index) => (
            <Column key={index} fill>
              <NumberInput
                signed
                label={label}
                suffix={suffix}
                value={numbers[index]}
                error={problemAt(index)}
                onChange={(typed) => onChange({ numbers: withSide(numbers, index, typed) })}
              />
            </Column>
          ))}
        </Row>
      ) : (
        labels.map((label, index) => (
          <SeriesFields
            key={index}
            label={label}
            catalogue={catalogue}
            offered={offered.filter((field) => field.unit !== 'flag')}
            value={series[index]}
            onChange={(side) => onChange({ series: withSide(series, index, side) })}
          />
        ))
      )}
    </>
  );
}

const useStyles = themedStyles(() => ({ ops: { rowGap: 0 } }));
