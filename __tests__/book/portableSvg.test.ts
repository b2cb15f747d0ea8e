import fc from 'fast-check';
import { kindChapters } from '@/book/contents';
import { REPEAT_ARROW } from '@/book/drawingMeasures';
import { pathFault } from '../../scripts/book/pathFault';
import { readDrawing } from '../../scripts/book/readDrawing';

const ARROW = 'marker-end="url(#arrow-ink)"';
const read = (content) => readDrawing(`<svg viewBox="0 0 360 200">${content}</svg>`, 'a.svg');

test.each([
  [`<path d="M0 0A9 9 0 0 1 9 9" ${ARROW}/>`, 'crashes Android'],
  [`<path d="M0 0h5a9 9 0 0 1 0 18H0" ${ARROW}/>`, 'crashes Android'],
  [`<g ${ARROW}><path d="M0 0h9"/></g>`, 'not supported on <g>'],
  [`<circle r="4" ${ARROW}/>`, 'not supported on <circle>'],
  ['<path d="M0 0h9" marker-start="url(#arrow-ink)"/>', 'marker-start'],
  ['<path d="L4 4"/>', 'must begin with M'],
  ['<path/>', 'must begin with M'],
  ['<path d="M0 0L4"/>', '"L4" is malformed'],
  ['<path d="M0 0L4,,4"/>', 'malformed'],
  ['<path d="M0 0h4z 3"/>', 'malformed'],
  ['<path d="M0 0h1e60"/>', 'malformed'],
  ['<path d="M0 0h4px"/>', 'malformed'],
  ['<path d="M0 0A9 9 0 0 ,1 9 9"/>', 'malformed'],
  ['<path d="M0 0A9 9 0 2 1 9 9"/>', 'flags must be 0 or 1'],
  ['<path d="M0 0A9 0 0 0 1 9 9"/>', 'radii other than 0'],
  ['<path d="M0 0Q1 5 9 0S4 4 8 8"/>', 'S must follow C or S'],
  ['<path d="M0 0c1 5 9 0 4 4t8 8"/>', 't must follow Q or T'],
  ['<polyline points="10-5 20 5"/>', 'points='],
  ['<polygon points="1 2 3 4 5"/>', 'points='],
  ['<g x="5"/>', 'x="5"'],
  ['<g transform="rotate(45deg)"/>', 'transform='],
  ['<g transform="rotate(45 2)"/>', 'transform='],
  ['<g transform-origin="center"/>', 'transform-origin'],
  ['<rect width="2em" height="4"/>', 'width="2em"'],
  ['<path d="M0 0h9" pathLength="1"/>', 'pathLength'],
  ['<path d="M0 0h9" stroke-dasharray="0 0"/>', 'stroke-dasharray'],
  ['<text dominant-baseline="middle">a</text>', 'dominant-baseline'],
  ['<text>two  spaces</text>', 'white space'],
  ['<text>\n  indented\n</text>', 'white space'],
  ['<text><tspan>a</tspan> <tspan>b</tspan></text>', 'white space'],
])('the build refuses %j', (content, fault) => {
  expect(() => read(content)).toThrow(fault);
});

test.each([
  '<path d="M0 0A9 9 0 0 1 9 9z"/>',
  `<path d="M.5.5c1,2 3-4 5 6s1 2 3 4q1 1 2 0t2 0t2 0" ${ARROW}/>`,
  `<polyline points="0,0 4,-4" ${ARROW}/>`,
  '<g transform="translate(4 -2) rotate(30, 1, 2)" opacity=".5"/>',
  '<text>one <tspan class="strong">word</tspan> stands out</text>',
])('the build accepts %j', (content) => {
  expect(read(content).height).toBe(200);
});

test('a path is accepted whole, and refused once it lacks a number', () => {
  const segment = fc
    .constantFrom(['L', 2], ['q', 4], ['C', 6], ['m', 2])
    .chain(([letter, length]) =>
      fc
        .array(fc.double({ min: -500, max: 500, noNaN: true }), {
          minLength: length,
          maxLength: length,
        })
        .map((values) => [letter, ...values]),
    );
  const written = (segments) => `M0 0${segments.flat().join(' ')}`;
  fc.assert(
    fc.property(fc.array(segment, { minLength: 1 }), fc.nat(), (segments, pick) => {
      expect(pathFault(written(segments))).toBeUndefined();
      const cut = segments.map((one, at) =>
        at === pick % segments.length ? one.slice(0, -1) : one,
      );
      expect(pathFault(written(cut))).toContain('malformed');
    }),
    { seed: 1 },
  );
});

test('a device can draw every path of every silhouette', () => {
  const paths = kindChapters
    .flatMap(({ structure }) => structure.arrangements)
    .flatMap(({ silhouette }) => [...silhouette.pieces, ...silhouette.joins])
    .flatMap(({ path, leader }) => (leader ? [path, leader] : [path]));
  expect(paths.length).toBeGreaterThan(100);
  expect([...paths, REPEAT_ARROW].filter(pathFault)).toEqual([]);
});
