import type { TaggedPost } from '@tidebell/shared';
import { View } from 'react-native';
import { useDated } from '../../../hooks/useDated';
import { useFormat } from '../../../hooks/useFormat';
import { openStock } from '../../../lib/navigation';
import { themedStyles } from '../../../theme';
import { Card, Chip, Column, Row, Text } from '../../ui';

export function PostCard({ post: { authorHandle, createdAt, body, securities } }: { post: TaggedPost }) {
  const format = useFormat();
  const dated = useDated();
  const styles = useStyles();
  const [initial] = authorHandle.toUpperCase();
  return (
    <Card role="article">
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Text weight={700} tone="accent" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
        <Column fill>
          <Text size={13} weight={700} numberOfLines={1}>
            {`@${authorHandle}`}
          </Text>
          <Text size={11} tone="secondary">
            {dated(createdAt, 'dayTime')}
          </Text>
        </Column>
      </Row>
      <Text selectable>{body}</Text>
      {securities.length > 0 && (
        <Row wrap style={styles.tags}>
          {securities.map((security) => (
            <Chip
              key={security.symbol}
              label={`${security.symbol} ${format.name(security)}`}
              onPress={() => openStock(security.symbol)}
              style={styles.tag}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent.tint,
  },
  tags: { rowGap: 0, marginVertical: -space.xs },
  tag: { maxWidth: '100%' },
}));
