import type { ResultOf } from '@folio/contract/engine/define';
import {
  translateEngine,
  translateMarkup,
  type TranslateCalls,
  type TranslationRequest,
} from '@folio/contract/engine/translate';
import { hasCode } from '@folio/contract/errors';
import type { Pack } from '@folio/contract/relay/packs';
import { answer } from '../../engine/calls';
import type { JobTools } from '../../jobs/job';
import { filesOf, type Packs } from './packs';

/** How the engine gets its translations. */
export type Method = (
  request: TranslationRequest,
  tools: JobTools,
) => Promise<ResultOf<TranslateCalls['translate']>>;

/** A file that turns out to be damaged is removed, and the next try downloads it again. */
export function withPacks(store: Packs, packs: Pack[]): Method {
  return async (request, tools) => {
    await store.install(packs, { ...tools, report: () => {} });
    try {
      return await tools.call(translateEngine, 'translate', { ...request, packs: packs.map(filesOf) });
    } catch (error) {
      if (hasCode(error, 'packDamaged')) for (const pack of packs) await store.discardDamaged(pack, tools);
      throw error;
    }
  };
}

export function withAnswers(translate: (texts: string[]) => Promise<string[]>): Method {
  const answers = [answer(translateMarkup, ({ texts }) => translate(texts))];
  return (request, { call }) => call(translateEngine, 'translate', request, { answers });
}
