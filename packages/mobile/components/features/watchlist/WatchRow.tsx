import type { SignalBadge, WatchItem } from '@tidebell/shared';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { openStock } from '../../../lib/navigation';
import { useOnline } from '../../../store/connection';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';
import { DIRECTION_LOOKS, StockRow } from '../../shared';
import { SwipeToRemove } from '../../ui/SwipeToRemove';

interface WatchRowProps {
  item: WatchItem;
  signal: SignalBadge | undefined;
  draggable: boolean;
  onRemove(item: WatchItem): void;
  onMenu(item: WatchItem): void;
}

export function WatchRow({ item, signal, draggable, onRemove, onMenu }: WatchRowProps) {
  const { t } = useTranslation('watchlist');
  const { colors } = useTheme();
  const styles = useStyles();
  const online = useOnline();

  const handle = (
    <Sortable.Handle>
      <View aria-hidden testID={`drag-${item.symbol}`} style={styles.handle}>
        <GripVertical size={18} color={colors.neutral.mark} />
      </View>
    </Sortable.Handle>
  );

  return (
    <SwipeToRemove label={t('remove')} enabled={online} onRemove={() => onRemove(item)}>
      {(swiping) => (
        <StockRow
          security={item}
          badge={signal && { ...DIRECTION_LOOKS[signal.direction], label: signal.label }}
          accessory={draggable && handle}
          onPress={() => swiping || openStock(item.symbol)}
          onLongPress={() => swiping || onMenu(item)}
          accessibilityActions={[{ name: 'menu', label: t('moveOrRemove') }]}
          onAccessibilityAction={() => onMenu(item)}
          style={styles.row}
        />
      )}
    </SwipeToRemove>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  handle: { width: TOUCH_TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
}));
