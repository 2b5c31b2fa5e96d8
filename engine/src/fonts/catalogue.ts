/** In regular, bold, italic and both. The first five have the metrics of Calibri, Cambria, Arial, Times and Courier. */
const TEXT_FAMILIES = ['Carlito', 'Caladea', 'Arimo', 'Tinos', 'Cousine', 'Noto Sans'] as const;

/** In regular only, for characters that the text families lack. */
const FALLBACK_FAMILIES = [
  'Noto Sans Symbols',
  'Noto Sans Symbols 2',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans SC',
] as const;

export type Family = (typeof TEXT_FAMILIES)[number] | (typeof FALLBACK_FAMILIES)[number];

export interface Face {
  family: Family;
  bold: boolean;
  italic: boolean;
}

export const BUNDLED_FACES: Face[] = [
  ...TEXT_FAMILIES.flatMap((family) =>
    [false, true].flatMap((bold) => [false, true].map((italic) => ({ family, bold, italic }))),
  ),
  ...FALLBACK_FAMILIES.map((family) => ({ family, bold: false, italic: false })),
];

/** The first rule that fits a font's name wins. */
const SUBSTITUTES: [RegExp, Family][] = [
  [/calibri|carlito|candara|corbel|aptos narrow/i, 'Carlito'],
  [/cambria|caladea/i, 'Caladea'],
  [/courier|cousine|consol|mono(?!type)|menlo|monaco|typewriter/i, 'Cousine'],
  [/verdana|segoe|noto sans|open sans|dejavu sans/i, 'Noto Sans'],
  [/sans|gothic/i, 'Arimo'],
  [
    /times|tinos|serif|roman|georgia|garamond|palatino|antiqua|bookman|century|baskerville|minion|constantia/i,
    'Tinos',
  ],
];

/** The bundled family that stands in for a font that a document names. */
export function substituteFor(fontName: string): Family {
  return SUBSTITUTES.find(([pattern]) => pattern.test(fontName))?.[1] ?? 'Arimo';
}

export function faceAssetName({ family, bold, italic }: Face): string {
  return `fonts/${family}${bold ? ' Bold' : ''}${italic ? ' Italic' : ''}.ttf`;
}
