import { act } from '@testing-library/react-native';
import { NOW, securityOf } from './fixed-market';

/** The socket port, played by the test. */
export function createScriptedSocket() {
  const subscriptions = new Set();
  let client;
  let ticks = 0;

  async function connect() {
    const connecting = client;
    await connecting.accessToken().catch(() => undefined);
    if (client !== connecting) return;
    subscriptions.clear();
    client.onConnect();
  }

  const send = (...message) => act(async () => client.onEvent(...message));

  return {
    subscriptions,
    send,
    drop: () => act(async () => client.onDrop()),
    reconnect: () => act(connect),

    tick(symbol, last) {
      const { quote } = securityOf(symbol);
      const ts = new Date(Date.parse(NOW) + ++ticks * 1000).toISOString();
      return send('quote', { ...quote, last, changePct: (last / quote.prevClose - 1) * 100, ts });
    },

    open(opener) {
      client = opener;
      void connect();
      return {
        emit(event, symbols) {
          if (event === 'subscribe') symbols.forEach((symbol) => subscriptions.add(symbol));
          if (event === 'unsubscribe') symbols.forEach((symbol) => subscriptions.delete(symbol));
        },
        close() {
          client = undefined;
          subscriptions.clear();
        },
      };
    },
  };
}
