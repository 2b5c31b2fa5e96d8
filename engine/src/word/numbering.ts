import { attribute, child, childElements, type XmlElement } from '../ooxml/xml';
import { cascade, isOn, parseFormat, readFormat, type Format } from './format';
import { formatNumber } from './number-formats';
import { markProperties } from './properties';
import type { Styles } from './styles';
import { symbolAsUnicode } from './symbols';

export const LEVEL_COUNT = 9;

interface Level {
  /** Such as `start`, `numFmt` and `lvlText`. */
  settings: Format;
  paragraph: Format;
  run: Format;
  /** Set if this list starts the level anew, although it shares its count with other lists. */
  restartAt?: number;
}

interface List {
  /** Lists with the same definition count on from one another. */
  definition: string;
  levels: Level[];
}

/** A paragraph's place in a list. */
export interface ListPlace {
  listId: string;
  list: List;
  /** From 0. */
  depth: number;
  level: Level;
}

function indexBy(root: XmlElement | undefined, name: string, id: string): [string, XmlElement][] {
  return childElements(root, name).map((element) => [attribute(element, id) ?? '', element]);
}

/** A document's list definitions (ECMA-376 part 1, 17.9). */
export class Numbering {
  private readonly definitions = new Map<string, XmlElement>();
  private readonly instances = new Map<string, XmlElement>();
  private readonly lists = new Map<string, List | undefined>();

  constructor(
    root: XmlElement | undefined,
    private readonly styles: Styles,
  ) {
    this.add(root);
  }

  /** Learns the `w:abstractNum` and `w:num` elements in `parent`. */
  add(parent: XmlElement | undefined): void {
    for (const [id, element] of indexBy(parent, 'abstractNum', 'abstractNumId'))
      this.definitions.set(id, element);
    for (const [id, element] of indexBy(parent, 'num', 'numId')) this.instances.set(id, element);
    this.lists.clear();
  }

  /** An id that neither a list nor a definition has. */
  unusedId(): number {
    return (
      [...this.definitions.keys(), ...this.instances.keys()].reduce(
        (most, id) => Math.max(most, Number(id) || 0),
        0,
      ) + 1
    );
  }

  /** Whether some level of numbers names no start, and so begins at 0. */
  hasUnstatedStart(): boolean {
    return [...this.definitions.values(), ...this.instances.values()]
      .flatMap((list) => [list, ...childElements(list, 'lvlOverride')])
      .flatMap((holder) => childElements(holder, 'lvl'))
      .some((level) => !child(level, 'start') && attribute(child(level, 'lvlText'), 'val')?.includes('%'));
  }

  placeOf(paragraphProperties: string): ListPlace | undefined {
    const style = this.styles.ofParagraph(paragraphProperties);
    const [own, inherited] = [parseFormat(paragraphProperties), this.styles.format(style?.id, 'pPr')];
    const listId = (own['numPr.numId'] ?? inherited['numPr.numId'])?.val;
    const list = listId === undefined ? undefined : this.list(listId);
    if (listId === undefined || !list) return undefined;

    const ofStyle = list.levels.findIndex(({ settings }) => style && settings.pStyle?.val === style.id);
    const depth = Number(
      own['numPr.ilvl']?.val ?? (ofStyle >= 0 ? ofStyle : (inherited['numPr.ilvl']?.val ?? 0)),
    );
    const level = list.levels[depth];
    return level && { listId, list, depth, level };
  }

  /** As `placeOf`, but without a bare section break, or an item whose end mark is tracked as deleted. */
  countedPlaceOf(paragraphProperties: string, isEmpty: boolean): ListPlace | undefined {
    const { del, moveFrom } = parseFormat(markProperties(paragraphProperties));
    const isUncounted = del ?? moveFrom ?? (isEmpty && parseFormat(paragraphProperties).sectPr);
    return isUncounted ? undefined : this.placeOf(paragraphProperties);
  }

  private list(id: string): List | undefined {
    if (!this.lists.has(id)) this.lists.set(id, this.readList(id));
    return this.lists.get(id);
  }

  private definitionOf(listId: string | undefined): XmlElement | undefined {
    return this.definitions.get(readFormat(this.instances.get(listId ?? '')).abstractNumId?.val ?? '');
  }

  private readList(id: string): List | undefined {
    const direct = this.definitionOf(id);
    const listStyle = readFormat(direct).numStyleLink?.val;
    const definition = this.definitionOf(this.styles.format(listStyle, 'pPr')['numPr.numId']?.val) ?? direct;
    if (!definition || id === '0') return undefined;

    const defined = new Map(indexBy(definition, 'lvl', 'ilvl'));
    const overrides = new Map(indexBy(this.instances.get(id), 'lvlOverride', 'ilvl'));
    const levels = Array.from({ length: LEVEL_COUNT }, (_, depth) => {
      const override = overrides.get(String(depth));
      const element = child(override, 'lvl') ?? defined.get(String(depth));
      const restart = readFormat(override).startOverride;
      return {
        settings: cascade(readFormat(element), restart ? { start: restart } : {}),
        paragraph: readFormat(child(element, 'pPr')),
        run: readFormat(child(element, 'rPr')),
        restartAt: restart && Number(restart.val),
      };
    });
    return { definition: attribute(definition, 'abstractNumId') ?? '', levels };
  }
}

export function isBullet({ level }: ListPlace): boolean {
  return level.settings.numFmt?.val === 'bullet';
}

const firstNumber = (level: Level | undefined): number => Number(level?.settings.start?.val ?? 0);

/** Gives list paragraphs their numbers. It must be shown them in the document's order. */
export class ListCounter {
  private readonly counts = new Map<string, (number | undefined)[]>();
  private readonly begun = new Set<string>();

  skip(places: ListPlace[]): void {
    for (const place of places) this.count(place);
  }

  next(place: ListPlace): string {
    const { list, level } = place;
    const counts = this.count(place);
    const pattern = level.settings.lvlText?.val ?? '';
    if (isBullet(place))
      return Array.from(pattern, (sign) => symbolAsUnicode(sign, level.run.rFonts?.ascii)).join('');

    return pattern.replace(/%([1-9])/g, (_, digit: string) => {
      const named = list.levels[Number(digit) - 1];
      const format = named?.settings.numFmt?.val;
      const isLegal = isOn(level.settings.isLgl) && format !== 'decimalZero';
      return formatNumber(counts[Number(digit) - 1] ?? firstNumber(named), isLegal ? 'decimal' : format);
    });
  }

  private count({ listId, list, depth, level }: ListPlace): (number | undefined)[] {
    const before = this.counts.get(list.definition) ?? [];
    const restartAt = this.begun.has(`${listId} ${depth}`) ? undefined : level.restartAt;
    this.begun.add(`${listId} ${depth}`);

    const counts = list.levels.map((other, index) => {
      const count = before[index];
      if (index < depth) return count ?? firstNumber(other);
      if (index === depth) return restartAt ?? (count === undefined ? firstNumber(other) : count + 1);
      const restartsAfter = Number(other.settings.lvlRestart?.val ?? index);
      return depth < restartsAfter ? undefined : count;
    });
    this.counts.set(list.definition, counts);
    return counts;
  }
}
