import { formatLevel, type BookSide, type BrokerLevel } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { NO_VALUE } from '../../../lib/format';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { Row, Text, Touchable } from '../../ui';
import type { SeatFilter } from './seat-filter';
import { useSeatName } from './useSeatName';

export const SIDE_TONES = { bid: 'rise', ask: 'fall' } as const;
const BAR_STEPS = 25;

interface LevelCellProps {
  level: BrokerLevel;
  /** The book's largest size, which fills a bar. */
  largest: number;
  filter: SeatFilter | undefined;
  onPress(): void;
}

export function LevelCell({
  level: { symbol, side, level, price, size, brokers },
  largest,
  filter,
  onPress,
}: LevelCellProps) {
  const { t } = useTranslation('brokers');
  const format = useFormat();
  const nameOf = useSeatName();
  const styles = useStyles();
  const { bar } = useBarStyles(side, size ? Math.ceil((size / largest) * BAR_STEPS) : 0);
  const frame = { testID: `${side}-${level}`, style: styles.cell };

  const figures = (
    <Row wrap gap="xs" justify="flex-end" style={styles.line}>
      <View style={bar} />
      <Text size={11} tone="secondary" aria-label={t('level', { side: t(`side.${side}`), level })} style={styles.rank}>
        {level}
      </Text>
      <Text size={13} weight={700} tone={SIDE_TONES[side]} style={styles.price}>
        {formatLevel(symbol, price)}
      </Text>
      <Text size={13} weight={600}>
        {size === null ? NO_VALUE : format.compact(size)}
      </Text>
    </Row>
  );

  if (brokers.length === 0) {
    return (
      <View accessible {...frame}>
        {figures}
        <Text size={11} tone="secondary" style={styles.line}>
          {t('noSeats')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable {...frame} onPress={onPress}>
      {figures}
      {(filter ? brokers.filter(filter) : brokers).map((seat, place) => (
        <Row key={place} testID="seat" style={[styles.line, filter && styles.followed]}>
          <Text size={11} weight={700} tone={filter ? 'accent' : 'text'}>
            {seat.id}
          </Text>
          <Text size={11} tone={filter ? 'accent' : 'secondary'} numberOfLines={1} style={styles.name}>
            {nameOf(seat)}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
}

const useBarStyles = themedStyles(({ colors }, side: BookSide, steps: number) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: `${(steps * 100) / BAR_STEPS}%`,
    borderRadius: 6,
    backgroundColor: colors[SIDE_TONES[side]].tint,
  },
}));

const useStyles = themedStyles(({ colors, space }) => ({
  cell: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 6, gap: 1 },
  line: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6 },
  followed: { backgroundColor: colors.accent.tint },
  rank: { minWidth: space.lg },
  price: { flexGrow: 1 },
  name: { flex: 1 },
}));
