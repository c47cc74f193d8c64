import type { MarketStatus } from '@tidebell/shared';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Gavel from 'lucide-react-native/icons/gavel';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../store/connection';
import { useUser } from '../../store/session';
import { Banner, Pill } from '../ui';

const PHASES = {
  preOpen: { tone: 'neutral', icon: Gavel },
  open: { tone: 'green', icon: Activity },
  lunch: { tone: 'neutral', icon: Coffee },
  closingAuction: { tone: 'neutral', icon: Gavel },
  closed: { tone: 'neutral', icon: Moon },
} as const;

interface StatusProps {
  status: MarketStatus | undefined;
}

/** Open, at lunch or closed. Offline it says nothing, since the saved phase may be days old. */
export function MarketPhasePill({ status }: StatusProps) {
  const { t } = useTranslation();
  if (!useOnline() || !status) return null;
  return <Pill {...PHASES[status.phase]} label={t(`phase.${status.phase}`)} />;
}

/** Why prices are late: the feed is down, or this viewer gets them 15 minutes on. Nothing while they are live. */
export function DelayBanner({ status }: StatusProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  if (!useOnline() || !status) return null;

  if (status.feedDownSince) {
    const time = format.near(status.feedDownSince, status.now);
    return (
      <Banner
        tone="amber"
        icon={TriangleAlert}
        title={t('delay.title')}
        message={t('delay.feedDown', { market: t(`market.${status.market}`), time })}
      />
    );
  }
  if (status.realtime) return null;
  return (
    <Banner
      tone="blue"
      icon={Clock}
      message={t('delay.fifteenMinutes')}
      action={user ? undefined : { label: t('signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
