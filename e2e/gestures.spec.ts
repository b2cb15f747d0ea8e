import { expect, test } from '@playwright/test';
import { gestureScripts } from '../__tests__/support/gestureScripts';
import { palmScripts } from '../__tests__/support/palmScripts';
import { handsOn } from './support/hands';
import { newDocument, undoAll } from './support/notebook';
import { framesPass, lookAt, zoomPercent } from './support/screen';

for (const [name, play] of Object.entries({ ...gestureScripts, ...palmScripts })) {
  test(name, async ({ page }) => {
    await newDocument(page, 'Hands', { paper: 'plain' });
    const fingerSwitch = page.getByTestId('editor-finger');
    const observer = {
      percent: () => zoomPercent(page),
      inkAt: async (spot) => (await lookAt(page)).inkAt(spot),
      fingerDraw: () => fingerSwitch.isChecked(),
      toggleFingerDraw: () => fingerSwitch.click(),
      framesPass: () => framesPass(page),
      undoSteps: () => undoAll(page),
    };
    await play(await handsOn(page, { ownClock: true }), observer, expect);
  });
}
