import { CONTENT_DRAFTS, RATINGS, type Piece } from '@tidebell/shared';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { SymbolPicker } from '../../../shared';
import { Field, NumberField, Segmented, SelectButton, TextField } from '../../../ui';
import { useToday } from '../usePieceState';
import { DateField } from './DateField';
import { FormFrame } from './FormFrame';

const BLANK = {
  brokerName: '',
  symbol: '',
  title: '',
  rating: 'hold',
  targetPrice: null,
  summary: '',
  hidden: false,
} as const;

export function ReportForm({ piece }: { piece?: Piece<'reports'> }) {
  const { t } = useTranslation(['console', 'research']);
  const date = useToday();
  const [picking, setPicking] = useState(false);
  const form = useSchemaForm(CONTENT_DRAFTS.reports, { defaultValues: piece ?? { ...BLANK, date } });
  const { control } = form;
  const stock = useController({ control, name: 'symbol' });
  const rating = useController({ control, name: 'rating' });

  return (
    <FormFrame kind="reports" piece={piece} form={form}>
      <TextField control={control} name="brokerName" label={t('fields.brokerName')} />
      <SelectButton
        label={t('fields.symbol')}
        text={stock.field.value || undefined}
        error={stock.fieldState.error && t('fields.chooseSymbol')}
        onPress={() => setPicking(true)}
      />
      <SymbolPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ symbol }) => stock.field.onChange(symbol)}
      />
      <TextField control={control} name="title" label={t('fields.title')} />
      <Field label={t('fields.rating')}>
        <Segmented
          role="radio"
          label={t('fields.rating')}
          options={RATINGS.map((value) => ({ value, label: t(`research:rating.${value}`) }))}
          value={rating.field.value}
          onChange={rating.field.onChange}
        />
      </Field>
      <NumberField control={control} name="targetPrice" label={t('fields.targetPrice')} />
      <TextField multiline control={control} name="summary" label={t('fields.summary')} />
      <DateField control={control} name="date" />
    </FormFrame>
  );
}
