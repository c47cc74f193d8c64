import { notificationEndpoints, type Device } from '@tidebell/shared';
import { api } from '../../../../lib/api';
import { realtime } from '../../../../lib/realtime';
import { beforeSignOut } from '../../../../lib/session';
import { ports } from '../../../../ports';
import { onUserSwitch } from '../../../../store/session';

/** Nothing here is the user's to put right, and the next connection tries again. */
const ignoreFailure = () => undefined;

export const withdrawDevice = () => api.call(notificationEndpoints.unregisterDevice).catch(ignoreFailure);

/** Keeps the server told of this device's push address. Returns the function that stops doing so. */
export function keepDeviceRegistered(): () => void {
  const { push } = ports();
  let registeredToken: string | undefined;

  async function send(device: Device | null): Promise<void> {
    if (!device || device.token === registeredToken) return;
    await api.call(notificationEndpoints.registerDevice, { body: device });
    registeredToken = device.token;
  }
  const register = () => void push.registerDevice().then(send).catch(ignoreFailure);

  const stops = [
    realtime.onConnect(register),
    push.onDeviceChange?.((device) => void send(device).catch(ignoreFailure)),
    beforeSignOut(withdrawDevice),
  ];
  register();
  return () => stops.forEach((stop) => stop?.());
}

/** The server never hears of a sign-out made offline, so the phone itself must stop taking that user's pushes. */
export const releaseDeviceAtSignOut = (): (() => void) =>
  onUserSwitch((user) => user ?? ports().push.unregisterDevice().catch(ignoreFailure));
