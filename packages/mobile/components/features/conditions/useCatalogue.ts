import { conditionEndpoints, FORMULA_LIMITS } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { useIndicatorDefs } from '../../../hooks/useIndicatorDefs';
import type { Catalogue } from './series';

/** The fields and the indicators behind them, as one query. */
export function useCatalogue() {
  const { t } = useTranslation('conditions');
  const fields = useApiQuery(conditionEndpoints.fields, {}, { staleTime: Infinity });
  const indicators = useIndicatorDefs();
  const barsParam = { name: 'bars', label: t('params.bars'), default: 20, min: 1, max: FORMULA_LIMITS.window, step: 1 };
  const data: Catalogue | undefined = fields.data &&
    indicators.data && { fields: fields.data, indicators: indicators.data, barsParam };
  const { error, fetchStatus } = fields.data ? indicators : fields;

  return { data, error, fetchStatus, refetch: () => Promise.all([fields.refetch(), indicators.refetch()]) };
}
