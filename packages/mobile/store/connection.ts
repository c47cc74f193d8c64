import { create } from 'zustand';

const SCREENS_REMEMBERED = 60;

interface Connection {
  /** The phone has a network. */
  network: boolean;
  /** The last call to the API was answered. */
  reachable: boolean;
  socket: 'connecting' | 'connected' | 'dropped';
  /** The path of the screen in front, which alone gets ticks. */
  screen: string;
  /** When each screen last heard from the server, by the phone's clock. */
  liveAt: Partial<Record<string, number>>;
}

export const useConnection = create<Connection>(() => ({
  network: true,
  reachable: true,
  socket: 'connecting',
  screen: '',
  liveAt: {},
}));

export const useOnline = (): boolean => useConnection(({ network, reachable }) => network && reachable);

export function noteHeard(): void {
  const { reachable, socket, screen, liveAt } = useConnection.getState();
  if (!reachable) useConnection.setState({ reachable: true });

  const now = Date.now();
  // Ticks come many times a second, and the time is shown to the minute.
  if (socket === 'dropped' || now - (liveAt[screen] ?? 0) < 1000) return;
  const others = Object.entries(liveAt).filter(([path]) => path !== screen);
  useConnection.setState({ liveAt: { ...Object.fromEntries(others.slice(-SCREENS_REMEMBERED)), [screen]: now } });
}
