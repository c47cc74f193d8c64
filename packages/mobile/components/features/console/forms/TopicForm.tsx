import { CONTENT_DRAFTS, type Piece } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { TextField } from '../../../ui';
import { useToday } from '../usePieceState';
import { DateField } from './DateField';
import { FormFrame } from './FormFrame';
import { TagsField } from './TagsField';

export function TopicForm({ piece }: { piece?: Piece<'topics'> }) {
  const { t } = useTranslation('console');
  const date = useToday();
  const form = useSchemaForm(CONTENT_DRAFTS.topics, {
    defaultValues: piece ?? { date, title: '', sector: '', logic: '', symbols: [], hidden: false },
  });
  const { control } = form;
  return (
    <FormFrame kind="topics" piece={piece} form={form}>
      <TextField control={control} name="title" label={t('fields.title')} />
      <TextField control={control} name="sector" label={t('fields.sector')} />
      <TextField multiline control={control} name="logic" label={t('fields.logic')} />
      <TagsField control={control} name="symbols" />
      <DateField control={control} name="date" />
    </FormFrame>
  );
}
