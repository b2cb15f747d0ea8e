import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { tour } from './support/tour';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen and sheet passes axe, ${colorScheme}`, async ({ page }) => {
    test.setTimeout(480_000);
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    const faults = [];
    await tour(page, async (stop) => {
      // The legacy mode differs only in skipping frames, and opens no window to take the focus.
      const axe = new AxeBuilder({ page }).setLegacyMode().withTags(STANDARDS);
      for (const { id, nodes } of (await axe.analyze()).violations) {
        faults.push(...nodes.map(({ target }) => `${stop}: ${id} at ${target}`));
      }
    });
    expect(faults).toEqual([]);
  });
}
