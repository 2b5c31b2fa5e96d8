import { convertEngine } from '@folio/contract/engine/convert';
import { documentEngine } from '@folio/contract/engine/document';
import { inputFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { readFileSync } from 'node:fs';
import { documentFile, emptyOutput, jobPage } from '../../../../test/engine/page';
import { docx, docxWith, listItem, paragraph, paragraphWith } from '../../../../test/fixtures/docx';
import { pptx, slide } from '../../../../test/fixtures/pptx';
import { partsOf, partText, relationships, zip } from '../../../../test/fixtures/zip';

const DRAWING = 'http://schemas.openxmlformats.org/drawingml/2006';

async function printed(format: 'docx' | 'pptx', file: Uint8Array) {
  const page = await jobPage();
  const files = [documentFile(format, file)];
  const [{ path }] = await page.call(convertEngine, 'convert', { files, to: 'pdf', out: emptyOutput() });
  return path;
}

async function printedText(word: Uint8Array) {
  const file = { ...inputFile(await printed('docx', word)), extension: 'pdf' } as const;
  return (await (await jobPage()).call(documentEngine, 'listParagraphs', { file })).map(textOf);
}

test('a file from Word for the web, whose text is in document2.xml, has pages', async () => {
  const usual = docxWith({ footer: 'Ada Ltd' }, paragraph('Offer'));
  const renamed = (text: string) => text.replace('document.xml', 'document2.xml');
  const parts = Object.keys(partsOf(usual)).map((name) => [renamed(name), renamed(partText(usual, name))]);

  expect(await printedText(zip(Object.fromEntries(parts)))).toEqual(['Offer', 'Ada Ltd']);
});

test('a list that Word begins at 0 keeps its numbers', async () => {
  const fromOne = docx(listItem('Preamble'), listItem('Scope'));
  const numbering = partText(fromOne, 'word/numbering.xml').replace('<w:start w:val="1"/>', '');

  const lines = await printedText(zip({ ...partsOf(fromOne), 'word/numbering.xml': numbering }));

  expect(lines.join(' ')).toMatch(/^0\.\s*Preamble\s+1\.\s*Scope$/);
});

test('a file with a text box inside a frame has pages', async () => {
  const box =
    '<w:r><w:pict><v:rect style="width:200pt;height:50pt"><v:textbox>' +
    `<w:txbxContent>${paragraph('Paid')}</w:txbxContent></v:textbox></v:rect></w:pict></w:r>`;

  expect(
    await printedText(docx(paragraphWith('<w:framePr w:w="5000" w:wrap="around"/>', box), paragraph())),
  ).toEqual(['Paid']);
});

test('SmartArt in a Word file is drawn with its words', async () => {
  const size = 'cx="3000000" cy="1000000"';
  const graphic =
    `<w:r><w:drawing><wp:inline xmlns:wp="${DRAWING}/wordprocessingDrawing"><wp:extent ${size}/><wp:docPr id="1" name="Steps"/>` +
    `<a:graphic xmlns:a="${DRAWING}/main"><a:graphicData uri="${DRAWING}/diagram"><relIds xmlns="${DRAWING}/diagram" r:dm="rId1"/>` +
    '</a:graphicData></a:graphic></wp:inline></w:drawing></w:r>';
  const file = zip({
    ...partsOf(docx(paragraph(graphic))),
    'word/_rels/document.xml.rels': relationships(
      ['diagramData', 'data.xml'],
      ['diagramDrawing', 'shapes.xml'],
    ),
    'word/data.xml': '<dataModel><extLst><ext><dataModelExt relId="rId2"/></ext></extLst></dataModel>',
    'word/shapes.xml':
      `<drawing xmlns:a="${DRAWING}/main"><spTree><sp><spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm><a:prstGeom prst="rect"/></spPr>` +
      '<txBody><a:bodyPr/><a:p><a:r><a:t>Plan &amp; build</a:t></a:r></a:p></txBody></sp></spTree></drawing>',
  });

  expect(await printedText(file)).toEqual(['Plan & build']);
});

test('an object that PowerPoint 2007 embedded is drawn as its picture', async () => {
  const object =
    '<p:graphicFrame><p:nvGraphicFramePr><p:cNvPr id="9" name="Sheet"/><p:cNvGraphicFramePr/><p:nvPr/></p:nvGraphicFramePr>' +
    '<p:xfrm><a:off x="0" y="0"/><a:ext cx="900000" cy="900000"/></p:xfrm><a:graphic>' +
    '<a:graphicData uri="http://schemas.openxmlformats.org/presentationml/2006/ole"><p:oleObj spid="_x0000_s9"><p:embed/></p:oleObj>' +
    '</a:graphicData></a:graphic></p:graphicFrame>';
  const deck = pptx(slide('Costs').replace('</p:spTree>', `${object}</p:spTree>`));
  const types =
    '<Default Extension="vml" ContentType="application/vnd.openxmlformats-officedocument.vmlDrawing"/>' +
    '<Default Extension="jpg" ContentType="image/jpeg"/>';
  const file = zip({
    ...partsOf(deck),
    '[Content_Types].xml': partText(deck, '[Content_Types].xml').replace('</Types>', `${types}</Types>`),
    'ppt/slides/_rels/slide1.xml.rels': relationships(['vmlDrawing', '../objects.vml']),
    'ppt/objects.vml': '<xml><v:shape id="_x0000_s9"><v:imagedata o:relid="rId1"/></v:shape></xml>',
    'ppt/_rels/objects.vml.rels': relationships(['image', 'media/sheet.jpg']),
    'ppt/media/sheet.jpg': readFileSync(`${__dirname}/../../../../dev/samples/receipt.jpg`),
  });

  expect(readFileSync(await printed('pptx', file), 'latin1')).toMatch(/\/Subtype\s*\/Image/);
});

test('a list item that is tracked as deleted is not counted', async () => {
  const deleted = listItem('').replace('</w:pPr>', '<w:rPr><w:del w:id="1" w:author="Ada"/></w:rPr></w:pPr>');

  const lines = await printedText(docx(listItem('Rent'), deleted, listItem('Deposit')));

  expect(lines.join(' ')).toMatch(/^1\.\s*Rent\s+2\.\s*Deposit$/);
});
