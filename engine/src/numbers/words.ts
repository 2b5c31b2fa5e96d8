/** Between them, these call up every plural form that a language has. */
const COUNTS = [1, 2, 3, 5, 20, 1.5];

/** The form in which words are looked up. In capitals, "dreißig" is "DREISSIG". */
export function folded(word: string): string {
  return word.toLowerCase().replaceAll('ß', 'ss').replaceAll('’', "'");
}

/** Each way in which the browser words one part of a number, like its unit, folded. */
export function wordsFromIntl(
  format: Intl.NumberFormat,
  part: 'unit' | 'currency' | 'compact',
  scale = 1,
): string[] {
  return COUNTS.flatMap((count) => {
    const parts = format.formatToParts(count * scale);
    // Where a language has no word for a scale, it counts in a smaller one: "20億" for two billion.
    const isCounted = parts.find(({ type }) => type === 'integer')?.value === String(Math.trunc(count));
    return isCounted ? parts.filter(({ type }) => type === part).map(({ value }) => folded(value)) : [];
  });
}

export function numberFormat(language: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 1 };
  return new Intl.NumberFormat(language, {
    ...options,
    ...digits,
    numberingSystem: 'latn',
    useGrouping: false,
  });
}
