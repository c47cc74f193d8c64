import { useMutation } from '@tanstack/react-query';
import { alertEndpoints, alertEventEndpoints, cleanPrice, type Alert, type AlertEvent } from '@tidebell/shared';
import { useMemo } from 'react';
import { useApiQuery } from '../../../hooks/useApi';
import { api } from '../../../lib/api';
import { invalidate, queryClient, queryKeyOf, setCached } from '../../../lib/query-client';
import { showFailure } from '../../ui';
import { kindTowards } from './rules';

const ALL = { query: {} };
const NO_EVENTS: AlertEvent[] = [];
const listKey = queryKeyOf(alertEndpoints.list, ALL);

/** Every screen filters this one list, so that a change shows everywhere at once. */
export const useAlerts = (refetchInterval?: number | false) =>
  useApiQuery(alertEndpoints.list, ALL, { offline: true, refetchInterval });

export function useSymbolAlerts(symbol: string): Alert[] {
  const { data } = useAlerts();
  return useMemo(() => data?.filter((alert) => alert.symbol === symbol) ?? [], [data, symbol]);
}

/** A symbol's latest firings, newest first. */
export const useSymbolAlertEvents = (symbol: string): AlertEvent[] =>
  useApiQuery(alertEventEndpoints.list, { query: { symbol, kind: 'fired' } }).data ?? NO_EVENTS;

/** An alert as it was last listed on this phone. */
export const knownAlert = (id: string): Alert | undefined =>
  queryClient.getQueryData<Alert[]>(listKey)?.find((alert) => alert.id === id);

const changeList = (change: (alerts: Alert[]) => Alert[]) =>
  setCached(alertEndpoints.list, ALL, (alerts) => alerts && change(alerts));

/** Puts an alert in the list without waiting for it to be fetched again. */
export function rememberAlert(saved: Alert): void {
  changeList((alerts) =>
    alerts.some(({ id }) => id === saved.id)
      ? alerts.map((alert) => (alert.id === saved.id ? saved : alert))
      : [saved, ...alerts],
  );
}

export const forgetAlert = (id: string): void => changeList((alerts) => alerts.filter((alert) => alert.id !== id));

type QuickChange = { state: 'active' | 'paused' } | { threshold: number; kind: Alert['kind'] };

interface Outcomes {
  onDone?(): void;
  onRefusal?(error: Error, alert: Alert): void;
}

/** A change that shows at once, and is taken back if the server refuses it. */
export function useQuickChange({ onDone, onRefusal = showFailure }: Outcomes = {}) {
  const isLastChange = () => queryClient.isMutating({ mutationKey: listKey }) === 1;
  const { mutate } = useMutation({
    mutationKey: listKey,
    // One at a time and in order, so that the last flick of a switch is the one that stays.
    scope: { id: 'alerts' },
    mutationFn: ({ alert, change }: { alert: Alert; change: QuickChange }) =>
      api.call(alertEndpoints.update, { params: { id: alert.id }, body: change }),
    async onMutate({ alert, change }) {
      await queryClient.cancelQueries({ queryKey: listKey });
      rememberAlert({ ...alert, ...change });
    },
    onSuccess(saved) {
      if (isLastChange()) rememberAlert(saved);
      onDone?.();
    },
    onError(error, { alert }) {
      rememberAlert(alert);
      onRefusal(error, alert);
    },
    onSettled() {
      if (isLastChange()) void invalidate(alertEndpoints.list);
    },
  });
  return (alert: Alert, change: QuickChange): void => mutate({ alert, change });
}

/** Moves a price alert's level. Taken across the `last` price, it turns round so that it does not fire at once. */
export function useMoveAlertLevel() {
  const change = useQuickChange();
  return (alert: Alert, level: number, last?: number): void => {
    const kind = last === undefined ? alert.kind : kindTowards(level, last);
    change(alert, { kind, threshold: cleanPrice(level) });
  };
}
