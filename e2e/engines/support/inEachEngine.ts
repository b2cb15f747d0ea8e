import { writeFileSync } from 'node:fs';
import { test as base } from '@playwright/test';
import { ENGINES, missingFor, type Engine } from './engines';
import { launch } from './launch';
import type { Tab } from './tab';

export const test = base.extend<{ engine: Engine; tab: Tab }>({
  engine: ['WebKit', { option: true }],
  async tab({ engine, baseURL }, use, info) {
    const { tab, quit } = await launch(engine, baseURL);
    await use(tab);
    try {
      if (info.errors.length > 0)
        writeFileSync(info.outputPath('last.png'), await tab.screenshot());
    } finally {
      await quit();
    }
  },
});

/** Declares the same tests for WebKit and Firefox, and skips a browser that is not installed. */
export function inEachEngine(declare: () => void) {
  for (const engine of Object.keys(ENGINES)) {
    test.describe(engine, () => {
      test.skip(missingFor(engine).length > 0, `${engine} is not installed`);
      test.use({ engine });
      test.slow();
      declare();
    });
  }
}
