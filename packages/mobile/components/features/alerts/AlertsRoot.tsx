import { useEffect } from 'react';
import { useOnline } from '../../../store/connection';
import { useUser } from '../../../store/session';
import { followArrivals } from './notifications/arrivals';
import { keepDeviceRegistered, releaseDeviceAtSignOut, withdrawDevice } from './notifications/device';
import { usePushPermission } from './notifications/usePushPermission';

/** Receives alert events and keeps the device registered, whichever screen is open. */
export function AlertsRoot() {
  const userId = useUser()?.id;
  const online = useOnline();
  const { permission } = usePushPermission();

  useEffect(() => releaseDeviceAtSignOut(), []);
  useEffect(() => (userId ? followArrivals() : undefined), [userId]);
  useEffect(() => {
    if (!userId || !online) return undefined;
    // Otherwise history would call a push delivered that the phone threw away.
    if (permission === 'denied') void withdrawDevice();
    return permission === 'granted' ? keepDeviceRegistered() : undefined;
  }, [userId, online, permission]);

  return null;
}
