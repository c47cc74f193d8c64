import type { AlertDraft, AlertRehearsal, Security } from '@tidebell/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { openStock } from '../../../../lib/navigation';
import { themedStyles } from '../../../../theme';
import { Banner, Card, Chip, Column, Divider, Row, Text } from '../../../ui';
import { Readings } from '../Readings';
import { isPriceKind } from '../rules';
import { RehearsalChart } from './RehearsalChart';

const LATEST_SHOWN = 2;

interface RehearsalResultProps {
  draft: AlertDraft;
  security: Security;
  rehearsal: AlertRehearsal;
  stale: boolean;
}

function Frequency({ draft, rehearsal: { count, tradingDays } }: RehearsalResultProps) {
  const { t } = useTranslation('alerts');
  const onLevel = isPriceKind(draft.kind);

  function pace(): string | undefined {
    if (onLevel || count < 2) return undefined;
    const daysApart = Math.round(tradingDays / count);
    return daysApart > 1
      ? t('rehearsal.everyFewDays', { days: daysApart })
      : t('rehearsal.perDay', { count: Math.round(count / tradingDays) });
  }

  return (
    <Column>
      <Text size={20} weight={800}>
        {t(onLevel ? 'rehearsal.days' : 'rehearsal.times', { count })}
      </Text>
      <Text size={13} tone="secondary">
        {[t('rehearsal.span', { count: tradingDays }), pace()].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

function LatestFirings({
  draft,
  security: { symbol, timeZone },
  rehearsal: { firings, interval },
}: RehearsalResultProps) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const styles = useStyles();
  if (firings.length === 0) return null;

  return (
    <Row wrap style={styles.latest}>
      <Text size={13} tone="secondary">
        {t('rehearsal.latest')}
      </Text>
      {firings
        .slice(-LATEST_SHOWN)
        .reverse()
        .map(({ ts }) => (
          <Chip
            key={ts}
            label={format.time(ts, interval === 'day' || interval === 'week' ? 'date' : 'dayTime', timeZone)}
            accessibilityHint={t('history.openChart')}
            onPress={() => openStock(symbol, { interval, at: ts, indicator: draft.indicatorId, params: draft.params })}
          />
        ))}
    </Row>
  );
}

export function RehearsalResult(props: RehearsalResultProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { draft, security, rehearsal, stale } = props;
  const onLevel = isPriceKind(draft.kind);

  return (
    <Card testID="rehearsal" aria-busy={stale} style={stale && styles.stale}>
      <Text weight={600} aria-live="polite">
        {rehearsal.ruleText}
      </Text>
      {!onLevel && <Readings readings={rehearsal.standing.readings} />}
      {!onLevel && rehearsal.standing.alreadyTrue && (
        <Banner tone="amber" icon={TriangleAlert} message={t('rehearsal.alreadyTrue')} />
      )}
      <Divider />
      <Frequency {...props} />
      <RehearsalChart security={security} rehearsal={rehearsal} level={(onLevel && draft.threshold) || undefined} />
      <LatestFirings {...props} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  stale: { opacity: 0.5 },
  latest: { rowGap: 0, marginVertical: -space.xs },
}));
