import { readFields } from '../../engine/src/pdf/forms/fields';
import { readPdf } from '../engine/pdf';
import { corpus, engine } from './corpus';
import {
  changedPart,
  difference,
  popplerPages,
  qpdfJson,
  qpdfSeverity,
  type GreyPage,
  type PdfFile,
} from './pdf-readers';
import { popplerText, run } from './readers';

const files = corpus('pdf');
const originals = new Map<string, { severity: number; pages: GreyPage[] }>();

function original(file: PdfFile) {
  if (!originals.has(file.path))
    originals.set(file.path, { severity: qpdfSeverity(file), pages: popplerPages(file) });
  return originals.get(file.path)!;
}

async function results(inputs: PdfFile[], request: Record<string, unknown>): Promise<PdfFile[]> {
  const { password } = inputs[0];
  const reply = await engine({ files: inputs.map(({ path }) => path), password, ...request });
  if (!reply.ok) throw new Error(`${reply.error}: ${reply.cause}`);
  return reply.files!.map((path) => ({ path, password }));
}

function expectSamePages(inputs: PdfFile[], outputs: PdfFile[], tolerance = 0) {
  const before = inputs.flatMap((input) => original(input).pages);
  const after = outputs.flatMap((output) => popplerPages(output));
  expect(Math.max(...outputs.map(qpdfSeverity))).toBeLessThanOrEqual(
    Math.max(...inputs.map((input) => original(input).severity)),
  );
  expect(after.length).toBe(before.length);
  expect(
    before.flatMap((page, index) => (difference(page, after[index]) > tolerance ? index + 1 : [])),
  ).toEqual([]);
}

describe.each(files)('$name', (file) => {
  test('its parts are its pages', async () => {
    const ranges = original(file).pages.length > 1 ? '1, 2-' : '1';

    expectSamePages([file], await results([file], { do: 'split', ranges }));
  });

  test('a watermark lies level across the middle of every page, and changes nothing else', async () => {
    const [marked] = await results([file], {
      do: 'watermark',
      text: 'CONFIDENTIAL COPY',
      opacity: 0.8,
      angle: 0,
    });

    const after = popplerPages(marked);
    const misplaced = original(file).pages.filter((page, index) => {
      const { left, right, top, bottom } = changedPart(page, after[index]);
      const reach = Math.max(0.5 - top, bottom - 0.5) * page.height;
      return Math.min(page.width, page.height) > 20 && (right - left < 0.5 || reach > 0.05 * page.width + 1);
    });
    expect(misplaced.length).toBe(0);
    expect(qpdfSeverity(marked)).toBeLessThanOrEqual(original(file).severity);
  });

  test('once protected, it opens with the new password and not without', async () => {
    const [{ path }] = await results([file], { do: 'protect', newPassword: 'Grüße 1€' });

    expectSamePages([file], [{ path, password: 'Grüße 1€' }]);
    expect(qpdfJson({ path, password: 'Grüße 1€' }, 'encrypt').parameters).toMatchObject({ R: 6, bits: 256 });
    expect(run('qpdf', `--password=${file.password ?? ''}`, '--check', path).stderr).toContain(
      'invalid password',
    );
  });
});

test.each(files)('the smallest version of $name shows the same pages and text', async (file) => {
  const refusal = await engine({ do: 'shrink', files: [file.path], password: file.password, maxBytes: 1 });
  const smallestBytes = Number(/has (\d+) bytes/.exec(String(refusal.cause))?.[1]);
  const [small] = await results([file], { do: 'shrink', maxBytes: smallestBytes + 64 });

  expectSamePages([file], [small], 8);
  expect(popplerText(small.path, file.password)).toBe(popplerText(file.path, file.password));
});

const unprotected = files.filter(({ password }) => !password);
// Beside other forms we draw the fields of these ourselves, which never gives quite Poppler's pixels.
const leftToReader = unprotected.filter(({ path }) =>
  run('qpdf', '--json', '--json-key=qpdf', path).stdout.includes('"/NeedAppearances": true'),
);
const others = unprotected.filter((file) => !leftToReader.includes(file));
const batches = [
  ...Array.from({ length: Math.ceil(others.length / 40) }, (_, batch) =>
    others.slice(Math.max(0, 40 * batch - 1), 40 * (batch + 1)),
  ),
  [...leftToReader, ...leftToReader],
]
  .filter((inputs) => inputs.length > 0)
  .map((inputs, batch) => ({ batch, inputs }));

test.each(batches)(
  'merge $batch keeps every page, bookmark, field value and attachment',
  async ({ inputs }) => {
    const merged = await results(inputs, { do: 'merge' });
    const contents = async (pdfs: PdfFile[]) => ({
      bookmarks: pdfs
        .flatMap((pdf) => qpdfJson(pdf, 'outlines'))
        .map(({ title, kids }) => [title, kids.length]),
      values: (await Promise.all(pdfs.map((pdf) => readPdf(pdf))))
        .flatMap((pdf) => readFields(pdf))
        .map(({ facts }) => facts.value),
      attachments: pdfs.flatMap((pdf) => Object.keys(qpdfJson(pdf, 'attachments'))).length,
    });

    expectSamePages(inputs, merged);
    expect(await contents(merged)).toEqual(await contents(inputs));
  },
);
