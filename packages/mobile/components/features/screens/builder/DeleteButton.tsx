import { strategyEndpoints, type Strategy } from '@tidebell/shared';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { confirm, IconButton, showToast } from '../../../ui';

export function DeleteButton({ strategy: { id, name }, onDeleted }: { strategy: Strategy; onDeleted(): void }) {
  const { t } = useTranslation(['screens', 'common']);
  const remove = useApiMutation(strategyEndpoints.remove, {
    invalidates: [strategyEndpoints.list],
    onSuccess() {
      showToast({ message: t('builder.delete.done') });
      onDeleted();
    },
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('builder.delete.title', { name }),
      message: t('builder.delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed) remove.mutate({ params: { id } });
  }

  return <IconButton icon={Trash} tone="red" label={t('builder.delete.label')} onPress={ask} />;
}
