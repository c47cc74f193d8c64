import type { Device, PushMessage } from '@tidebell/shared';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** A push that is `received` came while the app was in front, and is not displayed unless the app shows it. */
export interface PushNotification extends PushMessage {
  action: 'received' | 'opened';
}

export interface PushPort {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Leads to where the user can change the permission. */
  openSettings(): Promise<void>;
  /** The address at which this device can be reached while the app is closed, if it has one. */
  registerDevice(): Promise<Device | null>;
  /** Gives that address up, and takes down the notifications that are still showing. */
  unregisterDevice(): Promise<void>;
  onDeviceChange?(listener: (device: Device) => void): () => void;
  show(message: PushMessage): Promise<void>;
  /** Also reports, once, the tap that started the app. */
  onNotification(listener: (notification: PushNotification) => void): () => void;
}

export interface PushPorts {
  push: PushPort;
}
