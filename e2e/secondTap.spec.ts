import { expect, test, type Locator, type Page } from '@playwright/test';
import { handsOn, line } from './support/hands';
import { addDocument, addFolder, editorReady, newDocument } from './support/notebook';

const PHONE = { width: 390, height: 844 };

/** The middle of what the boxes share, so that the second tap has something to hit. */
function sharedSpot(...boxes) {
  const middle = (start, size) => {
    const from = Math.max(...boxes.map((box) => box[start]));
    const to = Math.min(...boxes.map((box) => box[start] + box[size]));
    expect(to, 'the controls overlap').toBeGreaterThan(from);
    return (from + to) / 2;
  };
  return { x: middle('x', 'width'), y: middle('y', 'height') };
}

async function boxOf(control: Locator) {
  // Waits until nothing covers it.
  await control.hover();
  return control.boundingBox();
}

const uncovered = (page: Page) => expect(page.getByTestId('second-tap-cover')).toHaveCount(0);

for (const [pointer, gap] of [
  ['finger', 60],
  ['mouse', 150],
  ['finger', 300],
] as const) {
  /** Like a hand, it does not wait for the page to answer the first tap. */
  async function doubleTapAt(page: Page, { x, y }) {
    await uncovered(page);
    const tap = () => (pointer === 'finger' ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
    await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, gap)).then(tap)]);
    await uncovered(page);
  }
  const doubleTap = async (control: Locator) =>
    doubleTapAt(control.page(), sharedSpot(await boxOf(control)));

  /** Double taps `first` just where `second` will appear. `reach` brings `first` up. */
  async function doubleTapOver(first: Locator, second: Locator, reach = async () => {}) {
    const page = first.page();
    await reach();
    await first.click();
    const under = await boxOf(second);
    await page.getByTestId('sheet-close').click();
    await reach();
    await doubleTapAt(page, sharedSpot(await boxOf(first), under));
    await expect(second).toBeVisible();
  }

  test.describe(`a second tap by ${pointer} after ${gap} ms`, () => {
    test('deletes and moves nothing in the Library', async ({ page }) => {
      const control = (testID) => page.getByTestId(testID);
      await page.setViewportSize(PHONE);
      await page.goto('/write');
      await addDocument(page, 'Rome');
      // Enough for their list to reach as high as Move to folder.
      for (const name of ['Art', 'Law', 'Math', 'History']) await addFolder(page, name);
      await control('folder-unfiled').click();
      const openActions = () => control('document-actions').click();

      await doubleTapOver(control('document-delete'), control('confirm-accept'), openActions);
      await control('confirm-cancel').click();
      await doubleTapOver(control('document-move'), control('move-target').first(), openActions);
      await control('sheet-close').click();
      await expect(control('document-title')).toHaveText(['Rome']);

      await control('folder-chip').first().click();
      await doubleTapOver(control('folder-delete'), control('confirm-accept'), () =>
        control('folder-actions').click(),
      );
      await expect(control('folder-chip')).toHaveCount(4);
      await control('confirm-accept').click();
      await expect(control('folder-chip')).toHaveCount(3);
    });

    test('creates no document, and works a dropdown and a backdrop once', async ({ page }) => {
      await page.setViewportSize(PHONE);
      await page.goto('/write');
      await doubleTapOver(page.getByTestId('library-new'), page.getByTestId('new-confirm'));

      const paper = page.getByTestId('new-paper');
      await doubleTap(paper);
      await expect(paper).toHaveAttribute('aria-expanded', 'true');
      await doubleTap(page.getByTestId('new-paper-grid'));
      await expect(page.getByRole('button', { expanded: true })).toHaveCount(0);
      await expect(paper).toContainText('Grid');

      await page.getByTestId('new-confirm').click();
      await page.getByTestId('editor-back').click();
      const card = await boxOf(page.getByTestId('document-card'));
      await page.getByTestId('library-sort').click();
      await doubleTapAt(page, sharedSpot(card));
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page).toHaveURL(/\/write$/);

      await doubleTap(page.getByTestId('library-new-folder'));
      await expect(page.getByTestId('folder-title')).toBeFocused();
    });

    test('erases nothing, completes no tip and flips a switch once', async ({ page }) => {
      const control = (testID) => page.getByTestId(testID);
      await page.goto('/settings');
      await doubleTap(control('settings-sync'));
      await expect(control('settings-sync')).toBeChecked();
      await doubleTapOver(control('tip-tier').first(), control('tip-purchase'), () =>
        control('settings-tip').click(),
      );
      await control('sheet-close').click();
      await expect(control('tip-remembered')).toHaveCount(0);

      await page.setViewportSize({ width: 844, height: 390 });
      await control('data-erase').click();
      const accept = await boxOf(control('confirm-accept'));
      await control('confirm-cancel').click();
      await control('data-erase').evaluate((button, top) => {
        let scroller = button.parentElement;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
        scroller.scrollTop += button.getBoundingClientRect().top - top;
      }, accept.y);
      await doubleTapAt(page, sharedSpot(accept, await control('data-erase').boundingBox()));
      await expect(control('confirm-accept')).toBeVisible();
    });

    test('draws no dot, saves one file, and repeats Undo', async ({ page }) => {
      await page.goto('/write');
      await addDocument(page, 'Rome');
      await doubleTap(page.getByTestId('document-card'));
      await editorReady(page);
      const undo = page.getByTestId('editor-undo');
      await expect(undo).toBeDisabled();

      const { pen } = await handsOn(page);
      for (const y of [400, 500]) await pen.draw(line({ x: 300, y }, { x: 600, y }));
      // The first export loads the PDF library, and would still be busy at the second tap.
      await Promise.all([page.waitForEvent('download'), page.getByTestId('editor-export').click()]);
      let files = 0;
      page.on('download', () => files++);
      await doubleTap(page.getByTestId('editor-export'));

      await expect(undo).toBeEnabled();
      await doubleTap(undo);
      await expect(undo).toBeDisabled();
      await expect.poll(() => files).toBe(1);
    });

    test('does not press the bin that a tap on a long block brings up', async ({ page }) => {
      await page.setViewportSize({ width: 1024, height: 600 });
      await newDocument(page);
      await page.getByTestId('editor-keyboard').click();
      await page.mouse.click(200, 300);
      const field = page.getByTestId('text-field');
      await field.fill('Rivers run to the sea. '.repeat(400));
      await page.mouse.wheel(0, -100_000);
      await editorReady(page);
      await page.mouse.wheel(0, 900);
      await expect.poll(async () => (await field.boundingBox()).y).toBeLessThan(-300);
      await editorReady(page);
      const bin = await boxOf(page.getByTestId('text-delete'));
      await page.keyboard.press('Escape');
      await expect(field).toHaveCount(0);

      const { fingers, wait } = await handsOn(page, { ownClock: true });
      for (let tap = 0; tap < 2; tap++) {
        // Its left half: nearer the edge, the first tap would take the scroll indicator.
        await fingers.sweep([sharedSpot({ ...bin, width: bin.width / 2 })]);
        await expect.poll(() => page.getByTestId('text-delete').boundingBox()).toEqual(bin);
        await wait(gap);
      }
      await editorReady(page);
      await expect(field).toHaveValue(/^Rivers/);
    });

    test('opens no chapter from Home, and repeats Next', async ({ page }) => {
      await page.goto('/');
      const tile = await boxOf(page.getByTestId('home-learn'));
      await page.getByTestId('home-learn').click();
      const card = await boxOf(page.getByTestId('chapter-card').nth(3));
      await page.getByTestId('shelves-back').click();
      await doubleTapAt(page, sharedSpot(tile, card));
      await expect(page).toHaveURL(/\/learn$/);

      await page.goto('/learn/argumentative');
      await doubleTap(page.getByTestId('diagram-step').first());
      await doubleTap(page.getByTestId('stepper-next'));
      await expect(page.getByTestId('stepper-position')).toContainText('3 of');
      // The chapter list's button lies under this one.
      await doubleTap(page.getByTestId('full-screen-close'));
      await expect(page.getByTestId('chapter-list')).not.toBeInViewport();
    });
  });
}

