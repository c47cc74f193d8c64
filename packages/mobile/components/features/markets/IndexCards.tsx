import { formatPercent } from '@tidebell/shared';
import { useFormat } from '../../../hooks/useFormat';
import { NO_VALUE } from '../../../lib/format';
import { openStock } from '../../../lib/navigation';
import { themedStyles } from '../../../theme';
import { Card, Column, Row, Text } from '../../ui';
import { Sparkline } from './Sparkline';
import { useLiveIndex, type MarketIndex } from './useLiveIndex';

function Figures({ index }: { index: MarketIndex }) {
  const { quote, level, tone, trail } = useLiveIndex(index);
  return (
    <>
      <Text size={16} weight={700} testID={`price-${index.symbol}`}>
        {level}
      </Text>
      <Row gap="md">
        <Text size={13} weight={600} tone={tone}>
          {quote ? formatPercent(quote.changePct) : NO_VALUE}
        </Text>
        <Column fill>
          <Sparkline values={trail} tone={tone} height={26} />
        </Column>
      </Row>
    </>
  );
}

export function IndexCards({ indices }: { indices: MarketIndex[] }) {
  const format = useFormat();
  const styles = useStyles();
  if (indices.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {indices.map((index) => (
        <Card key={index.symbol} onPress={() => openStock(index.symbol)} style={styles.card}>
          <Text size={11} weight={600} tone="secondary" numberOfLines={1}>
            {format.name(index)}
          </Text>
          <Figures index={index} />
        </Card>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: space.md, paddingBottom: space.sm },
}));
