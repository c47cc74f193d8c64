import { PLAN_LIMITS, type Plan } from '@tidebell/shared';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../../theme';
import { Card, Column, IconTile, Pill, Row, Text } from '../../../ui';

const FEATURES = {
  premium: ['diagnosis', 'alerts', 'dualTrend', 'tradingKing', 'strategies'],
  free: ['prices', 'verdicts', 'alerts', 'strategies'],
} as const;

interface PlanCardProps {
  plan: Plan;
  current: boolean;
  price?: string;
}

export function PlanCard({ plan, current, price }: PlanCardProps) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const premium = plan === 'premium';

  return (
    <Card testID={`plan-${plan}`} tone={premium ? 'accent' : undefined}>
      <Row gap="md">
        <IconTile icon={premium ? Crown : Bell} tone={premium ? 'amber' : 'neutral'} size={40} />
        <Column fill>
          <Text size={18} weight={800} role="heading">
            {t(`plan.names.${plan}`)}
          </Text>
          {price ? (
            <Text size={13} tone="secondary">
              {price}
            </Text>
          ) : null}
        </Column>
        {current && <Pill tone="accent" label={t('plan.current')} />}
      </Row>
      <Column gap="sm">
        {FEATURES[plan].map((feature) => (
          <Row key={feature} gap="md">
            <Check size={18} color={premium ? colors.accent.text : colors.secondary} />
            <Column fill>
              <Text>{t(`plan.features.${feature}`, PLAN_LIMITS[plan])}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
