import { leaveTip, tipStore, useCheckout, useTips } from '@/store/tips';
import type { TipOutcome } from '@/tips/tipStore';

function tip(outcome: TipOutcome) {
  const leaving = leaveTip('tip.medium');
  useCheckout.getState().waiting!.resolve(outcome);
  return leaving;
}

beforeEach(() => useTips.setState({ records: [] }));

test('there are three tiers', async () => {
  expect(new Set((await tipStore.products()).map(({ id }) => id)).size).toBe(3);
});

test('each purchase writes one record, which is marked as simulated', async () => {
  await tip('purchased');
  await tip('purchased');
  const [first, second] = useTips.getState().records;
  expect(first).toEqual({
    productId: 'tip.medium',
    purchasedAt: expect.any(Number),
    transactionId: expect.stringMatching(/^simulated-/),
  });
  expect(second!.transactionId).not.toBe(first!.transactionId);
});

test.each(['cancelled', 'failed'] as const)('a %s tip writes nothing', async (outcome) => {
  expect(await tip(outcome)).toBe(outcome);
  expect(useTips.getState().records).toEqual([]);
  expect(useCheckout.getState().waiting).toBeNull();
});

test('an unknown product fails', async () => {
  expect(await leaveTip('tip.enormous')).toBe('failed');
  expect(useTips.getState().records).toEqual([]);
});
