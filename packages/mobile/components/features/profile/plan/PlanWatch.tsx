import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { useServerNow } from '../../../../hooks/useMarketStatus';
import { i18n } from '../../../../i18n';
import { ports } from '../../../../ports';
import type { PlanStatus } from '../../../../ports/account.port';
import { useUser } from '../../../../store/session';
import { showToast } from '../../../ui';
import { refreshPlan } from './usePlan';

function announce({ plan }: PlanStatus): void {
  const message = i18n.t(plan === 'premium' ? 'profile:plan.started' : 'profile:plan.ended');
  showToast({ icon: Crown, tone: 'amber', message });
}

/** Says when the plan changes, and asks the server again once its clock has passed the end of Premium. */
export function PlanWatch() {
  const user = useUser();
  const now = useServerNow();
  const end = user?.plan === 'premium' ? user.premiumUntil : null;

  useEffect(() => ports().billing.onChange(announce), []);
  useEffect(() => {
    if (end && now && now >= Date.parse(end)) refreshPlan();
  }, [end, now]);

  return null;
}
