import type { SignalBadge, WatchItem } from '@tidebell/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { openStock } from '../../../lib/navigation';
import { useOnline } from '../../../store/connection';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';
import { StockRow } from '../../shared';
import { Pill, Row, Text } from '../../ui';

const SWIPE_TO_REMOVE = 110;
const SIGNAL_LOOKS = {
  up: { tone: 'rise', icon: ArrowUp },
  down: { tone: 'fall', icon: ArrowDown },
  neutral: { tone: 'neutral' },
} as const;

interface WatchRowProps {
  item: WatchItem;
  signal: SignalBadge | undefined;
  draggable: boolean;
  onRemove(item: WatchItem): void;
  onMenu(item: WatchItem): void;
}

function RemoveBackdrop() {
  const { t } = useTranslation('watchlist');
  const { colors } = useTheme();
  return (
    <Row aria-hidden justify="flex-end" style={useStyles().backdrop}>
      <Trash size={18} color={colors.onFilled} />
      <Text size={13} weight={700} tone="onFilled">
        {t('remove')}
      </Text>
    </Row>
  );
}

export function WatchRow({ item, signal, draggable, onRemove, onMenu }: WatchRowProps) {
  const { t } = useTranslation('watchlist');
  const { colors } = useTheme();
  const styles = useStyles();
  const online = useOnline();
  // A mouse that lets go of a swipe also clicks the row.
  const swiping = useRef(false);

  const handle = (
    <Sortable.Handle>
      <View aria-hidden testID={`drag-${item.symbol}`} style={styles.handle}>
        <GripVertical size={18} color={colors.neutral.mark} />
      </View>
    </Sortable.Handle>
  );

  return (
    <Swipeable
      enabled={online}
      rightThreshold={SWIPE_TO_REMOVE}
      overshootRight={false}
      renderRightActions={() => <RemoveBackdrop />}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => onRemove(item)}
    >
      <StockRow
        security={item}
        badge={signal && <Pill {...SIGNAL_LOOKS[signal.direction]} label={signal.label} style={styles.signal} />}
        accessory={draggable && handle}
        onPress={() => swiping.current || openStock(item.symbol)}
        onLongPress={() => swiping.current || onMenu(item)}
        accessibilityActions={[{ name: 'menu', label: t('moveOrRemove') }]}
        onAccessibilityAction={() => onMenu(item)}
        style={styles.row}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  signal: { maxWidth: '100%', gap: 2, paddingHorizontal: 5, paddingVertical: 0, borderRadius: 6 },
  handle: { width: TOUCH_TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
  backdrop: { flex: 1, marginVertical: 1, paddingHorizontal: space.xl, backgroundColor: colors.danger },
}));
