import { keepPreviousData } from '@tanstack/react-query';
import { marketEndpoints, type QuotedSecurity } from '@tidebell/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApi';
import { useDebounced } from '../../hooks/useDebounced';
import { Column, EmptyState, ListCard, Subheading } from '../ui';
import { QueryView } from './QueryView';

const TYPING_PAUSE_MS = 150;

/** Gives the row its key. */
type RenderRow = (security: QuotedSecurity) => ReactElement;

export function SecurityGroup({
  title,
  securities = [],
  renderRow,
}: {
  title: string;
  securities?: QuotedSecurity[];
  renderRow: RenderRow;
}) {
  if (securities.length === 0) return null;
  return (
    <Column gap="sm">
      <Subheading>{title}</Subheading>
      <ListCard>{securities.map(renderRow)}</ListCard>
    </Column>
  );
}

interface SearchResultsProps {
  text: string;
  filter?(security: QuotedSecurity): boolean;
  renderRow: RenderRow;
}

/** Matches by market, led by the market of the best one. */
export function SearchResults({ text, filter = () => true, renderRow }: SearchResultsProps) {
  const { t } = useTranslation();
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  const query = useApiQuery(
    marketEndpoints.search,
    { query: { q } },
    { placeholderData: keepPreviousData, select: (found) => found.filter(filter) },
  );

  return (
    <QueryView
      query={query}
      empty={
        <EmptyState icon={SearchX} tone="neutral" title={t('find.nothing', { text: q })} hint={t('find.examples')} />
      }
    >
      {(found) =>
        [...new Set(found.map((security) => security.market))].map((market) => (
          <SecurityGroup
            key={market}
            title={t(`market.${market}`)}
            securities={found.filter((security) => security.market === market)}
            renderRow={renderRow}
          />
        ))
      }
    </QueryView>
  );
}
