import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../i18n';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input == null || issue.input === '') return i18n.t('invalid.required');
  if (issue.code === 'invalid_type' && issue.expected === 'number') return i18n.t('invalid.number');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return i18n.t('invalid.whole');
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('invalid.email');
  if (issue.code === 'too_small') {
    const limit = String(issue.minimum);
    if (issue.origin === 'string') return i18n.t('invalid.tooShort', { limit });
    if (issue.origin === 'array') return i18n.t('invalid.tooFew', { limit });
    return i18n.t(issue.inclusive ? 'invalid.atLeast' : 'invalid.above', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = String(issue.maximum);
    if (issue.origin === 'string') return i18n.t('invalid.tooLong', { limit });
    if (issue.origin === 'array') return i18n.t('invalid.tooMany', { limit });
    return i18n.t(issue.inclusive ? 'invalid.atMost' : 'invalid.below', { limit });
  }
  return i18n.t('invalid.other');
}

/** A form checked by the schema that the server uses, with its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  options?: Omit<UseFormProps<Input, unknown, Output>, 'resolver'>,
) {
  return useForm<Input, unknown, Output>({
    mode: 'onChange',
    ...options,
    resolver: zodResolver(schema, { error: describeIssue }),
  });
}
