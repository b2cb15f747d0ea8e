import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { chromium } from '@playwright/test';
import { figureColors } from '../src/book/figureColors';
import { colorFigure, expandFigure } from '../src/book/figureMarkup';
import { FONT_FILES } from './book/fontFiles';
import { findBrowser } from './findBrowser';

function fontFace(path: string): string {
  const data = readFileSync(path, 'base64');
  return `@font-face{font-family:${basename(path, '.ttf')};src:url(data:font/ttf;base64,${data})}`;
}

function previewRow(folder: string, file: string, index: number): string {
  const markup = expandFigure(readFileSync(`${folder}/${file}`, 'utf8'));
  return Object.entries(figureColors)
    .map(
      ([scheme, colors]) =>
        `<div class="${scheme}" title="${file}" style="background:${colors.paper};padding:12px">${colorFigure(markup, colors, scheme + index)}</div>`,
    )
    .join('');
}

/** Runs in the page. */
function labelFaults(): string[] {
  return [...document.querySelectorAll<HTMLElement>('.light')].flatMap((cell) => {
    const frame = cell.querySelector('svg')!.getBoundingClientRect();
    const labels = [...cell.querySelectorAll('text')].map((text) => ({
      text,
      box: text.getBoundingClientRect(),
    }));
    return labels.flatMap(({ text, box }, index) => {
      const faults: string[] = [];
      if (
        box.left < frame.left ||
        box.right > frame.right ||
        box.top < frame.top ||
        box.bottom > frame.bottom
      )
        faults.push('leaves the frame');
      if (parseFloat(getComputedStyle(text).fontSize) < 13) faults.push('is under 13 units');
      for (const other of labels.slice(index + 1)) {
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
        if (across > 1 && down > 7) faults.push(`overlaps “${other.text.textContent}”`);
      }
      return faults.map((fault) => `${cell.title}: “${text.textContent}” ${fault}`);
    });
  });
}

async function preview(chapterId: string, output: string): Promise<void> {
  const folder = `book/${chapterId}/figures`;
  const rows = readdirSync(folder).map((file, index) => previewRow(folder, file, index));
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({ viewport: { width: 960, height: 200 } });
  await page.setContent(
    `<style>${FONT_FILES.map(fontFace).join('')}body{margin:0;display:grid;grid-template-columns:1fr 1fr;gap:4px;background:gray}</style>${rows.join('')}`,
  );
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: output, fullPage: true });
  console.log((await page.evaluate(labelFaults)).join('\n') || 'No label faults.');
  await browser.close();
}

const [chapterId, output] = process.argv.slice(2);
if (!chapterId || !output) throw new Error('Usage: npm run figures -- <chapterId> <output.png>');
void preview(chapterId, output);
