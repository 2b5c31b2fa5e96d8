const MONTHS = Array.from({ length: 12 }, (_, month) => month);
const WORD_BESIDE_A_NUMBER =
  /(?<=\d(?:\.|st|nd|rd|th)? (?:of |de )?)\p{L}{3,}|(?<!\p{L})\p{L}{3,}(?=\.? \d)/gu;
/** As in "Clause 4 may apply". */
const ENGLISH_VERBS = /\b(?:may|march)\b/g;

const wordsIn = (text: string): string[] => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

/** The names of the months in one language. Months are counted from 0. */
export class MonthWords {
  /** For each month, its name alone and in a date. */
  private readonly inFull: string[][];
  private readonly abbreviated: string[][];

  constructor(language: string) {
    this.inFull = namesIn(language, [{ month: 'long' }, { month: 'long', day: 'numeric' }]);
    this.abbreviated = namesIn(language, [{ month: 'short' }]);
  }

  /** The months that a text names in a date, like "5 March" and "Mar 5". */
  datedIn(text: string): number[] {
    const words = wordsIn(text.replace(ENGLISH_VERBS, '').match(WORD_BESIDE_A_NUMBER)?.join(' ') ?? '');
    return MONTHS.filter((month) => this.namesOf(month).some((name) => words.includes(name)));
  }

  /** The months that a text names in full, wherever it does. */
  namedIn(text: string): number[] {
    return wordsIn(text.replace(ENGLISH_VERBS, '')).flatMap((word) => this.calledBy(word));
  }

  /** The months whose full name this is. */
  calledBy(word: string): number[] {
    return MONTHS.filter((month) => this.inFull[month]?.includes(word));
  }

  /** True also for a name inside a longer word, and in a language that writes its months in digits. */
  mayBeIn(text: string, month: number): boolean {
    const names = this.namesOf(month);
    return names.length === 0 || names.some((name) => text.toLowerCase().includes(name));
  }

  private namesOf(month: number): string[] {
    return [...(this.inFull[month] ?? []), ...(this.abbreviated[month] ?? [])];
  }
}

function namesIn(language: string, styles: Intl.DateTimeFormatOptions[]): string[][] {
  const formats = styles.map((style) => new Intl.DateTimeFormat(language, { ...style, calendar: 'gregory' }));
  return MONTHS.map((month) =>
    formats.flatMap((format) => wordsIn(format.format(new Date(2001, month, 15)))),
  );
}
