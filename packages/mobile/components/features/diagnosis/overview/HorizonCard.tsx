import type { Lean, Trend } from '@tidebell/shared';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../../../../theme';
import { Card, Column, Divider, Row, Text } from '../../../ui';
import { formatRate } from '../figures';

const TREND_LOOKS = {
  up: { Icon: TrendingUp, tone: 'rise' },
  flat: { Icon: MoveRight, tone: 'neutral' },
  down: { Icon: TrendingDown, tone: 'fall' },
  unknown: { Icon: Hourglass, tone: 'neutral' },
} as const;

const LEAN_TONES = { positive: 'rise', neutral: 'text', negative: 'fall' } as const;

interface HorizonCardProps {
  horizon: 'short' | 'mid';
  trend: Trend | null;
  lean: Lean | undefined;
  chance: number | undefined;
}

/** What the price has been doing, and under it, kept apart, what the model expects. */
export function HorizonCard({ horizon, trend, lean, chance }: HorizonCardProps) {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const styles = useStyles();
  const verdict = trend ?? 'unknown';
  const { Icon, tone } = TREND_LOOKS[verdict];

  return (
    <Card accessible style={styles.card}>
      <Column style={styles.trend}>
        <Text size={11} weight={600} tone="secondary">
          {t(`horizon.${horizon}.title`)}
        </Text>
        <Row>
          <Icon size={20} color={colors[tone].text} strokeWidth={2.5} />
          <Text size={20} weight={800} tone={tone} testID={`trend-${horizon}`} style={styles.verdict}>
            {t(`trend.${verdict}`)}
          </Text>
        </Row>
        <Text size={11} tone="secondary">
          {t(`horizon.${horizon}.${verdict}`)}
        </Text>
      </Column>
      {lean && (
        <>
          <Divider />
          <Column>
            <Text size={11} tone="secondary">
              {t(`horizon.${horizon}.ahead`)}
            </Text>
            <Text size={13} weight={700} tone={LEAN_TONES[lean]} testID={`lean-${horizon}`}>
              {t(`lean.${lean}`)}
            </Text>
            {chance !== undefined && (
              <Text size={11} tone="secondary">
                {t('lean.chance', { chance: formatRate(chance) })}
              </Text>
            )}
          </Column>
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flex: 1, gap: space.sm, padding: space.md },
  trend: { flexGrow: 1 },
  verdict: { flexShrink: 1 },
}));
