import { useMutation } from '@tanstack/react-query';
import {
  consoleEndpoints,
  type ConsoleEndpoints,
  type ContentInputs,
  type ContentKind,
  type Piece,
} from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { api } from '../../../../lib/api';
import { describeFailure, failedWith } from '../../../../lib/failures';
import { invalidate } from '../../../../lib/query-client';
import { confirm, showToast } from '../../../ui';
import { usePieceState } from '../usePieceState';

const conflictsOn = (field: 'date' | 'version', error: unknown) =>
  failedWith(error, 'CONFLICT') && (error.details as { field?: string } | undefined)?.field === field;

/** Saves a new piece, or changes to `opened`. Another editor's changes are replaced only after asking. */
export function useSavePiece<Kind extends ContentKind>(kind: Kind, opened: Piece | undefined, onSaved: () => void) {
  const { t } = useTranslation('console');
  const stateOf = usePieceState();
  const endpoints: ConsoleEndpoints<Kind> = consoleEndpoints[kind];

  async function save(body: ContentInputs[Kind]): Promise<Piece<Kind> | null> {
    if (!opened) return api.call(endpoints.create, { body });
    const params = { id: opened.id };
    try {
      return await api.call(endpoints.update, { params, body: { ...body, version: opened.version } });
    } catch (error) {
      if (!conflictsOn('version', error)) throw error;
    }
    const agreed = await confirm({
      title: t('conflict.title'),
      message: t('conflict.message'),
      confirmLabel: t('conflict.confirm'),
      destructive: true,
    });
    return agreed ? api.call(endpoints.update, { params, body: { ...body, version: undefined } }) : null;
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: save,
    onSettled: () => void invalidate(endpoints.list),
    onSuccess(piece) {
      if (!piece) return;
      showToast({ message: t(`saved.${stateOf(piece)}`) });
      onSaved();
    },
  });

  return {
    save: mutate,
    /** What is being sent just now. */
    saving: isPending ? variables : undefined,
    failure: error && (conflictsOn('date', error) ? t('dateTaken') : describeFailure(error)),
  };
}
