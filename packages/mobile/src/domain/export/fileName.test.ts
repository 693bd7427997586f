import fc from 'fast-check';

import { buildSession } from '@/testing/sessions';

import { createPdfFileName } from './fileName';

test('names the date, the unit and the title', () => {
  const createdAt = new Date(2027, 0, 10, 12).toISOString();
  const session = buildSession({
    createdAt,
    siteName: 'Hôtel Nord',
    equipmentLabel: 'Car 2',
    title: '../Stalls at 3/4?',
  });
  expect(createPdfFileName(session)).toBe(
    'Hoistwise-2027-01-10-Hôtel-Nord-Car-2-Stalls-at-3-4.pdf',
  );
});

test('any title gives a valid file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), (title) => {
      const fileName = createPdfFileName(buildSession({ title }));
      expect(fileName).toMatch(/^[\p{L}\p{M}\p{N}-]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 20270110 },
  );
});
