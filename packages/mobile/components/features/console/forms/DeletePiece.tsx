import { consoleEndpoints, type ContentKind, type Piece } from '@tidebell/shared';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { confirm, IconButton, showToast } from '../../../ui';

export function DeletePiece({ kind, piece, onDeleted }: { kind: ContentKind; piece: Piece; onDeleted(): void }) {
  const { t } = useTranslation(['console', 'common']);
  const { remove, list } = consoleEndpoints[kind];
  const { mutate, isPending } = useApiMutation(remove, {
    invalidates: [list],
    onSuccess() {
      showToast({ message: t('delete.done') });
      onDeleted();
    },
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t(`delete.title.${kind}`),
      message: t(piece.hidden ? 'delete.unseen' : 'delete.seen'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed) mutate({ params: { id: piece.id } });
  }

  return <IconButton icon={Trash} tone="red" label={t('common:delete')} disabled={isPending} onPress={ask} />;
}
