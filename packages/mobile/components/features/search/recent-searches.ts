import type { Security } from '@tidebell/shared';
import { personalStore } from '../../../store/session';

const MOST_KEPT = 8;

export type Found = Pick<Security, 'symbol' | 'name' | 'nameZh'>;

export const useRecentSearches = personalStore<{ found: Found[] }>('recent-searches', { found: [] });

export function rememberSearch({ symbol, name, nameZh }: Found): void {
  useRecentSearches.setState(({ found }) => ({
    found: [{ symbol, name, nameZh }, ...found.filter((earlier) => earlier.symbol !== symbol)].slice(0, MOST_KEPT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ found: [] });
}
