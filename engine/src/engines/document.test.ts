import { documentEngine } from '@folio/contract/engine/document';
import { documentFile, emptyOutput, jobPage } from '@folio/test/engine/page';
import { pdf } from '@folio/test/fixtures/pdf';
import { contentTypes, relationships, zip } from '@folio/test/fixtures/zip';
import CFB from 'cfb';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

const identify = async (name: string, content: Uint8Array | string) =>
  (await jobPage()).call(documentEngine, 'identify', { file: documentFile('txt', content), name });

const render = async (page: number) =>
  (await jobPage()).call(documentEngine, 'render', {
    file: documentFile('pdf', pdf(['One'])),
    page,
    widthPx: 100,
    out: emptyOutput(),
  });

const office = (type: string) =>
  zip({
    '[Content_Types].xml': contentTypes({ 'main.xml': `application/vnd.${type}.main+xml` }),
    '_rels/.rels': relationships(['officeDocument', 'main.xml']),
    'main.xml': '<main/>',
  });

function oldWordFile() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'WordDocument', [1, 2, 3]);
  return new Uint8Array(CFB.write(container));
}

test.each([
  ['scan.jpg', pdf(['One', 'Two']), { extension: 'pdf', pageCount: 2 }],
  [
    'DOC-2027-WA0001',
    office('openxmlformats-officedocument.wordprocessingml.document'),
    { extension: 'docx' },
  ],
  ['macros.xlsx', office('ms-excel.sheet.macroEnabled'), { extension: 'xlsm' }],
  ['prices.CSV', 'Artikel;Preis\r\nTür;12,50', { extension: 'csv' }],
  ['BMW.pdf', 'BMW lease, notes', { extension: 'txt' }],
  ['photo.jpg', '\0\0\0\x18ftypheic\0\0\0\0', { kind: 'phonePhoto' }],
])('the content tells what %s is', async (name, content, identity) => {
  expect(await identify(name, content)).toMatchObject(identity);
});

test.each([
  ['an empty file', '', 'fileEmpty'],
  ['a PDF that is cut off', pdf(['One', 'Two', 'Three']).slice(0, 700), 'fileCorrupt'],
  ['an Office file that is cut off', office('ms-excel.sheet.macroEnabled').slice(0, 300), 'fileCorrupt'],
  ['a damaged picture', Buffer.from('\x89PNG\r\n\x1a\n....', 'latin1'), 'fileCorrupt'],
  ['an old Word file', oldWordFile(), 'oldOfficeFormat'],
  ['a zip of other things', zip({ 'a.txt': 'a' }), 'unknownFormat'],
  ['a program', 'MZ\0\0\x03', 'unknownFormat'],
  ['text that is not UTF-8', Buffer.from('Müller', 'latin1'), 'textNotUtf8'],
])('%s is refused with its reason', async (_, content, code) => {
  await expect(identify('file.docx', content)).rejects.toMatchObject({ code });
});

test('a page is rendered as a PNG of the width asked for', async () => {
  const png = readFileSync(await render(1));

  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([100, 142]);
});

test('a page past the end is refused with the page count', async () => {
  await expect(render(2)).rejects.toMatchObject({ code: 'noSuchPage', details: { pageCount: 1 } });
});

test('neither the page nor its workers can reach a server', async () => {
  const onConnection = jest.fn();
  const server = createServer((_, response) => response.end()).on('connection', onConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  await identify('a.txt', 'text');

  await (
    await (await jobPage()).tab()
  ).evaluate(`Promise.allSettled([
    fetch('${url}'),
    import('${url}'),
    Object.assign(new Image(), { src: '${url}' }).decode(),
    new FontFace('a', 'url(${url})').load(),
    new Promise((done) => {
      new Worker(URL.createObjectURL(new Blob(["fetch('${url}').finally(() => postMessage(1))"]))).onmessage = done;
    }),
  ]).then(() => {})`);
  server.close();

  expect(onConnection).not.toHaveBeenCalled();
});
