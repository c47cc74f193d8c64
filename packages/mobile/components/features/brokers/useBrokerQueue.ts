import { brokerEndpoints } from '@tidebell/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApiQuery } from '../../../hooks/useApi';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { setCached } from '../../../lib/query-client';
import { realtime } from '../../../lib/realtime';

/** Every book from the socket starts this wait afresh, so the route is polled only while the socket is silent. */
const SILENCE_MS = 20_000;

export function useBrokerQueue(symbol: string) {
  useFocusEffect(
    useCallback(() => {
      const follow = () => realtime.emit('followDepth', symbol);
      const stopRefollowing = realtime.onConnect(follow);
      follow();
      return () => {
        stopRefollowing();
        realtime.emit('followDepth', null);
      };
    }, [symbol]),
  );
  useSocketEvent('depth', (book) => setCached(brokerEndpoints.queue, { params: { symbol: book.symbol } }, book.levels));
  return useApiQuery(brokerEndpoints.queue, { params: { symbol } }, { refetchInterval: SILENCE_MS });
}
