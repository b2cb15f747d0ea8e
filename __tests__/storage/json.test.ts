import * as fc from 'fast-check';
import * as z from '@/schema/zod';
import { encodingJson, jsonList, jsonValue, utf8 } from '@/storage/format/json';
import { atOnce } from '@/work/steps';

const list = jsonList(z.object({ id: z.string(), inner: z.object({ text: z.string() }) }));

test('a list is plain JSON both ways, whatever its strings hold', () => {
  const unit = fc.constantFrom(...'{}[],:"\\\n é😀', '\ud800');
  const text = fc.string({ unit });
  const entry = fc.tuple(text, text).map(([id, text]) => ({ id, inner: { text } }));
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const bytes = utf8(JSON.stringify(entries));
      expect([...atOnce(encodingJson(entries))]).toEqual([...bytes]);
      expect(atOnce(list(bytes))).toEqual(entries);
      expect(atOnce(list(utf8(JSON.stringify(entries, null, 1))))).toEqual(entries);
    }),
    { seed: 1 },
  );
});

test('a list that is cut short anywhere, or is no list, is refused', () => {
  expect(() => atOnce(list(utf8('""')))).toThrow();
  const bytes = utf8(JSON.stringify(['a', 'b'].map((id) => ({ id, inner: { text: ']' } }))));
  for (let length = 0; length < bytes.length; length++)
    expect(() => atOnce(list(bytes.subarray(0, length)))).toThrow();
});

test('a character that lies across two steps is read whole', () => {
  const [text, json] = ['é文😀'.repeat(3000), jsonValue(z.string())];
  expect(atOnce(json(atOnce(encodingJson(text))))).toBe(text);
});
