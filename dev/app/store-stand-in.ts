import { grantedPlans } from '@tidebell/mobile/adapters/granted-plans';
import { api } from '@tidebell/mobile/lib/api';
import type { BillingPort, PurchaseOutcome } from '@tidebell/mobile/ports/account.port';
import { confirm } from '@tidebell/mobile/store/confirm';
import { persistedStore } from '@tidebell/mobile/store/persisted';
import { useSession } from '@tidebell/mobile/store/session';
import { purchaseEndpoints } from '@tidebell/shared';

const OFFER = { price: 'HK$0', days: 30 };

async function askToPay(): Promise<PurchaseOutcome> {
  const paid = await confirm({
    title: `Premium for ${OFFER.days} days`,
    message: "In development, this dialog stands in for a store's payment sheet. Nothing is charged.",
    confirmLabel: 'Pay',
    cancelLabel: "Don't pay",
  });
  if (paid) return 'purchased';
  const refused = await confirm({ title: 'How does the purchase end?', confirmLabel: 'Refuse the card' });
  return refused ? 'refused' : 'cancelled';
}

/** Keeps its receipts as a store does, so that a purchase that never reached the server can be restored. */
export function createStoreStandIn(): BillingPort {
  const store = persistedStore<{ receipts: string[] }>('dev.store', { receipts: [] });
  const buyersMark = () => `dev-receipt:${useSession.getState().user?.id}:`;

  async function restore() {
    const own = store.getState().receipts.filter((receipt) => receipt.startsWith(buyersMark()));
    for (const receipt of own) await api.call(purchaseEndpoints.redeem, { body: { receipt } });
    return grantedPlans.getPlan();
  }

  return {
    ...grantedPlans,
    offer: OFFER,
    restore,
    async purchase() {
      const outcome = await askToPay();
      if (outcome === 'purchased') {
        store.setState(({ receipts }) => ({
          receipts: [...receipts, buyersMark() + Math.random().toString(36).slice(2)],
        }));
        await restore();
      }
      return outcome;
    },
  };
}
