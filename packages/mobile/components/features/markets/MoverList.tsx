import type { QuotedSecurity } from '@tidebell/shared';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { SectionHeader, StockRow } from '../../shared';
import { ListCard, Text, Touchable } from '../../ui';

const SHOWN_AT_FIRST = 5;
const SIDES = {
  gainers: { icon: TrendingUp, tone: 'rise' },
  losers: { icon: TrendingDown, tone: 'fall' },
} as const;

export function MoverList({ side, stocks }: { side: keyof typeof SIDES; stocks: QuotedSecurity[] }) {
  const { t } = useTranslation('markets');
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      <SectionHeader {...SIDES[side]} title={t(`${side}.title`)} />
      <ListCard testID={side}>
        {(expanded ? stocks : stocks.slice(0, SHOWN_AT_FIRST)).map((stock) => (
          <StockRow key={stock.symbol} security={stock} />
        ))}
        {stocks.length === 0 && (
          <Text size={13} tone="secondary" align="center" style={styles.none}>
            {t(`${side}.none`)}
          </Text>
        )}
        {stocks.length > SHOWN_AT_FIRST && (
          <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
            <Text size={13} weight={600} tone="accent" align="center">
              {t(expanded ? 'showFewer' : 'showMore')}
            </Text>
          </Touchable>
        )}
      </ListCard>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  none: { padding: space.xl },
  toggle: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
