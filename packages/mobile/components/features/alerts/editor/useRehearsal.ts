import { keepPreviousData } from '@tanstack/react-query';
import { alertEndpoints, type AlertDraft } from '@tidebell/shared';
import { useApiQuery } from '../../../../hooks/useApi';
import { useDebounced } from '../../../../hooks/useDebounced';

const TYPING_PAUSE_MS = 450;

/** Plays the draft over history once it has stopped changing. The last result stays, `stale`, until the next is in. */
export function useRehearsal(draft: AlertDraft | undefined) {
  // As text, so that only a real change restarts the wait.
  const wanted = JSON.stringify({ ...draft, note: undefined, overrideQuietHours: undefined });
  const settled = useDebounced(wanted, TYPING_PAUSE_MS);
  const current = draft !== undefined && settled === wanted;
  const query = useApiQuery(
    alertEndpoints.rehearse,
    { body: JSON.parse(settled) },
    { enabled: current, placeholderData: keepPreviousData },
  );

  return {
    data: draft && query.data,
    error: current ? query.error : null,
    stale: !current || query.isPlaceholderData,
    retry: () => void query.refetch(),
  };
}

export type Rehearsal = ReturnType<typeof useRehearsal>;
