import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../../lib/failures';
import { ports } from '../../../../ports';
import { useIsPremium } from '../../../../store/session';
import { Banner, Button, showFailure, showToast } from '../../../ui';

export function PurchaseActions() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const premium = useIsPremium();
  const { billing } = ports();
  const { offer } = billing;

  const purchase = useMutation({ mutationFn: () => billing.purchase() });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onMutate: purchase.reset,
    onSuccess: ({ plan }) => showToast({ message: t(plan === 'premium' ? 'plan.started' : 'plan.nothingToRestore') }),
    onError: showFailure,
  });

  function buy(): void {
    purchase.mutate(undefined, {
      onSuccess(outcome) {
        // A new subscriber came here for something locked, which is now waiting behind this screen.
        if (outcome === 'purchased' && !premium && navigation.canGoBack()) navigation.goBack();
      },
    });
  }

  return (
    <>
      {purchase.data === 'refused' && <Banner tone="red" message={t('common:failures.PURCHASE_REFUSED')} />}
      {purchase.error && <Banner tone="red" title={describeFailure(purchase.error)} message={t('plan.ifCharged')} />}
      {!offer && !premium && <Banner title={t('plan.unavailable')} message={t('plan.unavailableHint')} />}
      {offer && (
        <Button
          label={t(premium ? 'plan.extend' : 'plan.buy', { ...offer })}
          loading={purchase.isPending}
          disabled={restore.isPending}
          onPress={buy}
        />
      )}
      <Button
        compact
        variant="text"
        label={t('plan.restore')}
        loading={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
