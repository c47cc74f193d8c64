import { create } from 'zustand';

interface Connection {
  /** The phone has a network. */
  network: boolean;
  /** The last call to the API was answered. */
  reachable: boolean;
  socket: 'connecting' | 'connected' | 'dropped';
  /** When the server was last heard from, by the phone's clock. */
  heardAt: number | null;
}

export const useConnection = create<Connection>(() => ({
  network: true,
  reachable: true,
  socket: 'connecting',
  heardAt: null,
}));

export const useOnline = (): boolean => useConnection(({ network, reachable }) => network && reachable);
