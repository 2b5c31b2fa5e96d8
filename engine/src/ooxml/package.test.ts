import { partsOf, partText, relationships, zip } from '@folio/test/fixtures/zip';
import fc from 'fast-check';
import { sourceOf } from '../page/context';
import { OfficePackage } from './package';

const open = (file: Uint8Array) => OfficePackage.open(sourceOf(file));

test('a changed copy has the new part, lacks the removed one and keeps the rest, in order', async () => {
  const office = await open(zip({ 'a.xml': 'old', 'b.xml': 'gone', 'c.bin': 'kept' }));

  const copy = await office.zipWith(
    new Map([
      ['d.xml', 'added'],
      ['a.xml', 'new'],
      ['b.xml', null],
    ]),
  );

  expect(Object.keys(partsOf(copy)).map((name) => `${name}: ${partText(copy, name)}`)).toEqual([
    'a.xml: new',
    'c.bin: kept',
    'd.xml: added',
  ]);
});

test('a part is read though its header and the directory disagree on how its name is encoded', async () => {
  const [flagsOffset, utf8Flag] = [7, 0x08];
  const file = zip({ 'a.xml': 'text' });
  file[flagsOffset] ^= utf8Flag;

  expect(await (await open(file)).readText('a.xml')).toBe('text');
});

test('a very long part is written whole, with its characters of two code units', async () => {
  const text = `${'a'.repeat(256 * 1024 - 1)}😀`.repeat(16);

  const copy = await (await open(zip({ 'a.xml': 'old' }))).zipWith(new Map([['a.xml', text]]));

  expect(partText(copy, 'a.xml') === text).toBe(true);
});

test('a very long part can be given in stretches', async () => {
  const stretches = ['<a>', '', 'ü'.repeat(4_000_000), '</a>'];

  const copy = await (await open(zip({ 'a.xml': 'old' }))).zipWith(new Map([['a.xml', stretches]]));

  expect(partText(copy, 'a.xml') === stretches.join('')).toBe(true);
});

test('any part survives a copy byte for byte', async () => {
  const survives = fc.asyncProperty(fc.uint8Array({ maxLength: 5000, size: 'max' }), async (bytes) => {
    const copy = await (await open(zip({ 'part.bin': bytes }))).zipWith(new Map());
    expect([...partsOf(copy)['part.bin']]).toEqual([...bytes]);
  });
  await fc.assert(survives, { seed: 1, numRuns: 20 });
});

test('a relationship’s target is resolved from the part that has it', async () => {
  const office = await open(
    zip({
      'ppt/slides/_rels/slide1.xml.rels': relationships(['image', '../media/a.png'], ['theme', '/t.xml']),
    }),
  );

  expect((await office.relationships('ppt/slides/slide1.xml')).map(({ target }) => target)).toEqual([
    'ppt/media/a.png',
    't.xml',
  ]);
});

test('a part is found whatever the case and the slashes of its name', async () => {
  expect(await (await open(zip({ 'xl\\SharedStrings.xml': 'text' }))).readText('xl/sharedStrings.xml')).toBe(
    'text',
  );
});

function zipThatClaims(inflatedBytes: number) {
  const file = Buffer.from(zip({ 'a.xml': 'a'.repeat(1_000_000) }));
  file.writeUInt32LE(inflatedBytes, 22);
  file.writeUInt32LE(inflatedBytes, file.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(file);
}

test('a zip that would inflate past the limit is refused before any of it is inflated', async () => {
  await expect(open(zipThatClaims(600_000_000))).rejects.toMatchObject({ code: 'inflatesTooFar' });
});

test('a part that inflates past the size it claims is refused', async () => {
  await expect((await open(zipThatClaims(100))).readBytes('a.xml')).rejects.toMatchObject({
    code: 'fileCorrupt',
  });
});
