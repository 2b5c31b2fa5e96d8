import type { WordCalls } from '@folio/contract/engine/word';
import { openOffice, writeOffice } from '../ooxml/office-file';
import { preparePicture } from '../ooxml/prepare-picture';
import type { Handlers } from '../page/context';
import { paragraphXml } from '../word/build/elements';
import { newDocument, pageSetupFor, sectionXml } from '../word/build/new-document';
import { withPictureAfter } from '../word/build/pictures';
import { readWord } from '../word/document';

export const calls: Handlers<WordCalls> = {
  createBlank: async ({ locale, out }, context) => {
    const zip = await newDocument(locale, () => paragraphXml() + sectionXml(pageSetupFor(locale)));
    return writeOffice(context, out, { zip, extension: 'docx', password: undefined });
  },

  insertPicture: async ({ file, picture, afterParagraph, description, out }, context) => {
    const word = await readWord(await openOffice(context, file));
    const zip = await withPictureAfter(
      word,
      afterParagraph,
      await preparePicture(context, picture, description),
    );
    return writeOffice(context, out, { zip, extension: file.extension, password: file.password });
  },
};
