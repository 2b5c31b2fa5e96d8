import { act, after, before, edited, openEditor, select, shown } from '@folio/test/engine/word-editor';
import { editAtRandom } from '@folio/test/engine/word-random-edits';
import {
  bodyOf,
  bold,
  bookmark,
  cell,
  docx,
  docxWith,
  field,
  fieldPart,
  fieldStart,
  footnoteMark,
  heading,
  link,
  listItem,
  paragraph,
  paragraphWith,
  run,
  table,
  textBox,
} from '@folio/test/fixtures/docx';
import { partsOf, partText } from '@folio/test/fixtures/zip';
import { copySelection, paste } from './clipboard';
import { draftOf, restoreDraft } from './draft';
import { save } from './save';
import { Search } from './search';
import { pressDelete, pressEnter, typeText } from './typing';

const bodyAfter = async (body, ...actions) => bodyOf(await edited(docx(body), ...actions));
const backspace = pressDelete(-1);
const longText = Array.from({ length: 1000 }, (_, index) => paragraph(`Clause ${index}.`)).join('');

describe('keys', () => {
  test('typing over a word keeps its look', async () => {
    expect(await bodyAfter(paragraph('Total: ', bold('100')), select('100'), typeText('120'))).toBe(
      paragraph('Total: ', bold('120')),
    );
  });

  test('a changed paragraph keeps properties that Folio does not know', async () => {
    const line = (text) => paragraphWith('<w:kinsoku/>', run(text, '<w14:glow w14:rad="1"/>'));

    expect(await bodyAfter(line('old'), select('old'), typeText('new'))).toBe(line('new'));
  });

  test('of a split paragraph, only one half has its id and only the last ends the section', async () => {
    const section = '<w:sectPr><w:cols w:num="2"/></w:sectPr>';
    const body = `<w:p w14:paraId="0A"><w:pPr>${section}</w:pPr>${run('OneTwo')}</w:p>`;

    expect(await bodyAfter(body, after('One'), pressEnter)).toBe(
      `<w:p w14:paraId="0A">${run('One')}</w:p>${paragraphWith(section, 'Two')}`,
    );
  });

  test('after a heading, Enter starts body text', async () => {
    expect(await bodyAfter(heading('Terms'), after('Terms'), pressEnter, typeText('Text'))).toBe(
      heading('Terms') + paragraphWith('<w:pStyle w:val="Normal"/>', 'Text'),
    );
  });

  test('Enter in an empty list item ends the list', async () => {
    expect(await bodyAfter(listItem('One'), after('One'), pressEnter, pressEnter)).toBe(
      listItem('One') + paragraph(),
    );
  });

  test('Backspace at the start of a paragraph joins it to the one above', async () => {
    expect(await bodyAfter(paragraph('One') + paragraph('Two'), before('Two'), backspace)).toBe(
      paragraph('OneTwo'),
    );
  });

  test('removing the empty line above a heading leaves it a heading', async () => {
    expect(await bodyAfter(paragraph() + heading('Terms'), before('Terms'), backspace)).toBe(
      heading('Terms'),
    );
  });

  test('one Backspace after a field only selects it', async () => {
    const body = paragraph(field('DATE', 'today'), ' at noon');

    expect(await bodyAfter(body, before(' at'), backspace)).toBe(body);
  });

  test('deleting across cells empties them and keeps the table', async () => {
    expect(await bodyAfter(table(['Ab', 'Cd'], ['Ef', 'Gh']), select('b', 'E'), backspace)).toBe(
      table(['A', paragraph()], ['f', 'Gh']),
    );
  });
});

