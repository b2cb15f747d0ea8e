// Reads a PDF from standard input with pdf.js, and writes out the text and pixels of its pages.
// It runs as its own process because pdf.js is an ES module, which Jest cannot load.
import { Buffer } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const scale = Number(process.argv[2]);
const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: 0 }).promise;

const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale });
  const { context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { items, styles } = await page.getTextContent();
  const { fnArray } = await page.getOperatorList();
  pages.push({
    // Each stroke of ink moves the origin, and is then drawn in one or more widths.
    inkStrokes: fnArray
      .filter((operator) => operator === OPS.transform || operator === OPS.stroke)
      .filter((operator, at, all) => operator === OPS.stroke && all[at - 1] !== operator).length,
    textBoxes: items
      .filter(({ str }) => str.trim())
      .map(({ str, transform: [, , , size, left, up], width, fontName }) => ({
        text: str,
        size,
        left,
        right: left + width,
        baseline: page.view[3] - up,
        top: page.view[3] - up - size * styles[fontName].ascent,
        bottom: page.view[3] - up - size * styles[fontName].descent,
      })),
    size: page.view.slice(2),
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    pixels: Buffer.from(context.getImageData(0, 0, viewport.width, viewport.height).data),
  });
}
process.stdout.write(serialize({ info: (await pdf.getMetadata()).info, pages }));
