import type { SignalBadge, WatchItem } from '@tidebell/shared';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDated } from '../../../hooks/useDated';
import { useFormat } from '../../../hooks/useFormat';
import { openStock } from '../../../lib/navigation';
import { useOnline } from '../../../store/connection';
import { ListCard, MenuRow, Sheet } from '../../ui';

interface WatchMenuProps {
  item: WatchItem;
  signal: SignalBadge | undefined;
  /** The rows that it can be moved among: none while the list is sorted. */
  among: WatchItem[];
  onMove(position: number): void;
  onRemove(): void;
  onClose(): void;
}

/** Everything that a swipe or a drag does, for those who cannot or would rather not. */
export function WatchMenu({ item, signal, among, onMove, onRemove, onClose }: WatchMenuProps) {
  const { t } = useTranslation('watchlist');
  const format = useFormat();
  const dated = useDated();
  const online = useOnline();
  const position = among.findIndex(({ symbol }) => symbol === item.symbol);
  const moves = [
    { title: t('moveToTop'), icon: ArrowUpToLine, to: 0 },
    { title: t('moveUp'), icon: ArrowUp, to: position - 1 },
    { title: t('moveDown'), icon: ArrowDown, to: position + 1 },
  ].filter(({ to }) => to !== position && to >= 0 && to < among.length);

  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet visible title={format.name(item)} subtitle={item.symbol} onClose={onClose}>
      {signal && (
        <ListCard>
          <MenuRow
            icon={Activity}
            title={signal.label}
            hint={`${signal.indicatorLabel} · ${dated(signal.ts, 'day', item.timeZone)}`}
            onPress={closeAnd(() => openStock(item.symbol, { interval: signal.interval, at: signal.ts }, signal))}
          />
        </ListCard>
      )}
      <ListCard>
        {moves.map(({ to, ...move }) => (
          <MenuRow key={move.title} {...move} trailing={null} disabled={!online} onPress={closeAnd(() => onMove(to))} />
        ))}
        <MenuRow destructive icon={Trash} title={t('remove')} disabled={!online} onPress={closeAnd(onRemove)} />
      </ListCard>
    </Sheet>
  );
}
