import { alertEventEndpoints } from '@tidebell/shared';
import { useApiQuery } from '../../../hooks/useApi';

export const useUnreadAlertCount = (): number => useApiQuery(alertEventEndpoints.unread, {}).data?.count ?? 0;
