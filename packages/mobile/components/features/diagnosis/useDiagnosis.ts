import { diagnosisEndpoints, type Diagnosis } from '@tidebell/shared';
import { useApiQuery } from '../../../hooks/useApi';
import { failedWith } from '../../../lib/failures';
import { useIsPremium } from '../../../store/session';

export type ScoredDiagnosis = Diagnosis & { [Part in 'score' | 'backtest']: NonNullable<Diagnosis[Part]> };

const isScored = (diagnosis: Diagnosis | undefined): diagnosis is ScoredDiagnosis =>
  diagnosis !== undefined && diagnosis.score !== null && diagnosis.backtest !== null;

/** The whole diagnosis for a subscriber, and its free part for anyone else, such as one whose plan has just run out. */
export function useDiagnosis(symbol: string) {
  const premium = useIsPremium();
  const request = { params: { symbol } };
  const whole = useApiQuery(diagnosisEndpoints.diagnosis, request, { offline: true, enabled: premium });
  const locked = !premium || failedWith(whole.error, 'PREMIUM_REQUIRED');
  const free = useApiQuery(diagnosisEndpoints.summary, request, { offline: true, enabled: locked });

  return { query: locked ? free : whole, scored: !locked && isScored(whole.data) ? whole.data : undefined };
}