test('the chapter’s Next can be pressed again and again', async ({ page }) => {
  await page.goto('/learn/what-an-essay-does');
  for (let turn = 0; turn < 3; turn++) await page.getByTestId('chapter-next').click();
  await expect(page.getByRole('heading', { name: 'Chapter 4', exact: true })).toBeVisible();
});

test('while a spot is covered, the next control takes a tap at once', async ({ page }) => {
  await page.clock.install();
  await newDocument(page);
  const tools = ['tool-marker', 'tool-ruler', 'editor-keyboard'].map((id) => page.getByTestId(id));
  const spots = await Promise.all(tools.map(async (tool) => sharedSpot(await tool.boundingBox())));
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const { x, y } of spots) await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('second-tap-cover')).toHaveCount(1);
  await expect(tools[1]).toBeChecked();
  await expect(tools[2]).toBeChecked();
});

test('a double click still selects a word', async ({ page }) => {
  await newDocument(page);
  await page.getByTestId('editor-keyboard').click();
  await page.mouse.click(300, 400);
  const field = page.getByTestId('text-field');
  await field.fill('Rivers run');
  await field.dblclick({ position: { x: 20, y: 15 } });
  await page.keyboard.type('Deer');
  await expect(field).toHaveValue(/^Deer ?run$/);
});

test('a cover at the window’s edge does not make the page scroll', async ({ page }) => {
  await page.clock.install();
  await page.goto('/settings');
  await page.getByTestId('settings-tip').click();
  await page.clock.pauseAt(Date.now() + 60_000);
  const { width, height } = page.viewportSize();
  await page.mouse.click(width - 2, height - 2);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const size = await page.evaluate(() => {
    const { scrollWidth, scrollHeight } = document.documentElement;
    return { width: scrollWidth, height: scrollHeight };
  });
  expect(size).toEqual({ width, height });
});
