import { formatPercent, formatPrice, type SecurityDetail } from '@tidebell/shared';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useQuote } from '../../../hooks/useQuote';
import { themedStyles, toneOfChange } from '../../../theme';
import { Screen } from '../../layout';
import { Column, Pill, Row, Text } from '../../ui';
import { StockChart } from '../chart/StockChart';
import { SecurityView } from './SecurityView';
import { useRouteSecurity } from './useRouteSecurity';

const SCREEN_OPTIONS = { orientation: 'landscape', animation: 'fade', gestureEnabled: false } as const;

function Heading({ security }: { security: SecurityDetail }) {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const quote = useQuote(security.symbol, security.quote);
  const { source, realtime, feedDownSince } = security.marketStatus;
  return (
    <Column style={styles.heading}>
      <Row>
        <Text weight={700} role="heading" numberOfLines={1} style={styles.name}>
          {format.name(security)}
        </Text>
        {quote && (
          <Text weight={700} tone={toneOfChange(quote.changePct)} style={styles.price}>
            {`${formatPrice(security.symbol, quote.last)}  ${formatPercent(quote.changePct)}`}
          </Text>
        )}
        {(feedDownSince || !realtime) && (
          <Pill tone={feedDownSince ? 'amber' : 'blue'} label={t('common:delay.title')} />
        )}
      </Row>
      <Text size={11} tone="secondary" numberOfLines={1}>
        {[security.symbol, source, t('notAdvice')].join(' · ')}
      </Text>
    </Column>
  );
}

export function FullChartScreen() {
  return (
    <Screen wide scroll={false}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SecurityView {...useRouteSecurity()}>
        {(security) => <StockChart security={security} heading={<Heading security={security} />} />}
      </SecurityView>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  heading: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 3 },
  name: { flexShrink: 1 },
  price: { flexShrink: 0 },
}));
