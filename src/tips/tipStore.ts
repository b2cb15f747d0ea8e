export interface TipProduct {
  id: string;
  title: string;
  /** As the store writes it, currency included. */
  price: string;
}

export type TipResult =
  { outcome: 'purchased'; transactionId: string } | { outcome: 'cancelled' | 'failed' };

export type TipOutcome = TipResult['outcome'];

/** An app store's billing, as far as the tip jar needs it. */
export interface TipStore {
  /** No money is charged, which the tip jar must then say. */
  readonly simulated: boolean;
  products(): Promise<TipProduct[]>;
  buy(productId: string): Promise<TipResult>;
}
