import { expect, test } from '@playwright/test';
import { gestureScripts } from '../__tests__/support/gestureScripts';
import { handsOn } from './support/hands';
import { newDocument } from './support/notebook';
import { lookAt, zoomPercent } from './support/screen';

for (const [name, play] of Object.entries(gestureScripts)) {
  test(name, async ({ page }) => {
    await newDocument(page, 'Hands', { paper: 'plain' });
    const fingerSwitch = page.getByTestId('editor-finger');
    const undo = page.getByTestId('editor-undo');
    const observer = {
      percent: () => zoomPercent(page),
      inkAt: async (spot) => (await lookAt(page)).inkAt(spot),
      fingerDraw: () => fingerSwitch.isChecked(),
      toggleFingerDraw: () => fingerSwitch.click(),
      async undoSteps() {
        let steps = 0;
        for (; await undo.isEnabled(); steps++) await undo.click();
        return steps;
      },
    };
    await play(await handsOn(page, { ownClock: true }), observer, expect);
  });
}
