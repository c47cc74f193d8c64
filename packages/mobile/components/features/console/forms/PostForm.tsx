import { CONTENT_DRAFTS, type Piece } from '@tidebell/shared';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { TextField } from '../../../ui';
import { FormFrame } from './FormFrame';
import { TagsField } from './TagsField';

export function PostForm({ piece }: { piece?: Piece<'posts'> }) {
  const { t } = useTranslation('console');
  const form = useSchemaForm(CONTENT_DRAFTS.posts, {
    defaultValues: piece ?? { authorHandle: '', body: '', symbols: [], hidden: false },
  });
  const { control } = form;
  return (
    <FormFrame kind="posts" piece={piece} form={form}>
      <TextField
        control={control}
        name="authorHandle"
        label={t('fields.authorHandle')}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField multiline control={control} name="body" label={t('fields.body')} />
      <TagsField control={control} name="symbols" />
    </FormFrame>
  );
}
