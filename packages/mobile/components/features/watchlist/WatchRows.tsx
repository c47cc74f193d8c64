import { keepPreviousData } from '@tanstack/react-query';
import { indicatorEndpoints, type SignalBadge, type WatchItem } from '@tidebell/shared';
import { selectionAsync } from 'expo-haptics';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useApiQuery } from '../../../hooks/useApi';
import { placedAt, useWatchlistEdits } from '../../../hooks/useWatchlist';
import { useOnline } from '../../../store/connection';
import { themedStyles } from '../../../theme';
import { Column, ListCard, showToast } from '../../ui';
import { mergeOrder } from './arrange';
import { NearViewport } from './NearViewport';
import { WatchMenu } from './WatchMenu';
import { WatchRow } from './WatchRow';

const SIGNAL_REFRESH_MS = 5 * 60_000;
/** A removal slides every row below it, which is too much work in a longer list. */
const MOST_ANIMATED_ROWS = 40;

const bySymbol = (badges: SignalBadge[]) => new Map(badges.map((badge) => [badge.symbol, badge]));
const tap = () => void selectionAsync();

function useSignals(items: WatchItem[]) {
  const symbols = items
    .map((item) => item.symbol)
    .sort()
    .join();
  const options = { select: bySymbol, placeholderData: keepPreviousData, refetchInterval: SIGNAL_REFRESH_MS };
  return useApiQuery(indicatorEndpoints.badges, { query: { symbols } }, options).data;
}

interface WatchRowsProps {
  items: WatchItem[];
  shown: WatchItem[];
  inOwnOrder: boolean;
  scroller: AnimatedRef<Animated.ScrollView>;
}

export function WatchRows({ items, shown, inOwnOrder, scroller }: WatchRowsProps) {
  const { t } = useTranslation(['watchlist', 'common']);
  const styles = useStyles();
  const edits = useWatchlistEdits();
  const signals = useSignals(items);
  const draggable = useOnline() && inOwnOrder;
  const [dragged, setDragged] = useState<string>();
  const [menuItem, setMenuItem] = useState<WatchItem>();

  const reorder = (rows: WatchItem[]) => edits.reorder(mergeOrder(items, rows));

  function remove(item: WatchItem): void {
    const position = items.findIndex(({ symbol }) => symbol === item.symbol);
    edits.remove(item.symbol);
    showToast({
      icon: Trash,
      tone: 'neutral',
      message: t('removed', { symbol: item.symbol }),
      action: { label: t('common:undo'), onPress: () => edits.restore(item, position) },
    });
  }

  return (
    <>
      <ListCard testID="watchlist">
        <Column style={styles.rows}>
          <Sortable.Grid
            customHandle
            data={shown}
            keyExtractor={(item) => item.symbol}
            renderItem={({ item, index }) => (
              <NearViewport index={index} count={shown.length} pinned={item.symbol === dragged}>
                <WatchRow
                  item={item}
                  signal={signals?.get(item.symbol)}
                  draggable={draggable}
                  onRemove={remove}
                  onMenu={setMenuItem}
                />
              </NearViewport>
            )}
            sortEnabled={draggable}
            scrollableRef={scroller}
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            overDrag="none"
            activeItemScale={1.02}
            inactiveItemOpacity={0.6}
            itemEntering={null}
            itemExiting={null}
            itemsLayoutTransitionMode={shown.length > MOST_ANIMATED_ROWS ? 'reorder' : 'all'}
            onDragStart={({ key }) => {
              setDragged(key);
              tap();
            }}
            onOrderChange={tap}
            onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorder(data)}
          />
        </Column>
      </ListCard>
      {menuItem && (
        <WatchMenu
          item={menuItem}
          signal={signals?.get(menuItem.symbol)}
          among={inOwnOrder ? shown : []}
          onMove={(position) => reorder(placedAt(shown, menuItem, position))}
          onRemove={() => remove(menuItem)}
          onClose={() => setMenuItem(undefined)}
        />
      )}
    </>
  );
}

// The card's own border stands in for the first row's.
const useStyles = themedStyles(() => ({ rows: { marginTop: -1 } }));
