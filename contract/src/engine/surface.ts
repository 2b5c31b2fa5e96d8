import type { Call, Engine, EngineEvent } from './define';

/** How a document surface fits into the app around it. */
export interface Appearance {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    text: string;
    mutedText: string;
    line: string;
    accent: string;
  };
  /** The system's text size, where 1 is the default. */
  fontScale: number;
  /** The language of the few labels that a surface draws itself. */
  language: 'en' | 'de';
  /** BCP 47, for numbers and dates. */
  locale: string;
}

export interface SurfaceCalls {
  /** Follows a change of theme or text size while a document is open. */
  restyle: Call<Appearance>;
}

export const surfaceEngine: Engine<SurfaceCalls> = { name: 'surface', runsIn: 'page' };

/** The document is still being opened, but a likeness of it is on the screen. */
export const sketchShown: EngineEvent<null> = { name: 'sketchShown' };
