import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from './findBrowser';

// Run as `npm run icons` after changing assets/icon.svg, and commit the pictures.

const ROUNDED = '#ground { rx: 28px }';
const shrunk = (scale: number) => `#mark { transform: scale(${scale}); transform-origin: center }`;

// Launchers may crop to a circle: 61% of an adaptive icon's width, and 80% of a maskable one's.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, css: '' },
  { path: 'assets/adaptive-icon.png', size: 1024, css: `#ground { fill: none } ${shrunk(0.62)}` },
  { path: 'assets/splash-icon.png', size: 512, css: ROUNDED },
  { path: 'public/icons/rounded-192.png', size: 192, css: ROUNDED },
  { path: 'public/icons/rounded-512.png', size: 512, css: ROUNDED },
  { path: 'public/icons/maskable-512.png', size: 512, css: shrunk(0.82) },
];

async function renderIcons() {
  const drawing = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const { path, size, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>svg { position: fixed; inset: 0 } ${css}</style>${drawing}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
