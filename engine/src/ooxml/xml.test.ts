import fc from 'fast-check';
import { applySplices, attribute, child, escapeXml, parsePart } from './xml';

test('any printable text comes back from XML as it went in', () => {
  const survives = fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, signs) => {
    expect(parsePart(`<t>${escapeXml(text + signs)}</t>`).text).toBe(text + signs);
  });
  fc.assert(survives, { seed: 1 });
});

test('characters that XML can’t hold are left out', () => {
  expect(escapeXml('a\u0000b\u000bc\ud800')).toBe('abc');
});

test('an element is replaced by its offsets, also behind characters outside the basic plane', () => {
  const source = '<w:p><w:a>😀 ü</w:a><w:b w:val="1"/> </w:p>';
  const { start, end } = child(parsePart(source), 'b');

  expect(applySplices(source, [{ start, end, text: '<w:c/>' }])).toBe('<w:p><w:a>😀 ü</w:a><w:c/> </w:p>');
});

test('an attribute is found under any prefix', () => {
  expect(attribute(parsePart('<a ns0:val="12"/>'), 'val')).toBe('12');
});

test('an entity that a part defines for itself is never expanded', () => {
  expect(() => parsePart('<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>')).toThrow(
    expect.objectContaining({ code: 'fileCorrupt' }),
  );
});
