import type { SecurityDetail } from '@tidebell/shared';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../lib/failures';
import { QueryView } from '../../shared';
import { EmptyState, Skeleton } from '../../ui';
import type { useRouteSecurity } from './useRouteSecurity';

type SecurityViewProps = ReturnType<typeof useRouteSecurity> & { children(security: SecurityDetail): ReactNode };

/** The loading, failed and unknown states of a route's security. */
export function SecurityView({ symbol, query, children }: SecurityViewProps) {
  const { t } = useTranslation(['stock', 'common']);
  if (failedWith(query.error, 'UNKNOWN_SYMBOL') || failedWith(query.error, 'VALIDATION_FAILED')) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('unknown', { symbol })}
        hint={t('common:find.examples')}
        action={{ label: t('common:search'), onPress: () => router.replace('/search') }}
      />
    );
  }
  const skeleton = (
    <>
      <Skeleton height={38} width="55%" />
      <Skeleton height={48} />
      <Skeleton height={420} />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {children}
    </QueryView>
  );
}
