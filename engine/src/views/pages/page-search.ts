import { findMatches, type Match } from '@folio/contract/text/find';
import type { PageSource, TextRun } from '../../pages/source';
import type { Matches } from '../view';
import type { PageList } from './page-list';
import { pageText, runsOfMatch } from './text-layer';

interface PageMatch extends Match {
  index: number;
}

/** Finds text on pages and highlights it on those that are shown. */
export class PageSearch {
  private readonly texts = new Map<number, string>();
  private matches: PageMatch[] = [];
  private current?: PageMatch;

  constructor(
    private readonly source: PageSource,
    private readonly list: PageList,
  ) {}

  async find(
    query: string,
    signal?: AbortSignal,
    fromIndex = this.list.state.position.page - 1,
  ): Promise<Matches> {
    const matches = query.trim() === '' ? [] : await this.searchAllPages(query, signal);
    this.matches = matches;
    this.current = undefined;
    this.highlight();
    return {
      count: matches.length,
      nearest: Math.max(
        0,
        matches.findIndex((match) => match.index >= fromIndex),
      ),
      show: (index) => this.show(matches[index]),
    };
  }

  highlight(): void {
    const rangesOf = (match: PageMatch): StaticRange[] =>
      this.list.shown.get(match.index)?.textLayer?.rangesOf(match) ?? [];
    const others = this.matches.filter((match) => match !== this.current);
    CSS.highlights.set('match', new Highlight(...others.flatMap(rangesOf)));
    CSS.highlights.set('current-match', new Highlight(...(this.current ? rangesOf(this.current) : [])));
  }

  private async searchAllPages(query: string, signal?: AbortSignal): Promise<PageMatch[]> {
    await this.source.layout?.finished();
    const matches: PageMatch[] = [];
    for (let index = 0; index < this.source.pageCount; index++) {
      const text = this.texts.get(index) ?? pageText(await this.runsOf(index));
      this.texts.set(index, text);
      signal?.throwIfAborted();
      for (const match of findMatches(text, query)) matches.push({ ...match, index });
    }
    return matches;
  }

  private async show(match: PageMatch | undefined): Promise<void> {
    if (!match) return;
    this.current = match;
    this.highlight();
    const runs = await this.runsOf(match.index);
    const [share] = runsOfMatch(runs, match);
    const run = share && runs[share.index];
    if (!run) return;
    const x = run.x + (run.width * (share.start + share.end)) / (2 * run.text.length);
    await this.list.bringIntoView(match.index, { ...run, x, width: 0 });
  }

  private async runsOf(index: number): Promise<TextRun[]> {
    return (await this.source.text?.(index)) ?? [];
  }
}
