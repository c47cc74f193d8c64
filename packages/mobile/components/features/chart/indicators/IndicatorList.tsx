import { INDICATOR_FAMILIES, type IndicatorDef } from '@tidebell/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useIndicatorDefs } from '../../../../hooks/useIndicatorDefs';
import { searchCatalogue } from '../../../../lib/search-catalogue';
import { isOnChart, useChartSettings } from '../../../../store/chart-settings';
import { themedStyles } from '../../../../theme';
import { QueryView } from '../../../shared';
import { Chip, ChipRow, Divider, EmptyState, SearchInput } from '../../../ui';

interface IndicatorListProps {
  renderRow(def: IndicatorDef): ReactElement;
}

/** The catalogue, by family or by search. Put it in a tall sheet that does not scroll. */
export function IndicatorList({ renderRow }: IndicatorListProps) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const catalogue = useIndicatorDefs();
  const [typed, setTyped] = useState('');
  // The favourites are those of when the shelf was chosen, so that a row does not vanish under the finger.
  const [shelf, setShelf] = useState(() => ({ id: 'favourites', settings: useChartSettings.getState() }));

  const defs = catalogue.data ?? [];
  const text = typed.trim();
  const families = INDICATOR_FAMILIES.flatMap((id) => {
    const member = defs.find(({ family }) => family === id);
    return member ? { id, name: member.familyName } : [];
  });
  const shelves = [{ id: 'favourites', name: t('picker.favourites') }, ...families];
  const isOnShelf = ({ id, family }: IndicatorDef) =>
    shelf.id === 'favourites'
      ? shelf.settings.favourites.includes(id) || isOnChart(shelf.settings, id)
      : family === shelf.id;

  function openShelf(id: string): void {
    setTyped('');
    setShelf({ id, settings: useChartSettings.getState() });
  }

  const empty = text ? (
    <EmptyState icon={SearchX} title={t('picker.nothing', { text })} hint={t('picker.nothingHint')} />
  ) : (
    <EmptyState icon={Star} title={t('picker.noFavourites')} hint={t('picker.noFavouritesHint')} />
  );

  return (
    <>
      <SearchInput label={t('picker.search')} value={typed} onChangeText={setTyped} />
      <ChipRow>
        {shelves.map(({ id, name }) => (
          <Chip key={id} label={name} selected={!text && shelf.id === id} onPress={() => openShelf(id)} />
        ))}
      </ChipRow>
      <QueryView query={catalogue}>
        {() => (
          <FlatList
            key={text ? 'search' : shelf.id}
            data={text ? searchCatalogue(defs, text) : defs.filter(isOnShelf)}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
          />
        )}
      </QueryView>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { marginHorizontal: -space.gutter } }));
