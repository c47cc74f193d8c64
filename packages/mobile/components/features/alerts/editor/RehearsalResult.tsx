import { isIntraday, type AlertDraft, type AlertRehearsal, type Security } from '@tidebell/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { openStock } from '../../../../lib/navigation';
import { themedStyles } from '../../../../theme';
import { Banner, Button, Card, Column, Divider, Subheading, Text } from '../../../ui';
import { TrackRecordView } from '../../diagnosis/track-record';
import { Readings } from '../Readings';
import { isPriceKind } from '../rules';
import { RehearsalChart } from './RehearsalChart';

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

function LatestFiring({ draft, security, rehearsal: { firings, interval } }: RehearsalResultProps) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const at = firings.at(-1)?.ts;
  if (!at) return null;
  const time = format.time(at, isIntraday(interval) ? 'dayTime' : 'date', security.timeZone);

  return (
    <Button
      compact
      variant="tonal"
      label={t('rehearsal.latest', { time })}
      onPress={() => openStock(security.symbol, { interval, at }, draft)}
    />
  );
}

function Aftermath({ draft, security, rehearsal: { outcome, interval } }: RehearsalResultProps) {
  const { t } = useTranslation('alerts');
  if (!outcome) return null;

  return (
    <>
      <Divider />
      <Subheading>{t('rehearsal.next')}</Subheading>
      {/* Rises and falls counted as one trade would give a win rate that means nothing. */}
      {draft.direction === 'either' ? (
        <Text size={13} tone="secondary">
          {t('rehearsal.needsDirection')}
        </Text>
      ) : (
        <TrackRecordView record={outcome} interval={interval} timeZone={security.timeZone} />
      )}
    </>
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
      <LatestFiring {...props} />
      <Aftermath {...props} />
    </Card>
  );
}

const useStyles = themedStyles(() => ({ stale: { opacity: 0.5 } }));
