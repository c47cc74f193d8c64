import type { Condition, ConditionField } from '@tidebell/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { useLocale } from '../../../store/preferences';
import { Button, Choice, Input, Sheet, Text } from '../../ui';
import { ComparisonFields } from './ComparisonFields';
import { conditionOf, hasPeriod, unitOf, type ConditionDraft } from './condition-draft';
import { IntervalPicker } from './IntervalPicker';
import type { Catalogue } from './series';
import { SeriesFields } from './SeriesFields';
import { useFormulaCheck } from './useFormulaCheck';

interface ConditionSheetProps {
  title: string;
  initial: ConditionDraft;
  catalogue: Catalogue;
  offered: ConditionField[];
  formulas: boolean;
  onDone(condition: Condition): void;
  onClose(): void;
}

export function ConditionSheet({ title, initial, catalogue, offered, formulas, onDone, onClose }: ConditionSheetProps) {
  const { t } = useTranslation(['conditions', 'common']);
  const locale = useLocale();
  const [draft, setDraft] = useState(initial);
  const change = (part: Partial<ConditionDraft>) => setDraft({ ...draft, ...part });
  const typed = draft.source === 'formula';
  const check = useFormulaCheck(typed ? draft.formula : '');
  const condition = typed && !check.valid ? undefined : conditionOf(draft, locale);

  function chooseSource(source: ConditionDraft['source']): void {
    // Most formulas say yes or no, which is "above 0".
    const firstFormula = source === 'formula' && draft.formula === '';
    change(firstFormula ? { source, op: 'gt', against: 'number', numbers: [0, null] } : { source });
  }

  async function close(): Promise<void> {
    const hasTyped = draft.formula !== initial.formula || draft.numbers.some((n, at) => n && n !== initial.numbers[at]);
    if (!hasTyped || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={() => void close()}
      footer={<Button label={t('common:done')} disabled={!condition} onPress={() => condition && onDone(condition)} />}
    >
      {formulas && (
        <Choice
          hideLabel
          label={t('source.label')}
          values={['field', 'formula'] as const}
          nameOf={(source) => t(`source.${source}`)}
          value={draft.source}
          onChange={chooseSource}
        />
      )}
      {typed ? (
        <Input
          multiline
          label={t('formula.label')}
          placeholder="CROSS(C, MA(C,20)) AND V > REF(V,1)"
          hint={t('formula.hint')}
          error={check.problem}
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          value={draft.formula}
          onChangeText={(formula) => change({ formula })}
        />
      ) : (
        <SeriesFields
          label={t('field')}
          catalogue={catalogue}
          offered={offered}
          value={draft.left}
          onChange={(left) => change({ left })}
        />
      )}
      {unitOf(draft) === 'flag' ? (
        <Text size={13} tone="secondary">
          {t('flagHint')}
        </Text>
      ) : (
        <ComparisonFields draft={draft} catalogue={catalogue} offered={offered} onChange={change} />
      )}
      {hasPeriod(draft) && <IntervalPicker value={draft.interval} onChange={(interval) => change({ interval })} />}
    </Sheet>
  );
}
