import { formatPrice, type Movers } from '@tidebell/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDated } from '../../../hooks/useDated';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useMarketStatus';
import { formatChange } from '../../../lib/format';
import { openStock } from '../../../lib/navigation';
import { brand, ThemeContext, themedStyles, themes, useTheme } from '../../../theme';
import { ChangePill } from '../../shared';
import { Column, Row, Text, Touchable } from '../../ui';
import { BreadthBar } from './BreadthBar';
import { Sparkline } from './Sparkline';
import { useLiveIndex, type MarketIndex } from './useLiveIndex';

function Figures({ index }: { index: MarketIndex }) {
  const { t } = useTranslation('markets');
  const { quote, level, tone, trail } = useLiveIndex(index);
  const dated = useDated();
  const now = useServerNow();
  const [day, today] = [quote?.ts, now].map((instant) => instant && dated(instant, 'day', index.timeZone));
  return (
    <>
      <Row wrap align="flex-end" justify="space-between">
        <Column gap="xs">
          <Text size={32} weight={800} testID={`price-${index.symbol}`}>
            {level}
          </Text>
          {quote && (
            <Row wrap>
              <Text weight={600} tone={tone}>
                {formatChange(quote)}
              </Text>
              <ChangePill size={13} percent={quote.changePct} />
              {today && day !== today ? (
                <Text size={11} tone="secondary">
                  {t('asOf', { day })}
                </Text>
              ) : null}
            </Row>
          )}
        </Column>
        {quote && (
          <Column gap="xs">
            {(['high', 'low'] as const).map((end) => (
              <Text key={end} size={11} tone="secondary">
                {t(end, { price: formatPrice(index.symbol, quote[end]) })}
              </Text>
            ))}
          </Column>
        )}
      </Row>
      {index.sparkline.length > 1 && <Sparkline values={trail} tone={tone} height={56} />}
    </>
  );
}

interface MarketHeroProps {
  index: MarketIndex;
  breadth: Movers['breadth'] | undefined;
}

/** A market's main index. The card is dark in both themes, so what is on it takes the dark theme's colours. */
export function MarketHero({ index, breadth, children }: PropsWithChildren<MarketHeroProps>) {
  const { riseColor } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  return (
    <ThemeContext value={themes.dark[riseColor]}>
      <Touchable feedback="dim" onPress={() => openStock(index.symbol)}>
        <LinearGradient colors={[brand.indigo, brand.navy]} start={[0, 0]} end={[0.8, 1]} style={styles.hero}>
          <Row wrap justify="space-between">
            <Text weight={600}>{format.name(index)}</Text>
            {children}
          </Row>
          <Figures index={index} />
          {breadth && <BreadthBar breadth={breadth} />}
        </LinearGradient>
      </Touchable>
    </ThemeContext>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  hero: { gap: space.sm, padding: space.lg, borderRadius: radius.sheet, borderWidth: 1, borderColor: brand.indigo },
}));
