import { inflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import { openContentStream } from '@/pdf/contentStream';

it('is read back by zlib exactly as it was written', () => {
  const number = fc.oneof(fc.nat(1100), fc.nat(1100), fc.integer());
  const step = fc.oneof(
    fc.string({ unit: 'binary-ascii' }).map((text) => ['write', [text], text]),
    fc
      .array(fc.tuple(number, number), { minLength: 2, maxLength: 4 })
      .map((corners) => [
        'strokeThrough',
        [corners.flat()],
        `${corners.map(([x, y], index) => `${x} ${y} ${index ? 'l' : 'm'} `).join('')}S `,
      ]),
  );
  fc.assert(
    fc.property(fc.array(step), fc.constantFrom(1, 100), (steps, times) => {
      const stream = openContentStream();
      for (let time = 0; time < times; time++) {
        for (const [method, values] of steps) stream[method](...values);
      }
      const expected = steps
        .map(([, , text]) => text)
        .join('')
        .repeat(times);
      expect(inflateSync(stream.finish()).toString('latin1')).toBe(expected);
    }),
    { seed: 1 },
  );
});
