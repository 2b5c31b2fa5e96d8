import { isFolioError } from '@folio/contract/errors';
import { nodeContext } from '@folio/test/engine/context';
import { samples } from '@folio/test/engine/samples';
import { partsOf, zip } from '@folio/test/fixtures/zip';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { applyRules } from '../check/rules';
import { sourceOf } from '../page/context';
import { openParagraphs } from './open';

const CHANGES = [
  (xml: string, at: number) => xml.slice(0, at % xml.length),
  ...['', '-1', '99999999999', 'NaN', '../../x', '__proto__', 'ZZZZ0'].map(
    (value) => (xml: string, at: number) => replaceOne(xml, /(?<==")[^"]*(?=")/g, at, value),
  ),
  (xml: string, at: number) => replaceOne(xml, /<[\w:]+[^<>]*\/>/g, at, ''),
  (xml: string, at: number) => replaceOne(xml, /<([\w:]+)[^<>]*>[^<>]*<\/\1>/g, at, ''),
  (xml: string, at: number) => replaceOne(xml, /<\/[\w:]+>/g, at, ''),
  (xml: string, at: number) => replaceOne(xml, /(?<=>)[^<>]+(?=<)/g, at, '1e999'),
];

function replaceOne(xml: string, pattern: RegExp, at: number, text: string) {
  const matches = [...xml.matchAll(pattern)];
  const match = matches[at % matches.length];
  return match ? xml.slice(0, match.index) + text + xml.slice(match.index + match[0].length) : xml;
}

/** "ok", or the code of a failure that users are told of in words. Any other failure is thrown. */
async function outcomeOfReading(extension: string, bytes: Uint8Array) {
  const context = nodeContext({ open: async () => sourceOf(bytes), read: async () => bytes });
  try {
    applyRules((await openParagraphs(context, { access: 'read', path: '', extension })).paragraphs);
    return 'ok';
  } catch (error) {
    if (!isFolioError(error)) throw error;
    return error.code;
  }
}

const CLEAR_OUTCOMES = ['ok', 'fileCorrupt', 'unknownFormat', 'inflatesTooFar'];
const anywhere = fc.noBias(fc.nat());

describe.each(['docx', 'xlsx', 'pptx'])('a %s file', (extension) => {
  const original = new Uint8Array(readFileSync(samples[extension].path));
  const parts = Object.entries(partsOf(original)).filter(([name]) => !/docProps|slideLayout/.test(name));

  test('with one thing changed in its XML gives its text or a clear error', async () => {
    const isClear = fc.asyncProperty(
      fc.constantFrom(...parts),
      fc.constantFrom(...CHANGES),
      anywhere,
      async ([name, part], change, at) => {
        const mutated = zip({
          ...Object.fromEntries(parts),
          [name]: change(Buffer.from(part).toString(), at),
        });
        expect(CLEAR_OUTCOMES).toContain(await outcomeOfReading(extension, mutated));
      },
    );
    await fc.assert(isClear, { seed: 1, numRuns: Number(process.env.MUTATIONS ?? 30), endOnFailure: true });
  });

  test('with one byte changed gives its text or a clear error', async () => {
    const isClear = fc.asyncProperty(anywhere, fc.nat(255), async (at, byte) => {
      expect(CLEAR_OUTCOMES).toContain(
        await outcomeOfReading(extension, original.with(at % original.length, byte)),
      );
    });
    await fc.assert(isClear, { seed: 1, numRuns: 15, endOnFailure: true });
  });
});
