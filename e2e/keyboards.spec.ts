import { expect, test, type Page } from '@playwright/test';
import { handsOn } from './support/hands';
import { typeAt } from './support/typing';

const [ALT, CTRL, SHIFT] = [1, 2, 8];

/** Keys and compositions as other layouts and input methods send them. */
async function keyboardOn(page: Page) {
  const { session } = await handsOn(page);
  const send = (type: 'keyDown' | 'keyUp', key: string, code: string, more = {}) =>
    session.send('Input.dispatchKeyEvent', { type, key, code, ...more });
  return {
    send,
    async press(key: string, code: string, modifiers: number) {
      await send('keyDown', key, code, { modifiers });
      await send('keyUp', key, code, { modifiers });
    },
    compose: (text: string) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    confirm: (text: string) => session.send('Input.insertText', { text }),
  };
}

test('Undo and Redo work on every layout, and AltGr is not Ctrl', async ({ page }) => {
  await typeAt(page, 100, 400, 'Words');
  const field = page.getByTestId('text-field');
  const { press } = await keyboardOn(page);
  const keys = {
    Russian: ['я', 'KeyZ'],
    Hebrew: ['ז', 'KeyZ'],
    German: ['z', 'KeyY'],
    French: ['z', 'KeyW'],
  };
  for (const [key, code] of Object.values(keys)) {
    await press(key, code, CTRL);
    await expect(field).toHaveValue('');
    await press(key, code, CTRL | SHIFT);
    await expect(field).toHaveValue('Words');
  }
  await press('ż', 'KeyZ', CTRL | ALT);
  await expect(field).toHaveValue('Words');
});

test('the Edit menu’s Undo is the page’s own', async ({ page }) => {
  await typeAt(page, 100, 400, 'Words');
  await (await keyboardOn(page)).send('keyDown', 'Undo', 'Undo', { commands: ['undo'] });
  await expect(page.getByTestId('text-field')).toHaveValue('');
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
});

test('a composition is one undo step, however slowly it is typed', async ({ page }) => {
  await typeAt(page, 100, 400, 'Pasted: ');
  const field = page.getByTestId('text-field');
  const { compose, confirm } = await keyboardOn(page);
  for (const text of ['k', 'か']) await compose(text);
  await page.waitForTimeout(1100);
  for (const text of ['かn', 'かんj', 'かんじ', '漢字']) await compose(text);
  await confirm('漢字');
  await expect(field).toHaveValue('Pasted: 漢字');
  await page.keyboard.press('Control+z');
  await expect(field).toHaveValue('Pasted: ');
});

test('Enter and Escape that end a composition leave a form open, unchecked for spelling', async ({
  page,
}) => {
  await page.goto('/write');
  await page.getByTestId('library-new').click();
  const title = page.getByTestId('new-title');
  await title.focus();
  await expect(title).toHaveAttribute('spellcheck', 'false');
  const { send, compose, confirm } = await keyboardOn(page);
  for (const key of ['Enter', 'Escape']) {
    await compose('かわ');
    await send('keyDown', key, key, { windowsVirtualKeyCode: 229 });
    await (key === 'Enter' ? confirm('川') : compose(''));
    await send('keyUp', key, key);
  }
  await page.keyboard.type('!');
  await expect(title).toHaveValue('川!');
  await expect(page.getByTestId('editor-canvas')).toBeHidden();
});
