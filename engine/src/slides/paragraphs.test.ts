import { listParagraphs, rewrite } from '@folio/test/engine/paragraphs';
import { pptx, slide } from '@folio/test/fixtures/pptx';
import { partText } from '@folio/test/fixtures/zip';

test('titles are headings, and a paragraph has the number of its slide', async () => {
  expect(await listParagraphs('pptx', pptx(slide('Plan', 'Hire'), slide('Costs', 'Rent')))).toMatchObject([
    { role: 'heading', location: { page: 1 }, spans: [{ text: 'Plan' }] },
    { role: 'body', location: { page: 1 }, spans: [{ text: 'Hire' }] },
    { role: 'heading', location: { page: 2 }, spans: [{ text: 'Costs' }] },
    { role: 'body', location: { page: 2 }, spans: [{ text: 'Rent' }] },
  ]);
});

test('new text keeps its look and the field beside it', async () => {
  const line = (text) =>
    `<a:r><a:rPr b="1"/><a:t>${text}</a:t></a:r><a:fld id="{1}" type="slidenum"><a:t>1</a:t></a:fld>`;

  const copy = await rewrite('pptx', pptx(slide('Plan', line('Slide'))), 'Slide', 'R&D');

  expect(partText(copy, 'ppt/slides/slide1.xml')).toBe(slide('Plan', line('R&amp;D')));
});
