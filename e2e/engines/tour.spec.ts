import { writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { isDark, readPdf } from '../../__tests__/support/readPdf';
import { at, line } from '../support/hands';
import { pixelsOf, type Rgb } from '../support/screen';
import { linesInField, linesOnPage, PROSE_BLOCKS, SAMPLE_BLOCKS } from '../support/wrapping';
import { inEachEngine, test } from './support/inEachEngine';
import type { Tab } from './support/tab';

const isRed = ([red, green]: Rgb) => red > 150 && red - green > 80;
const isColored = (color: Rgb) => Math.max(...color) - Math.min(...color) > 60;

const INDEX_DELAY_MS = 2000;
const TEXT_SPOT = at(150, 330);
const KERNED = 'AVA’s office staff waived Tyler’s fifty waffle fines. “WAVY Toy AWAY,” We Yelled. ';

async function newDocument(tab: Tab) {
  await tab.goto('/write');
  await tab.click('library-new');
  await tab.type('new-title', 'Rivers');
  await tab.click('new-confirm');
  await tab.lookAtPage();
}

async function openFromLibrary(tab: Tab) {
  await tab.goto('/write');
  await tab.click('document-card');
  await tab.lookAtPage();
}

async function openBlock(tab: Tab) {
  const keyboard = await tab.find('editor-keyboard');
  if ((await keyboard.getAttribute('aria-checked')) !== 'true') await tab.click('editor-keyboard');
  await tab.clickAt(TEXT_SPOT);
  return tab.find('text-field');
}

const paste = (tab: Tab, text: string) =>
  tab.evaluate((words) => document.execCommand('insertText', false, words), text);
/** As the page goes, so that no timer saves it first. */
const typeOnLeaving = (tab: Tab, text: string) =>
  tab.evaluate((words) => {
    const field = document.querySelector('textarea');
    const type = () => {
      field.setRangeText(words, field.value.length, field.value.length);
      field.dispatchEvent(new Event('input', { bubbles: true }));
    };
    addEventListener('pagehide', type, { capture: true, once: true });
  }, text);
const drawAt = (tab: Tab, y: number) => tab.trace('pen', line(at(400, y), at(600, y)));
const redInk = async (tab: Tab) => (await tab.lookAtPage()).find(at(100, 250), at(900, 850), isRed);
const words = async (tab: Tab) => (await tab.lookAtPage()).find(at(100, 290), at(900, 400));

inEachEngine(() => {
  test('a student reads a diagram, writes, types, zooms, restarts and exports', async ({ tab }) => {
    await tab.goto('/learn/argumentative');
    const drawing = await tab.find('structure-diagram', 'svg');
    const { left, top, right, bottom } = await tab.evaluate((svg) => {
      svg.scrollIntoView({ block: 'center' });
      return svg.getBoundingClientRect().toJSON();
    }, drawing);
    const chapter = pixelsOf(await tab.screenshot());
    expect(chapter.find(at(left, top), at(right, bottom), isColored)).not.toBeNull();
    expect(await tab.textOf('row-purpose')).toMatch(/\w+ \w+/);

    await newDocument(tab);
    const rule = (await tab.lookAtPage()).find(at(500, 500), at(501, 560), ([red]) => red > 20);
    expect(rule).not.toBeNull();
    await tab.click('ink-red');
    await drawAt(tab, 550);
    await openBlock(tab);
    await tab.type('text-field', 'Two rivers meet.');
    await tab.click('editor-keyboard');
    const written = { ink: await redInk(tab), words: await words(tab) };
    expect(written.ink.right - written.ink.left).toBeCloseTo(200, -1);
    expect(written.words.right - written.words.left).toBeGreaterThan(100);

    await tab.driver.navigate().refresh();
    expect({ ink: await redInk(tab), words: await words(tab) }).toEqual(written);

    const fitted = parseInt(await tab.textOf('editor-zoom'));
    await tab.trace('touch', line(at(400, 550), at(300, 550)), line(at(600, 550), at(700, 550)));
    const zoomed = await redInk(tab);
    const factor = parseInt(await tab.textOf('editor-zoom')) / fitted;
    expect(factor).toBeGreaterThan(1.5);
    expect((zoomed.right - zoomed.left) / factor).toBeCloseTo(200, -1);

    const { name, bytes } = await tab.download('editor-export');
    const [sheet] = readPdf(bytes, 2).pages;
    expect([name, sheet.text.trim()]).toEqual(['Rivers.pdf', 'Two rivers meet.']);
    expect(sheet.colorAt(5, 5)).toEqual([255, 255, 255]);
    expect(sheet.boxOf(isDark).bottom).toBeLessThan(sheet.boxOf(isRed).top);
  });

  test('a backup brings back a document that the browser cleared', async ({ tab }, info) => {
    await newDocument(tab);
    await drawAt(tab, 550);
    await tab.goto('/settings');
    const { name, bytes } = await tab.download('data-backup');
    writeFileSync(info.outputPath(name), bytes);

    await tab.goto('/book/');
    await tab.evaluate(async () => {
      for (const database of await indexedDB.databases())
        await new Promise((done) => (indexedDB.deleteDatabase(database.name).onsuccess = done));
    });
    await tab.goto('/write');
    await expect
      .poll(() => tab.evaluate(() => document.body.innerText))
      .toContain('No documents yet');

    await tab.goto('/settings');
    await tab.chooseFile('data-restore', info.outputPath(name));
    await expect
      .poll(() => tab.evaluate(() => document.body.innerText))
      .toContain('Restored 1 document');
    await openFromLibrary(tab);
    expect((await tab.lookAtPage()).inkAt(at(500, 550))).toBe(true);
  });

  test('a page that is left hands over its writing, and returns to what is stored', async ({
    tab,
  }) => {
    await newDocument(tab);
    await drawAt(tab, 500);
    // With nothing else to save, the page starts on the Library's index as it is left.
    await tab.driver.sleep(INDEX_DELAY_MS + 500);
    await tab.goto('/book/');

    await openFromLibrary(tab);
    await drawAt(tab, 600);
    await openBlock(tab);
    await typeOnLeaving(tab, 'Last words');

    // Past the Library and the book, to the first editor.
    const loadedAt = () => tab.evaluate(() => performance.timeOrigin);
    const lastLoad = await loadedAt();
    await tab.evaluate(() => void setTimeout(() => history.go(-3), 100));
    // A script fails if its page goes while it runs.
    await expect
      .poll(() => loadedAt().catch(() => 0), { timeout: 30_000 })
      .toBeGreaterThan(lastLoad + 100);
    expect((await tab.lookAtPage()).inkAt(at(500, 600))).toBe(true);
    await drawAt(tab, 700);
    await openBlock(tab);
    await typeOnLeaving(tab, ', and more');
    await tab.driver.navigate().refresh();
    const screen = await tab.lookAtPage();
    expect([500, 600, 700].map((y) => screen.inkAt(at(500, y)))).toEqual([true, true, true]);
    await openBlock(tab);
    expect(await tab.textOf('text-field')).toBe('Last words, and more');
  });

  test('closing a text block rewraps nothing', async ({ tab, engine }) => {
    await newDocument(tab);
    const field = await openBlock(tab);
    await paste(tab, KERNED.repeat(5).trim());
    const { left, top, right, height } = await tab.evaluate((element) => {
      element.style.caretColor = 'transparent';
      return element.getBoundingClientRect().toJSON();
    }, field);
    const rows = await tab.evaluate((element) => element.offsetHeight / 24, field);
    const lineEnds = async () => {
      const screen = await tab.lookAtPage();
      const edge = (row: number) => Math.round(top + (row * height) / rows);
      return Array.from({ length: rows }, (_, row) =>
        screen.find(at(Math.ceil(left), edge(row)), at(right, edge(row + 1))),
      );
    };
    const typed = await lineEnds();
    await tab.click('editor-keyboard');
    for (const [row, painted] of (await lineEnds()).entries()) {
      for (const side of ['left', 'top', 'right', 'bottom'])
        expect(
          Math.abs(painted[side] - typed[row][side]),
          `${side} of row ${row}`,
        ).toBeLessThanOrEqual(2);
    }

    const blocks = engine === 'Firefox' ? PROSE_BLOCKS : SAMPLE_BLOCKS;
    const wrapped = await tab.evaluate(linesInField, await openBlock(tab), blocks);
    expect(linesOnPage(blocks)).toEqual(wrapped);
  });
});
