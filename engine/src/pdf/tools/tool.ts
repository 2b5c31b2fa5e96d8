import type { ParamsOf, ResultOf } from '@folio/contract/engine/define';
import type { PdfToolCalls } from '@folio/contract/engine/pdf-tools';
import type { CallContext } from '../../page/context';

/** Serves the call of this name. */
export type Tool<Name extends keyof PdfToolCalls> = (
  params: ParamsOf<PdfToolCalls[Name]>,
  context: CallContext,
) => Promise<ResultOf<PdfToolCalls[Name]>>;

/** Some cross the channel while another is being worked on. */
export const FILES_AT_ONCE = 4;
