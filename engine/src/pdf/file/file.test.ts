import fc from 'fast-check';
import { nodeContext } from '../../../../test/engine/context';
import { everythingIn, readPdf } from '../../../../test/engine/pdf';
import { pdf } from '../../../../test/fixtures/pdf';
import { tempFolder } from '../../../../test/temp-folder';
import { scanContent } from './content';
import { newProtection, ObjectBudget, parsePdf } from './load';
import { latin1Bytes, latin1Text } from './objects';
import { plainBytesOf, savePdf } from './save';

test('any name, string, number and array is read back as it was written', async () => {
  const leaf = fc.oneof(
    fc.uint8Array({ minLength: 1, min: 1 }).map((bytes) => latin1Text(bytes)),
    fc.uint8Array(),
    fc.integer().map((number) => number / 2048),
    fc.boolean(),
  );
  const property = fc.asyncProperty(fc.array(fc.oneof(leaf, fc.array(leaf))), async (values) => {
    const document = await parsePdf(pdf(['Offer']));
    document.catalog.set('Values', values);

    expect((await parsePdf(await plainBytesOf(document))).catalog.get('Values')).toEqual(values);
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});

test('a file whose table points beside an object loses nothing', async () => {
  const text = latin1Text(pdf(['First', 'Second']));
  const damaged = text.replace(/\d{10}( 00000 n \ntrailer)/, '0000000003$1');

  expect(everythingIn(await parsePdf(latin1Bytes(damaged)))).toContain('Second');
});

test('a job with more objects than a phone can hold is refused', async () => {
  await expect(parsePdf(pdf(['1', '2', '3']), undefined, new ObjectBudget(5))).rejects.toMatchObject({
    code: 'pdfTooComplex',
  });
});

describe('a protected file that was loaded and saved again', () => {
  let copy;
  beforeAll(async () => {
    const save = (document) => savePdf(nodeContext(), { access: 'write', path: tempFolder() }, document);
    const original = await save({
      ...(await parsePdf(pdf(['Salary']))),
      protection: await newProtection('secret1'),
    });
    copy = await save(await readPdf(original, 'secret1'));
  });

  test('opens with its password', async () => {
    expect(everythingIn(await readPdf(copy, 'secret1'))).toContain('Salary');
  });

  test.each([
    [undefined, 'needsPassword'],
    ['secret2', 'wrongPassword'],
  ])('does not open with %s', async (password, code) => {
    await expect(readPdf(copy, password)).rejects.toMatchObject({ code });
  });
});

test('letters in strings, comments and inline pictures are not operators', () => {
  const operators = [];
  const content = 'q (Q \\) (Q)) Tj % Q\n <51> Tj BI /W 1 ID Q(\xff EI \xfe\x00 Q\nEI Q';

  scanContent(latin1Bytes(content), { onOperator: (operator) => operators.push(operator) });

  expect(operators).toEqual(['q', 'Tj', 'Tj', 'BI', 'ID', 'EI', 'Q']);
});
