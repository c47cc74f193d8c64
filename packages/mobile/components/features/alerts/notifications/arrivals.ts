import { alertEndpoints, alertEventEndpoints, pushMessageOf, type PushData, type PushMessage } from '@tidebell/shared';
import { router } from 'expo-router';
import { openStock } from '../../../../lib/navigation';
import { invalidate } from '../../../../lib/query-client';
import { realtime } from '../../../../lib/realtime';
import { ports } from '../../../../ports';
import { usePreferences } from '../../../../store/preferences';
import { knownAlert } from '../useAlerts';

/** A gap at the open can fire dozens of alerts together, and one refresh serves them all. */
const BURST_MS = 250;

function openPush({ alertId, symbol, interval, ts }: PushData): void {
  if (ts) openStock(symbol, { interval, at: ts }, knownAlert(alertId));
  else router.navigate({ pathname: '/alerts', params: { tab: 'history' } });
}

/** Shows each event once, whether it comes by socket, by push or by both. Returns the function that stops it. */
export function followArrivals(): () => void {
  const { push } = ports();
  const shownIds = new Set<string>();
  let refresh: ReturnType<typeof setTimeout> | undefined;

  function refreshLists(): void {
    refresh ??= setTimeout(() => {
      refresh = undefined;
      void invalidate(alertEndpoints.list, alertEventEndpoints.list, alertEventEndpoints.unread);
    }, BURST_MS);
  }

  async function showOnce(message: PushMessage, onShown?: () => void): Promise<void> {
    const { eventId } = message.data;
    if ((await push.getPermission()) !== 'granted' || shownIds.has(eventId)) return;
    shownIds.add(eventId);
    await push.show(message).then(
      () => onShown?.(),
      () => shownIds.delete(eventId),
    );
  }

  const stops = [
    () => clearTimeout(refresh),
    realtime.on('alertEvent', (event, acknowledge) => {
      refreshLists();
      if (event.delivery === 'muted' || event.delivery === 'quietHours') return;
      void showOnce(pushMessageOf(event, usePreferences.getState().locale), acknowledge);
    }),
    push.onNotification(({ action, ...message }) => {
      refreshLists();
      if (action === 'opened') openPush(message.data);
      else void showOnce(message);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
