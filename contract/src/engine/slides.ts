import type { OutlineSlide } from '../relay/ai-results';
import type { ThemeName } from '../slides/themes';
import type { Call, Engine } from './define';
import type { InputFile, OutputFolder, WrittenDocument } from './files';

export interface SlidesCalls {
  /** Writes a PPTX with one slide for each of the outline's, and `footer` on all of them. */
  build: Call<
    { slides: OutlineSlide[]; theme: ThemeName; footer: string; logo?: InputFile; out: OutputFolder },
    WrittenDocument
  >;
}

export const slidesEngine: Engine<SlidesCalls> = { name: 'slides', runsIn: 'page' };
