import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, failedWith } from '../../lib/failures';
import { Column, EmptyState, Row, Spinner, Text } from '../ui';
import { SkeletonRows } from './SkeletonRows';

const SLOW_MS = 2000;

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): unknown }) {
  const { t } = useTranslation();
  const offline = error === null || failedWith(error, 'UNREACHABLE');
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      tone={offline ? 'neutral' : 'red'}
      title={t(offline ? 'states.noConnection' : 'states.failed')}
      hint={offline ? t('states.noConnectionHint') : describeFailure(error)}
      action={onRetry && { label: t('retry'), variant: 'tonal', onPress: onRetry }}
    />
  );
}

function Loading({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="md" accessible aria-busy aria-label={t('loading')}>
      {slow && (
        <Row justify="center">
          <Spinner size={16} />
          <Text size={13} tone="secondary">
            {t('states.slow')}
          </Text>
        </Row>
      )}
      {children}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch(): unknown };
  skeleton?: ReactNode;
  /** Shown for an empty array. */
  empty?: ReactNode;
  /** Shown when the server asks for premium. */
  locked?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query's loading, offline, failed, locked and empty states. Data that it already has outlasts a failed refetch. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, empty, locked, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (locked && failedWith(error, 'PREMIUM_REQUIRED')) return locked;
  if (data !== undefined) return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  if (error || query.fetchStatus === 'paused') return <ErrorState error={error} onRetry={query.refetch} />;
  return <Loading>{skeleton}</Loading>;
}
