export interface Match {
  start: number;
  end: number;
}

interface Folded {
  text: string;
  /** For each folded character, where its source starts and ends. */
  starts: number[];
  ends: number[];
}

/** A word break (with the line break after it), a stretch of white space, or one character with its accents. */
const UNIT =
  /((?<=[\p{L}\p{M}])[-\u2010\u2011\u00ad](?:[ \t]*\r?\n\s*)?(?=\p{L})|[\u00ad\u200b])|(\s+)|.\p{M}*/gsu;

function foldCharacter(character: string): string {
  const lower = character.toLowerCase();
  if (lower.length === 1 && lower < '\u0080') return lower;
  return lower
    .normalize('NFKD')
    .replace(/([aou])\u0308/, '$1e')
    .replace(/[\u0300-\u036f]/g, '')
    .replace('ß', 'ss')
    .replace('ς', 'σ')
    .replace(/[‘’‚]/, "'")
    .replace(/[“”„]/, '"')
    .replace(/[\u2010-\u2014\u2212]/, '-');
}

function foldUnit(unit: string, wordBreak?: string, space?: string): string {
  if (wordBreak) return '';
  return space ? ' ' : foldCharacter(unit);
}

/** Spells text as searches compare it: lower case, "ue" for "ü", no accents, and no hyphens inside words. */
export function foldForSearch(text: string): string {
  return text.replace(UNIT, foldUnit);
}

function foldWithOffsets(source: string): Folded {
  const folded: Folded = { text: '', starts: [], ends: [] };
  for (const unit of source.matchAll(UNIT)) {
    const spelling = foldUnit(unit[0], unit[1], unit[2]);
    folded.text += spelling;
    for (let count = 0; count < spelling.length; count++) {
      folded.starts.push(unit.index);
      folded.ends.push(unit.index + unit[0].length);
    }
  }
  return folded;
}

/** Where `query` stands in `text`, by the spelling of `foldForSearch`. */
export function findMatches(text: string, query: string): Match[] {
  const wanted = foldForSearch(query).trim();
  if (wanted === '' || !foldForSearch(text).includes(wanted)) return [];

  const { text: folded, starts, ends } = foldWithOffsets(text);
  const matches: Match[] = [];
  for (let at = folded.indexOf(wanted); at >= 0; at = folded.indexOf(wanted, at + wanted.length)) {
    matches.push({ start: starts[at] ?? 0, end: ends[at + wanted.length - 1] ?? 0 });
  }
  return matches;
}
