import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type { Quote } from '@tidebell/shared';
import Constants from 'expo-constants';
import { useConnection } from '../store/connection';
import { useSession } from '../store/session';
import { queryClient } from './query-client';
import { latestQuotes, takeQuote } from './quotes';
import { realtime } from './realtime';

const ANSWERS_KEY = 'tidebell.personal.answers';
const QUOTES_KEY = 'tidebell.personal.quotes';
/** Android cannot read back a stored value of more than 2 MB. */
const MOST_CHARACTERS = 1_000_000;
const ANSWERS_DELAY_MS = 1000;
const QUOTES_DELAY_MS = 5000;

type Answers = DehydratedState['queries'];

interface SavedQuotes {
  quotes: Quote[];
  liveAt: Partial<Record<string, number>>;
}

/** What was saved for another user or by another version of the app is not read. */
const owner = () => `${Constants.expoConfig?.version}/${useSession.getState().user?.id}`;

// The cache is a convenience: if storage is full or damaged, the app works on without it.
const save = (key: string, value: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify({ owner: owner(), value })).catch(() => undefined);

async function load<Value>(key: string): Promise<Value | undefined> {
  try {
    const saved = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
    return saved.owner === owner() ? saved.value : undefined;
  } catch {
    return undefined;
  }
}

/** A chart can have loaded years of bars, which would crowd out everything else. */
function firstPageOnly(data: unknown): unknown {
  const paged = data as Partial<InfiniteData<unknown>> | null;
  return paged?.pageParams ? { pages: paged.pages?.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) } : data;
}

/** The answers that fit: those that take no request, such as the watchlist, then those in use, then the newest. */
function answersToKeep(): Answers {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.offline) && state.data !== undefined,
    serializeData: firstPageOnly,
  });
  const isGeneral = ({ queryKey }: Answers[number]) => Number(JSON.stringify(queryKey.at(-1)) === '{}');
  const isInUse = ({ queryHash }: Answers[number]) => Number(queryClient.getQueryCache().get(queryHash)?.isActive());
  let room = MOST_CHARACTERS;
  function takeRoom(query: Answers[number]): boolean {
    const { length } = JSON.stringify(query);
    if (length > room) return false;
    room -= length;
    return true;
  }
  return queries
    .sort(
      (a, b) => isGeneral(b) - isGeneral(a) || isInUse(b) - isInUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, isInvalidated: true },
    }))
    .filter(takeRoom);
}

const saveQuotes = () =>
  save(QUOTES_KEY, { quotes: latestQuotes(), liveAt: useConnection.getState().liveAt } satisfies SavedQuotes);

export async function saveOfflineCache(): Promise<void> {
  await Promise.all([save(ANSWERS_KEY, answersToKeep()), saveQuotes()]);
}

export const clearOfflineCache = (): Promise<void> => AsyncStorage.multiRemove([ANSWERS_KEY, QUOTES_KEY]);

export async function restoreOfflineCache(): Promise<void> {
  const [queries = [], saved] = await Promise.all([load<Answers>(ANSWERS_KEY), load<SavedQuotes>(QUOTES_KEY)]);
  hydrate(queryClient, { queries, mutations: [] }, { defaultOptions: { queries: { gcTime: Infinity } } });
  saved?.quotes.forEach(takeQuote);
  useConnection.setState({ liveAt: saved?.liveAt ?? {} });
}

function throttled(work: () => unknown, delayMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    request() {
      timer ??= setTimeout(() => {
        timer = undefined;
        work();
      }, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}

/** Saves answers and ticks as they come, apart, so that a tick does not rewrite every candle. */
export function keepOfflineCache(): () => void {
  const answers = throttled(saveOfflineCache, ANSWERS_DELAY_MS);
  const quotes = throttled(saveQuotes, QUOTES_DELAY_MS);
  const stops = [
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.offline) answers.request();
    }),
    realtime.on('quote', quotes.request),
    answers.cancel,
    quotes.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}
