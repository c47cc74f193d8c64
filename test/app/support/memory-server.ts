import { ApiFailure } from '@tidebell/mobile/ports/api.port';
import { REQUEST_PARTS, watchlistEndpoints } from '@tidebell/shared';
import { NOW, securityOf, serveFixedMarket } from './fixed-market';
import { createMemoryAccounts } from './memory-accounts';

function serveWatchlist(server) {
  const list = (symbols) =>
    (server.watchlist = symbols).map((symbol, position) => ({ ...securityOf(symbol), position, addedAt: NOW }));
  const without = (symbol) => server.watchlist.filter((each) => each !== symbol);

  server.answer(watchlistEndpoints.list, () => list(server.watchlist));
  server.answer(watchlistEndpoints.add, ({ body }) =>
    list(without(body.symbol).toSpliced(body.position ?? Infinity, 0, body.symbol)),
  );
  server.answer(watchlistEndpoints.remove, ({ params }) => list(without(params.symbol)));
  server.answer(watchlistEndpoints.reorder, ({ body }) => list(body.symbols));
}

/** A list that no test has filled is empty, and anything else is missing. */
function answerByDefault(endpoint) {
  if (endpoint.response.safeParse([]).success) return [];
  throw new ApiFailure('NOT_FOUND', `Nothing answers ${endpoint.path}`);
}

/** The API port, in memory. Requests and answers are both checked against the shared contracts. */
export function createMemoryServer() {
  const answers = new Map();
  const calls = [];
  const accounts = createMemoryAccounts();

  const server = {
    accounts,
    calls,
    watchlist: [],
    /** `reply` is the data, or a function of `{ params, query, body, user }` that returns it or throws an ApiFailure. */
    answer: (endpoint, reply) => void answers.set(endpoint, typeof reply === 'function' ? reply : () => reply),
    callsTo: (endpoint) => calls.filter((call) => call.endpoint === endpoint).map((call) => call.input),

    async send(endpoint, request) {
      const input = Object.fromEntries(REQUEST_PARTS.map((part) => [part, endpoint[part]?.parse(request[part])]));
      calls.push({ endpoint, input });
      const user = accounts.userOf(request.accessToken);
      if (!user && (request.accessToken || ['user', 'editor'].includes(endpoint.access))) {
        throw new ApiFailure('UNAUTHENTICATED', 'Sign in first');
      }
      if (!answers.has(endpoint)) return answerByDefault(endpoint);
      const data = await answers.get(endpoint)({ ...input, user, locale: request.locale });
      const checked = endpoint.response.safeParse(data ?? null);
      // The app would turn a thrown error into its error state, and hide the cause.
      if (checked.error) console.error(`The answer to ${endpoint.path} breaks its contract`, checked.error.issues);
      return checked.success ? checked.data : Promise.reject(checked.error);
    },
  };

  for (const serve of [accounts.serve, serveFixedMarket, serveWatchlist]) serve(server);
  return server;
}
