import { BOOK_SIDES, formatLevel, type BookSide, type BrokerLevel } from '@tidebell/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { themedStyles } from '../../../theme';
import { Column, ListCard, OptionSheet, Row, Text } from '../../ui';
import { LevelCell, SIDE_TONES } from './LevelCell';
import type { SeatFilter } from './seat-filter';
import { useSeatName } from './useSeatName';

interface OrderBookProps {
  levels: BrokerLevel[];
  filter: SeatFilter | undefined;
  onFollow(seatId: string): void;
}

function SideHeading({ side, levels }: { side: BookSide; levels: BrokerLevel[] }) {
  const { t } = useTranslation('brokers');
  const format = useFormat();
  const styles = useStyles();
  const total = levels.filter((level) => level.side === side).reduce((sum, { size }) => sum + (size ?? 0), 0);
  return (
    <Row fill justify="space-between" style={styles.heading}>
      <Text size={13} weight={700} tone={SIDE_TONES[side]} role="heading">
        {t(`side.${side}`)}
      </Text>
      {total > 0 && (
        <Text size={13} tone="secondary">
          {format.compact(total)}
        </Text>
      )}
    </Row>
  );
}

/** Bids beside asks, level by level. */
export function OrderBook({ levels, filter, onFollow }: OrderBookProps) {
  const { t } = useTranslation('brokers');
  const nameOf = useSeatName();
  // The level as it was when tapped, so that its seats stand still to be chosen from.
  const [tapped, setTapped] = useState<BrokerLevel>();
  const largest = Math.max(...levels.map(({ size }) => size ?? 0));
  const ranks = [...new Set(levels.map(({ level }) => level))].sort((a, b) => a - b);

  function cellAt(side: BookSide, rank: number) {
    const level = levels.find((each) => each.side === side && each.level === rank);
    return (
      <Column key={side} fill>
        {level && <LevelCell level={level} largest={largest} filter={filter} onPress={() => setTapped(level)} />}
      </Column>
    );
  }

  return (
    <>
      <ListCard>
        <Row gap="none">
          {BOOK_SIDES.map((side) => (
            <SideHeading key={side} side={side} levels={levels} />
          ))}
        </Row>
        {ranks.map((rank) => (
          <Row key={rank} gap="none" align="stretch">
            {BOOK_SIDES.map((side) => cellAt(side, rank))}
          </Row>
        ))}
      </ListCard>
      {tapped && (
        <OptionSheet
          visible
          title={t('follow')}
          subtitle={`${t(`side.${tapped.side}`)} ${formatLevel(tapped.symbol, tapped.price)}`}
          options={tapped.brokers
            .filter(({ id }, place) => tapped.brokerIds.indexOf(id) === place)
            .map((seat) => ({ value: seat.id, label: seat.id, hint: nameOf(seat) }))}
          value={filter && tapped.brokers.find(filter)?.id}
          onChange={onFollow}
          onClose={() => setTapped(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ heading: { paddingHorizontal: space.md, paddingVertical: 10 } }));
