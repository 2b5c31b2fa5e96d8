import fc from 'fast-check';
import { columnsOf, wrapLine } from './wrap';

test('a line breaks between words', () => {
  expect(wrapLine('pay within thirty days', 12)).toEqual(['pay within', 'thirty days']);
});

test('a tab reaches to the next stop', () => {
  expect(wrapLine('Rent\t800', 80)).toEqual(['Rent    800']);
});

test('any line is wrapped within the width, and loses only spaces', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', 'ü', '漢', ' ', '\t'), size: 'medium' }), (line) => {
      const lines = wrapLine(line, 10);
      expect(Math.max(...lines.map(columnsOf))).toBeLessThanOrEqual(10);
      expect(lines.join('').replace(/\s/g, '')).toBe(line.replace(/\s/g, ''));
    }),
    { seed: 7 },
  );
});
