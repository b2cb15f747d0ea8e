import { expect, test } from '@playwright/test';

test('Home shows both tiles whole on a phone, either way up', async ({ page }) => {
  await page.goto('/');
  for (const [width, height] of [
    [844, 390],
    [667, 375],
    [375, 667],
    [320, 568],
  ]) {
    await page.setViewportSize({ width, height });
    for (const tile of ['home-learn', 'home-write'])
      await expect(page.getByTestId(tile)).toBeInViewport({ ratio: 0.99 });
  }
});
