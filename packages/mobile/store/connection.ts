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

export function noteHeard(): void {
  const { reachable, heardAt } = useConnection.getState();
  const now = Date.now();
  // Ticks come many times a second, and the time is shown to the minute.
  if (!reachable || now - (heardAt ?? 0) >= 1000) useConnection.setState({ reachable: true, heardAt: now });
}
