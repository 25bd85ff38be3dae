import fc from 'fast-check';

import { sanitizeFileName } from './fileName';

test.each([
  ['DUVRI Forlì (2027).pdf', 'DUVRI Forlì (2027).pdf'],
  ['Via Roma 12/A.pdf', 'Via Roma 12_A.pdf'],
  ['../../storage/queue', '_._.._storage_queue'],
  ['100% #1?.csv', '100_ _1_.csv'],
  [`${'à'.repeat(300)}.pdf`, `${'à'.repeat(60)}.pdf`],
  ['', '_'],
])('sanitizeFileName(%j) is %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('any name becomes one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const safeName = sanitizeFileName(name);

      expect(safeName).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
