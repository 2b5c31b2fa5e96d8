import type { SlidesCalls } from '@folio/contract/engine/slides';
import { writeOffice } from '../ooxml/office-file';
import { preparePicture } from '../ooxml/prepare-picture';
import type { Handlers } from '../page/context';
import { buildDeck } from '../slides/build/deck';

export const calls: Handlers<SlidesCalls> = {
  build: async ({ logo, out, ...deck }, context) => {
    const zip = await buildDeck(context.assets, {
      ...deck,
      logo: logo && (await preparePicture(context, logo)),
    });
    return writeOffice(context, out, {
      zip,
      extension: 'pptx',
      password: undefined,
      pageCount: deck.slides.length,
    });
  },
};
