import type { FindState } from '@folio/contract/engine/viewer';
import type { DocumentView, Matches } from './view';

/** Steps through a view's matches, round and round. */
export class Finder {
  private matches?: Matches;
  private index = 0;

  constructor(private readonly view: Pick<DocumentView, 'find'>) {}

  async find(query: string, signal: AbortSignal): Promise<FindState> {
    this.matches = await this.view.find(query, signal);
    this.index = this.matches.nearest;
    return this.next(0);
  }

  async next(step: number): Promise<FindState> {
    if (!this.matches?.count) return { current: 0, total: 0 };
    const { count, show } = this.matches;
    this.index = (this.index + step + count) % count;
    await show(this.index);
    return { current: this.index + 1, total: count };
  }
}
