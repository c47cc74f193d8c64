import type { FactorReading } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { themedStyles, toneOfChange } from '../../../../theme';
import { Column, Row, Text } from '../../../ui';
import { BalanceBar } from '../charts/BalanceBar';
import { formatPoints, standingOf } from '../figures';

export function FactorRow({ factor, fullEffect }: { factor: FactorReading; fullEffect: number }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const { name, group, value, percentile, effect } = factor;
  const points = formatPoints(effect, 1);

  function reading(): string {
    if (value === null || percentile === null) return value ?? t('factor.noData');
    const { side, share } = standingOf(percentile);
    return t(`factor.${side}`, { value, share, others: t(group === 'fundamental' ? 'factor.peers' : 'factor.stocks') });
  }

  return (
    <Row accessible>
      <Column fill>
        <Text size={13} weight={600}>
          {name}
        </Text>
        <Text size={11} tone="secondary">
          {reading()}
        </Text>
      </Column>
      {value !== null && (
        <>
          <BalanceBar value={effect / fullEffect} width={56} />
          <Text size={13} weight={700} tone={toneOfChange(Number(points))} align="right" style={styles.effect}>
            {points}
          </Text>
        </>
      )}
    </Row>
  );
}

const useStyles = themedStyles(() => ({ effect: { minWidth: 38 } }));
