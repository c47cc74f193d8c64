import { marketEndpoints, type QuotedSecurity } from '@tidebell/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useApiQuery } from '../../hooks/useApi';
import { useWatchlist } from '../../hooks/useWatchlist';
import { themedStyles } from '../../theme';
import { SearchInput, Sheet, Text } from '../ui';
import { SearchResults, SecurityGroup } from './SearchResults';
import { StockRow } from './StockRow';

interface SymbolPickerProps {
  visible: boolean;
  onClose(): void;
  onPick(security: QuotedSecurity): void;
  title?: string;
  filter?(security: QuotedSecurity): boolean;
}

function Choices({ onClose, onPick, filter = () => true }: SymbolPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const watched = useWatchlist().data;
  const futures = useApiQuery(marketEndpoints.overview, {}, { offline: true }).data?.futures;

  function pick(security: QuotedSecurity): void {
    onClose();
    onPick(security);
  }
  const renderRow = (security: QuotedSecurity) => (
    <StockRow key={security.symbol} security={security} onPress={() => pick(security)} />
  );

  return (
    <>
      <SearchInput autoFocus label={t('find.field')} value={text} onChangeText={setText} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {text.trim() ? (
          <SearchResults text={text} filter={filter} renderRow={renderRow} />
        ) : (
          <>
            {!watched?.length && (
              <Text size={13} tone="secondary">
                {t('find.examples')}
              </Text>
            )}
            <SecurityGroup title={t('tabs.watchlist')} securities={watched?.filter(filter)} renderRow={renderRow} />
            <SecurityGroup title={t('market.FUT')} securities={futures?.filter(filter)} renderRow={renderRow} />
          </>
        )}
      </ScrollView>
    </>
  );
}

export function SymbolPicker(props: SymbolPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet tall scroll={false} visible={props.visible} onClose={props.onClose} title={props.title ?? t('find.choose')}>
      <Choices {...props} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { gap: space.md, paddingBottom: space.lg } }));
