import Flame from 'lucide-react-native/icons/flame';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useMarketStatus } from '../../../hooks/useMarketStatus';
import { openStock } from '../../../lib/navigation';
import { useMarket } from '../../../store/preferences';
import { Header, Screen } from '../../layout';
import { DelayBanner, SectionHeader, StarButton, StockRow } from '../../shared';
import { SearchResults } from '../../shared/SearchResults';
import { Button, ListCard, SearchInput, Text } from '../../ui';
import { useMovers } from '../markets/useMovers';
import { clearRecentSearches, rememberSearch, useRecentSearches, type Found } from './recent-searches';

const SUGGESTED_EACH_WAY = 3;

function open(security: Found): void {
  Keyboard.dismiss();
  rememberSearch(security);
  openStock(security.symbol);
}

const renderRow = (security: Found) => (
  <StockRow
    key={security.symbol}
    security={security}
    onPress={() => open(security)}
    accessory={<StarButton variant="plain" symbol={security.symbol} />}
  />
);

function Suggestions() {
  const { t } = useTranslation(['markets', 'common']);
  const recent = useRecentSearches(({ found }) => found);
  const movers = useMovers(useMarket()).data;
  const moving = movers ? [movers.gainers, movers.losers].flatMap((side) => side.slice(0, SUGGESTED_EACH_WAY)) : [];

  return (
    <>
      {recent.length > 0 ? (
        <>
          <SectionHeader
            flush
            icon={History}
            tone="neutral"
            title={t('recent')}
            trailing={<Button compact variant="text" label={t('common:clear')} onPress={clearRecentSearches} />}
          />
          <ListCard testID="recent-searches">{recent.map(renderRow)}</ListCard>
        </>
      ) : (
        <Text size={13} tone="secondary">
          {t('common:find.examples')}
        </Text>
      )}
      {moving.length > 0 && (
        <>
          <SectionHeader icon={Flame} tone="amber" title={t('moving')} />
          <ListCard>{moving.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const status = useMarketStatus(useMarket());
  return (
    <Screen
      header={
        <Header>
          <SearchInput autoFocus label={t('find.field')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <DelayBanner status={status} />
      {text.trim() ? <SearchResults text={text} renderRow={renderRow} /> : <Suggestions />}
    </Screen>
  );
}
