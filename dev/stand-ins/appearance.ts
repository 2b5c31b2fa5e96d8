import type { Appearance } from '@folio/contract/engine/surface';

/** For a surface that has no app around it. */
export const PLAIN_APPEARANCE: Appearance = {
  isDark: false,
  colors: {
    background: '#F2F3F6',
    surface: 'white',
    text: 'black',
    mutedText: '#5A616D',
    line: '#D5D8DF',
    accent: '#0B6670',
  },
  fontScale: 1,
  language: 'en',
  locale: 'en-US',
};
