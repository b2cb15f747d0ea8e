import { randomUUID } from 'expo-crypto';
import type { TipOutcome, TipProduct, TipStore } from './tipStore';

const TIERS: TipProduct[] = [
  { id: 'tip.small', title: 'Small tip', price: '$0.99' },
  { id: 'tip.medium', title: 'Medium tip', price: '$2.99' },
  { id: 'tip.large', title: 'Large tip', price: '$4.99' },
];

/** Stands in for billing. `checkOut` takes the place of the store's payment dialog. */
export function createLocalTipStore(
  checkOut: (product: TipProduct) => Promise<TipOutcome>,
): TipStore {
  return {
    simulated: true,
    products: async () => TIERS,
    async buy(productId) {
      const product = TIERS.find(({ id }) => id === productId);
      const outcome = product ? await checkOut(product) : 'failed';
      return outcome === 'purchased'
        ? { outcome, transactionId: `simulated-${randomUUID()}` }
        : { outcome };
    },
  };
}
