import { indicatorEndpoints } from '@tidebell/shared';
import { useApiQuery } from './useApi';

export const useIndicatorDefs = (enabled = true) =>
  useApiQuery(indicatorEndpoints.list, {}, { offline: true, staleTime: Infinity, enabled });
