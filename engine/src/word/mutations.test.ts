import { heldInMemory } from '@folio/test/engine/context';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { officeMutations } from '@folio/test/fixtures/mutations';
import { DOCX_OF_ALL_KINDS } from '@folio/test/fixtures/office-of-all-kinds';
import { openOffice } from '../ooxml/office-file';
import { readWord } from './document';
import { describeChoices } from './editing/describe';
import { draftOf, restoreDraft } from './editing/draft';
import { WordEditor } from './editing/editor';
import { save } from './editing/save';
import { Search } from './editing/search';
import { Looks } from './look/looks';

test('a changed Word file is edited and saved, or gives a clear error', async () => {
  async function editAndSave(content: Uint8Array) {
    const { context, file } = heldInMemory('docx', content);
    const looks = await Looks.of(await readWord(await openOffice(context, file)));
    const editor = new WordEditor(looks);
    describeChoices(editor);
    new Search(editor, 'e', false).replaceAll('E');
    await save(restoreDraft(looks, JSON.parse(JSON.stringify(draftOf(editor)))));
  }
  const mutations = officeMutations(DOCX_OF_ALL_KINDS, /document|styles|numbering/);

  expect(await unclearFailures(mutations, editAndSave, 20)).toEqual([]);
});
