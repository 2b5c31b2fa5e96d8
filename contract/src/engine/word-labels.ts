import type { LockedKind, SideText } from './word-editor';

export type WordLabels = Record<LockedKind | SideText, string>;

/** What the parts of a Word file are called, both on the page and in the app around it. */
export const WORD_LABELS: Record<'en' | 'de', WordLabels> = {
  en: {
    picture: 'Picture',
    chart: 'Chart',
    diagram: 'SmartArt',
    textBox: 'Text box',
    shape: 'Shape',
    object: 'Embedded object',
    equation: 'Equation',
    field: 'Field',
    symbol: 'Symbol',
    footnote: 'Footnote',
    endnote: 'Endnote',
    noteNumber: 'Note number',
    comment: 'Comment',
    deletion: 'Tracked deletion',
    pageBreak: 'Page break',
    columnBreak: 'Column break',
    sectionBreak: 'Section break',
    header: 'Header',
    footer: 'Footer',
  },
  de: {
    picture: 'Bild',
    chart: 'Diagramm',
    diagram: 'SmartArt',
    textBox: 'Textfeld',
    shape: 'Form',
    object: 'Eingebettetes Objekt',
    equation: 'Formel',
    field: 'Feld',
    symbol: 'Symbol',
    footnote: 'Fußnote',
    endnote: 'Endnote',
    noteNumber: 'Notenzeichen',
    comment: 'Kommentar',
    deletion: 'Nachverfolgte Löschung',
    pageBreak: 'Seitenumbruch',
    columnBreak: 'Spaltenumbruch',
    sectionBreak: 'Abschnittswechsel',
    header: 'Kopfzeile',
    footer: 'Fußzeile',
  },
};
