import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { ports } from '../../../../ports';
import { useUser } from '../../../../store/session';

/** If the server cannot be reached, the last known plan stands. */
export function refreshPlan(): void {
  const { billing } = ports();
  billing.getPlan().catch(() => undefined);
}

/** The plan, read afresh when a screen shows it, and its end in words. A guest has neither. */
export function usePlan() {
  const { t } = useTranslation('profile');
  const format = useFormat();
  const { id, plan, premiumUntil } = useUser() ?? {};

  useEffect(() => {
    if (id) refreshPlan();
  }, [id]);

  const date = premiumUntil && format.time(premiumUntil, 'date');
  return { plan, term: date ? t(plan === 'premium' ? 'plan.until' : 'plan.endedOn', { date }) : undefined };
}