describe('what stands beside an edit', () => {
  test('a bookmark holds the text that is typed over its own', async () => {
    const line = (text) => paragraph('Pay ', bookmark('Sum', text), ' now');

    expect(await bodyAfter(line('100'), select('100'), typeText('1200'))).toBe(line('1200'));
  });

  test('a bookmark stays with its text when a line is added above', async () => {
    const line = paragraph(bookmark('Terms', 'Terms'));

    expect(await bodyAfter(line, before('Terms'), pressEnter)).toBe(paragraph() + line);
  });

  test('a comment survives the deletion of the text around it', async () => {
    const [start, end] = [
      '<w:commentRangeStart w:id="0"/>',
      '<w:commentRangeEnd w:id="0"/><w:r><w:commentReference w:id="0"/></w:r>',
    ];

    expect(await bodyAfter(paragraph('Ab', start, 'c', end, 'dE'), select('b', 'd'), backspace)).toBe(
      paragraph('A', start, end, 'E'),
    );
  });

  test('words typed into a tracked insertion are not part of it', async () => {
    const body = await bodyAfter(
      paragraph(`<w:ins w:id="1">${run('AC')}</w:ins>`),
      after('A'),
      typeText('B'),
    );

    expect(body).toContain(`${run('A')}</w:ins>${run('B')}<w:ins `);
  });

  test('text typed over a content control stays in it', async () => {
    const control = (text) =>
      paragraph(
        `<w:sdt><w:sdtPr><w:id w:val="7"/></w:sdtPr><w:sdtContent>${run(text)}</w:sdtContent></w:sdt>`,
      );

    expect(await bodyAfter(control('Name'), select('Name'), typeText('Folio'))).toBe(control('Folio'));
  });

  test('a text box is edited in both of its copies', async () => {
    expect(await bodyAfter(paragraph(textBox('old')), select('old'), typeText('new'))).toBe(
      paragraph(textBox('new')),
    );
  });

  test('a footnote goes with its mark', async () => {
    const file = docxWith(
      { footnotes: ['First', 'Second'] },
      paragraph('A', footnoteMark(1), 'B', footnoteMark(2)),
    );

    const notes = partText(await edited(file, select('A', 'B'), backspace), 'word/footnotes.xml');

    expect(notes.match(/First|Second/g)).toEqual(['Second']);
  });

  test.each(['header', 'footer', 'footnotes'])('an edit in the %s changes only that part', async (part) => {
    const file = docxWith(
      { header: 'header', footer: 'footer', footnotes: ['footnotes'] },
      paragraph(footnoteMark(1)),
    );
    const name = `word/${part}.xml`;

    const copy = await edited(file, select(part), typeText('new'));

    expect(partText(copy, name)).toBe(partText(file, name).replace(`>${part}<`, '>new<'));
    expect({ ...partsOf(copy), [name]: null }).toEqual({ ...partsOf(file), [name]: null });
  });
});

describe('the clipboard', () => {
  let copied;
  const copy = { move: (editor) => void (copied = copySelection(editor)) };
  const pasteCopied = (tr, editor) => paste(copied)(tr, editor);
  const date = field('DATE', 'today');

  test('each line of pasted text becomes a paragraph like the one it lands in', async () => {
    expect(await bodyAfter(listItem('AD'), after('A'), typeText('B\r\nC'))).toBe(
      listItem('AB') + listItem('CD'),
    );
  });

  test('a field that is cut and pasted stays a field', async () => {
    expect(
      await bodyAfter(
        paragraph('(', date, ')', 'end'),
        select('(', ')'),
        copy,
        backspace,
        after('end'),
        pasteCopied,
      ),
    ).toBe(paragraph('end(', date, ')'));
  });

  test('a copied note mark is left out, because a note has only one', async () => {
    expect(
      await bodyAfter(paragraph('(', footnoteMark(1), ')'), select('(', ')'), copy, after(')'), pasteCopied),
    ).toBe(paragraph('(', footnoteMark(1), ')()'));
  });
});

describe('a long file', () => {
  test('Replace all reaches text that was never on the screen', async () => {
    const replaceAll = { move: (editor) => new Search(editor, 'clause').replaceAll('Section') };

    expect(await bodyAfter(longText, replaceAll)).toBe(longText.replaceAll('Clause', 'Section'));
  });

  test('a format reaches all of a selection that spans unread text', async () => {
    const body = await bodyAfter(longText, select('Clause 0.', 'Clause 999.'), {
      type: 'toggle',
      which: 'italic',
    });

    expect(body.match(/<w:r><w:rPr><w:i\/>/g)).toHaveLength(1000);
  });

  test('a draft leaves out what was only read', async () => {
    const editor = act(
      await openEditor(docx(longText)),
      select('Clause 300.'),
      select('Clause 600.'),
      typeText('Changed'),
    );

    expect(JSON.stringify(draftOf(editor)).match(/Clause 300\.|Changed/g)).toEqual(['Changed']);
  });
});

describe('random edits', () => {
  const merged = (value) => `<w:vMerge${value}/>`;
  const file = docxWith(
    { header: 'Header', footnotes: ['Note'] },
    heading('Offer'),
    paragraph(fieldStart('TOC'), 'Contents'),
    paragraph('We will ', bookmark('Sum', 'deliver'), link('here'), footnoteMark(1), fieldPart('end')),
    listItem('One'),
    table(
      [cell('A', merged(' w:val="restart"')), 'B', 'C'],
      [cell(paragraph(), merged('')), cell(table(['D']) + paragraph(), '<w:gridSpan w:val="2"/>')],
    ),
    paragraph(field('PAGE', '1'), textBox('Box'), 'End'),
  );
  const seeds = Array.from({ length: 20 }, (_, index) => index);

  test.each(seeds)('with the seed %i, a draft of them saves to what the editor showed', async (seed) => {
    const editor = editAtRandom(await openEditor(file), seed, 30);
    const restored = restoreDraft(
      (await openEditor(file)).looks,
      JSON.parse(JSON.stringify(draftOf(editor))),
    );

    expect(shown(editor)).toMatchObject(shown(await openEditor(await save(restored))));
  });

  test.each(seeds)('with the seed %i, undoing them all gives the file back', async (seed) => {
    const editor = editAtRandom(await openEditor(file), seed, 30);

    while (editor.hasChanges) act(editor, { type: 'undo' });

    expect(bodyOf(await save(editor))).toBe(bodyOf(file));
  });
});
