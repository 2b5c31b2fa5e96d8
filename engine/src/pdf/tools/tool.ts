import type { ParamsOf, ResultOf } from '@folio/contract/engine/define';
import type { PdfToolCalls } from '@folio/contract/engine/pdf-tools';
import type { CallContext } from '../../page/context';

/** Serves the call of this name. */
export type Tool<Name extends keyof PdfToolCalls> = (
  params: ParamsOf<PdfToolCalls[Name]>,
  context: CallContext,
) => Promise<ResultOf<PdfToolCalls[Name]>>;

const FILES_AT_ONCE = 4;

/** Works through files with progress, so that some cross the channel while another is being worked on. */
export async function fewAtOnce<Item, Result>(
  context: CallContext,
  items: Item[],
  work: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += FILES_AT_ONCE) {
    context.progress(start, items.length);
    const few = items.slice(start, start + FILES_AT_ONCE);
    results.push(...(await Promise.all(few.map((item, offset) => work(item, start + offset)))));
  }
  return results;
}
