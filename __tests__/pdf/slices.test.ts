import { cleanCopyExporters } from '@/pdf/exporter';
import { setPenDown } from '@/platform/scheduling/timeSlices';
import { documentOf, typed } from './documents';

const mockLoaded: string[] = [];
jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));
jest.mock('@cantoo/pdf-lib', () => {
  mockLoaded.push('pdf-lib');
  return jest.requireActual('@cantoo/pdf-lib');
});

it('loads no library while the pen is down', async () => {
  setPenDown(true);
  const rendering = cleanCopyExporters.pdf.render(documentOf({}));
  await new Promise((resolve) => setTimeout(resolve));
  expect(mockLoaded).toEqual([]);
  setPenDown(false);
  expect(await rendering).toHaveProperty('file');
  expect(mockLoaded).toEqual(['pdf-lib']);
});

/** How often a writer pauses before its first report of progress, and after its last. */
async function pausesOf(write) {
  const [pause, reports] = [jest.fn(async () => {}), []];
  const doc = documentOf({ blocks: [typed('Rome fell slowly. '.repeat(2000))] });
  await write(doc, pause, () => reports.push(pause.mock.calls.length));
  return { before: reports[0], after: pause.mock.calls.length - reports.at(-1) };
}

it('pauses within a long paragraph as it lays out a clean PDF', async () => {
  expect((await pausesOf(require('@/pdf/writePdf').writeCleanPdf)).before).toBeGreaterThan(200);
});

it('pauses as it packs a Word file', async () => {
  expect((await pausesOf(require('@/pdf/writeWord').writeWord)).after).toBeGreaterThan(15);
});
