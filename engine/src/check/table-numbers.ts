import type { RuleFinding } from '@folio/contract/engine/check';
import { foldForSearch } from '@folio/contract/text/find';
import type { TextTable } from '@folio/contract/text/tables';
import { groupBy } from '../group-by';
import { agrees, amountsIn, scaleIn, unitIn, type Amount } from './amounts';
import type { Line } from './line';

const SENTENCE_END = /(?<=[\p{L}\d)]{4}[.!?]|[\d€%][.!?]|;)\s+(?=\p{Lu})(?!EUR|Euro)/u;
const WORD = /[\p{L}\d]+/gu;
const FORMULA = /[=∈{};]/;
const MOST_WORDS_IN_A_NAME = 6;

/** What may stand between the name of a row and the number that a sentence gives for it. */
const SAYS_IT_IS =
  /(?::|^\s*(?:of|von|in Höhe von|=)|\b(?:is|are|was|were|be|at|to|totals?|totall?ed|reach\w*|costs?|ist|sind|war|waren|betr[äau]g\w*|kostet?\w*|erreichte?n?|bei|auf|mit))\s*(?:(?:now|then|only|exactly|in total|nun|nur|genau|insgesamt|\d{4})\s+)?$/iu;
const ROUGHLY =
  /\b(?:about|around|roughly|approx\w*\.?|nearly|almost|some|rund|etwa|ca\.|circa|knapp|fast|gut|ungefähr)\s*$/i;
const MOST_CHARACTERS_BETWEEN = 60;
const ROUGH_SLACK = 0.1;

interface Cell {
  row: string;
  column: string;
  amount: Amount;
}

interface Mention {
  cells: Cell[];
  start: number;
  end: number;
}

/** Words without their endings, so that "Kosten des Materials" and "fees" find "Material" and "Fee". */
function keyOf(words: string[]): string {
  return words.map((word) => foldForSearch(word).replace(/(?<=\p{L}{3})(?:e?[sn]|e)$/u, '')).join(' ');
}

/** A sentence leaves out what a name has in brackets, like the unit in "Sales [€]". */
const keyOfText = (text: string): string => keyOf(text.replace(/\(.*?\)|\[.*?\]/g, '').match(WORD) ?? []);
const isYear = ({ text }: Amount): boolean => /^(?:19|20)\d\d$/.test(text);

function cellsOf({ rows }: TextTable): Cell[] {
  const [header = []] = rows;
  return rows.flatMap((cells) => {
    const row = cells.find((text) => /\p{L}{3}/u.test(text) && !FORMULA.test(text));
    return cells.flatMap((text, index) => {
      const [amount, another] = amountsIn(text);
      if (
        !row ||
        text === row ||
        !amount ||
        another ||
        isYear(amount) ||
        amount.start > 2 ||
        /^0\d/.test(text)
      )
        return [];
      const column = cells === header ? '' : (header[index] ?? '');
      const around = `${row} ${column} ${cells === header ? '' : header[0]}`;
      return {
        row,
        column,
        amount: {
          ...amount,
          unit: amount.unit ?? unitIn(around),
          scale: Math.max(amount.scale, scaleIn(around)),
        },
      };
    });
  });
}

/** The rows that a sentence names, the longest name winning. */
function mentionsIn(sentence: string, cellsByRow: Map<string, Cell[]>): Mention[] {
  const words = Array.from(sentence.matchAll(WORD), ({ 0: text, index }) => ({
    key: keyOf([text]),
    start: index,
    end: index + text.length,
  }));
  const mentions: Mention[] = [];
  for (const [first, { start }] of words.entries()) {
    for (let count = MOST_WORDS_IN_A_NAME; count > 0 && start >= (mentions.at(-1)?.end ?? 0); count--) {
      const name = words.slice(first, first + count);
      const cells = cellsByRow.get(name.map(({ key }) => key).join(' '));
      if (cells) mentions.push({ cells, start, end: name.at(-1)?.end ?? start });
    }
  }
  return mentions;
}

/** The first number after a row's name, if it is given as that row's and is in none of the cells that could be meant. */
function mismatchIn(
  sentence: string,
  claim: string,
  cells: Cell[],
): { stated: Amount; cell: Cell } | undefined {
  const amounts = amountsIn(claim).filter((amount) => !isYear(amount));
  const stated = amounts.find(
    ({ start }) =>
      start <= MOST_CHARACTERS_BETWEEN && SAYS_IT_IS.test(claim.slice(0, start).replace(ROUGHLY, '')),
  );
  if (!stated) return undefined;

  const sentenceKey = ` ${keyOf(sentence.match(WORD) ?? [])} `;
  const comparable = cells.filter(
    ({ amount: { unit } }) => unit === stated.unit || (!unit && stated.unit !== '%'),
  );
  const named = comparable.filter(
    ({ column }) => keyOfText(column) !== '' && sentenceKey.includes(` ${keyOfText(column)} `),
  );
  const meant = named.length > 0 ? named : comparable;
  const slack = ROUGHLY.test(claim.slice(0, stated.start)) ? ROUGH_SLACK : 0;
  if (meant.some((cell) => amounts.some((amount) => agrees(amount, cell.amount, slack)))) return undefined;

  const distance = ({ amount }: Cell): number =>
    Math.abs(
      (amount.readings[0]?.value ?? 0) * amount.scale - (stated.readings[0]?.value ?? 0) * stated.scale,
    );
  const [cell] = meant.toSorted((a, b) => distance(a) - distance(b));
  return cell && { stated, cell };
}

/** Numbers in the text that differ from the table cell which their sentence names. */
export function checkAgainstTables(lines: Line[], tables: TextTable[]): RuleFinding[] {
  const cellsByRow = groupBy(tables.flatMap(cellsOf), ({ row }) => keyOfText(row));
  if (cellsByRow.size === 0) return [];

  return lines
    .filter(({ cell }) => !cell)
    .flatMap(({ text, location }) =>
      text.split(SENTENCE_END).flatMap((sentence) =>
        mentionsIn(sentence, cellsByRow).flatMap(({ cells, end }, index, mentions): RuleFinding[] => {
          const found = mismatchIn(sentence, sentence.slice(end, mentions[index + 1]?.start), cells);
          if (!found) return [];
          const { stated, cell } = found;
          const details = {
            stated: stated.text,
            cell: cell.amount.text,
            name: [cell.row, cell.column].filter(Boolean).join(', '),
          };
          return [
            { type: 'numberMismatch', rule: 'differsFromTable', details, location, quote: stated.text },
          ];
        }),
      ),
    );
}
