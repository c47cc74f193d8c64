import { themedStyles } from '../../theme';
import { Column, ListCard, Row, Skeleton } from '../ui';

export function SkeletonRows({ count = 5 }: { count?: number }) {
  const styles = useStyles();
  return (
    <ListCard>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius={12} />
          <Column fill gap="sm">
            <Skeleton width={120} height={14} />
            <Skeleton width={56} height={10} />
          </Column>
          <Skeleton width={64} height={28} />
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = themedStyles(({ space }) => ({ row: { height: 64, paddingHorizontal: space.md } }));
