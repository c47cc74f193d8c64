import type { QuotedSecurity } from '@tidebell/shared';
import type { PropsWithChildren } from 'react';
import { themedStyles } from '../../../theme';
import { StockRow } from '../../shared';
import { Column, ListCard, Text } from '../../ui';

interface StoryCardProps {
  title: string;
  text: string;
  securities: QuotedSecurity[];
}

/** A titled text over the live prices of the stocks that it is about. Children stand above the title. */
export function StoryCard({ title, text, securities, children }: PropsWithChildren<StoryCardProps>) {
  const styles = useStyles();
  return (
    <ListCard role="article">
      <Column gap="sm" style={styles.words}>
        {children}
        <Text size={16} weight={700} role="heading">
          {title}
        </Text>
        <Text tone="secondary" selectable>
          {text}
        </Text>
      </Column>
      {securities.map((security) => (
        <StockRow key={security.symbol} security={security} />
      ))}
    </ListCard>
  );
}

const useStyles = themedStyles(({ space }) => ({ words: { padding: space.lg } }));
