import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ports } from '../../../../ports';
import { Header, Screen } from '../../../layout';
import { FinePrint } from '../../../shared';
import { Banner, Button } from '../../../ui';
import { PlanCard } from './PlanCard';
import { PurchaseActions } from './PurchaseActions';
import { usePlan } from './usePlan';

export function PlanScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { plan, term } = usePlan();
  const { offer } = ports().billing;
  const signIn = <Button label={t(offer ? 'plan.signIn' : 'common:signIn')} onPress={() => router.push('/sign-in')} />;

  return (
    <Screen header={<Header title={t('plan.title')} />} footer={plan ? <PurchaseActions /> : signIn}>
      {term ? <Banner icon={CalendarClock} tone={plan === 'premium' ? 'amber' : 'neutral'} message={term} /> : null}
      <PlanCard plan="premium" current={plan === 'premium'} price={offer ? t('plan.price', { ...offer }) : undefined} />
      <PlanCard plan="free" current={plan === 'free'} />
      <FinePrint icon={Info} text={t('plan.terms')} />
    </Screen>
  );
}
