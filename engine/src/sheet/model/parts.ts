import type { OfficePackage } from '../../ooxml/package';
import type { Relationship } from '../../ooxml/relationships';

/** A workbook's parts as they are after its edits. A change gives a new object, so that it can be undone. */
export class Parts {
  constructor(
    readonly original: OfficePackage,
    readonly changes: ReadonlyMap<string, string> = new Map(),
  ) {}

  with(part: string, text: string): Parts {
    return new Parts(this.original, new Map(this.changes).set(part, text));
  }

  has(part: string): boolean {
    return this.changes.has(part) || this.original.has(part);
  }

  async readText(part: string): Promise<string> {
    return this.changes.get(part) ?? this.original.readText(part);
  }

  /** Leaves out those whose part is missing. */
  async relationships(part: string): Promise<Relationship[]> {
    const all = await this.original.relationships(part);
    return all.filter(({ isExternal, target }) => isExternal || this.has(target));
  }

  /** The parts of these kinds that a part refers to. */
  async related(part: string, ...kinds: string[]): Promise<string[]> {
    const relationships = await this.relationships(part);
    return relationships
      .filter((one) => kinds.includes(one.kind) && !one.isExternal)
      .map((one) => one.target);
  }
}
