import * as z from '@/schema/zod';
import { create } from 'zustand';
import { createLocalTipStore } from '@/tips/localTipStore';
import type { TipOutcome, TipProduct } from '@/tips/tipStore';
import { persistedStore } from './persistedStore';

const tipRecord = z.object({
  productId: z.string(),
  purchasedAt: z.number(),
  transactionId: z.string(),
});

/** Read only to say thank you: no feature may depend on a tip. */
export const useTips = persistedStore(
  'tips',
  z.object({ records: z.catch(z.array(tipRecord), []) }),
);

export interface Checkout {
  product: TipProduct;
  resolve: (outcome: TipOutcome) => void;
}

/** The simulated purchase that is waiting to be told how it ends. */
export const useCheckout = create<{ waiting: Checkout | null }>(() => ({ waiting: null }));

export const tipStore = createLocalTipStore(async (product) => {
  const outcome = await new Promise<TipOutcome>((resolve) =>
    useCheckout.setState({ waiting: { product, resolve } }),
  );
  useCheckout.setState({ waiting: null });
  return outcome;
});

export async function leaveTip(productId: string): Promise<TipOutcome> {
  const result = await tipStore.buy(productId);
  if (result.outcome === 'purchased') {
    const record = { productId, purchasedAt: Date.now(), transactionId: result.transactionId };
    useTips.setState(({ records }) => ({ records: [...records, record] }));
  }
  return result.outcome;
}
