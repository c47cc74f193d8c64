import { conditionEndpoints } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { useDebounced } from '../../../hooks/useDebounced';
import { describeFailure } from '../../../lib/failures';

const TYPING_PAUSE_MS = 400;

/** The server's verdict on a formula. While the text is newer than the verdict, it is neither valid nor at fault. */
export function useFormulaCheck(text: string): { valid: boolean; problem?: string } {
  const { t } = useTranslation('conditions');
  const formula = useDebounced(text, TYPING_PAUSE_MS);
  const { data, error } = useApiQuery(
    conditionEndpoints.checkFormula,
    { body: { formula } },
    { enabled: formula.trim() !== '' },
  );

  if (formula !== text) return { valid: false };
  if (!data) return { valid: false, problem: error ? describeFailure(error) : undefined };
  return { valid: data.valid, problem: data.problem ? t('formula.problem', data.problem) : undefined };
}
