import { bold, docx, docxWith, paragraph, paragraphWith, run, table } from '@folio/test/fixtures/docx';
import { faceAssetName } from '../../fonts/catalogue';
import { OfficePackage } from '../../ooxml/package';
import { sourceOf } from '../../page/context';
import { readWord } from '../document';
import { facesIn } from './faces';
import { Looks } from './looks';

async function facesOf(file) {
  const looks = await Looks.of(await readWord(await OfficePackage.open(sourceOf(file))));
  return facesIn(looks).map((face) => faceAssetName(face).replace(/^fonts.|.ttf$/g, ''));
}

test('a style that nothing uses needs no face', async () => {
  expect(await facesOf(docx(paragraph('Plain')))).toEqual(['Tinos']);
});

test('bold in one family does not need the bold of another', async () => {
  const file = docx(paragraph(bold('Total'), run('100', '<w:rFonts w:ascii="Calibri"/>')));

  expect(await facesOf(file)).toEqual(['Tinos', 'Tinos Bold', 'Carlito']);
});

test('an italic run in a bold heading needs the face that is both', async () => {
  const file = docx(paragraphWith('<w:pStyle w:val="Heading1"/>', run('Terms', '<w:i/>')));

  expect(await facesOf(file)).toContain('Tinos Bold Italic');
});

test('a table’s style can make its first row bold', async () => {
  const styles =
    '<w:style w:type="table" w:styleId="Prices"><w:tblStylePr w:type="firstRow"><w:rPr><w:b/></w:rPr></w:tblStylePr></w:style>';
  const styled = table(['Price']).replace('<w:tblPr>', '<w:tblPr><w:tblStyle w:val="Prices"/>');

  expect(await facesOf(docxWith({ styles }, styled))).toContain('Tinos Bold');
});
