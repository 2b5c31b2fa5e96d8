import { hasCode } from '@folio/contract/errors';
import {
  CONSENT_VERSION,
  MAX_RESENDS,
  type AiFeature,
  type GlossaryEntry,
} from '@folio/contract/relay/ai-requests';
import { aiReplySchema, aiResultSchemas, type AiResult, type Usage } from '@folio/contract/relay/ai-results';
import { extendGlossary } from '@folio/contract/relay/glossary';
import * as v from 'valibot';
import type { JobTools } from '../jobs/job';
import type { RelayClient } from '../relay/client';
import type { AiJob } from './ai-job';
import { definedTermsIn } from './defined-terms';

const CHUNKS_IN_FLIGHT = 3;
/** The relay may take two attempts of 60 seconds, with 5 between them. */
const REPLY_TIMEOUT_MS = 135_000;
const PAUSE_MS = 1000;
/** Counted in pauses and not by the clock, because timers stand still while the app is in the background. */
const MAX_OFFLINE_PAUSES = 60;

interface Sending extends Pick<JobTools, 'signal' | 'report'> {
  relay: RelayClient;
  id: string;
}

/** Gives each chunk's result, in order, and the meter's reading once the job is counted. */
export async function sendChunks<Feature extends AiFeature>(
  { feature, chunks, cost }: AiJob<Feature>,
  { relay, id, signal, report }: Sending,
): Promise<{ results: AiResult<Feature>[]; usage: Usage }> {
  const installId = await relay.installId();
  const isTranslation = feature === 'translate';
  const terms = isTranslation ? definedTermsIn(chunks.map(({ text }) => text).join('\n')) : [];
  const waiting = chunks.map((chunk, index) => ({ ...chunk, index }));
  const results: AiResult<Feature>[] = [];
  let glossary: GlossaryEntry[] = [];
  let usage: Usage = { used: 0, limit: 0 };
  let done = 0;

  async function sendNext(): Promise<void> {
    const chunk = waiting.shift();
    if (!chunk) return;
    const job = { id, chunk: chunk.index, chunks: chunks.length, units: cost };
    const params = { ...(isTranslation && { terms, glossary }), ...chunk.params, job };
    const body = { installId, consentVersion: CONSENT_VERSION, text: chunk.text, params };
    const request = {
      method: 'POST',
      path: `/ai/${feature}`,
      body,
      signal,
      timeoutMs: REPLY_TIMEOUT_MS,
    } as const;

    const reply = await withResends(() => relay.ask(request, aiReplySchema));
    const result: AiResult<AiFeature> = v.parse(aiResultSchemas[feature], reply.result);
    results[chunk.index] = result;
    if ('glossary' in result) glossary = extendGlossary(glossary, result.glossary);
    // Replies overtake one another, and the one that counted the job has the highest reading.
    if (reply.usage.used >= usage.used) usage = reply.usage;
    report({ done: ++done, total: chunks.length });
  }

  async function sendUntilNoneWaits(): Promise<void> {
    while (waiting.length > 0) await sendNext();
  }

  // The first chunk of a translation goes alone, since the others need its glossary.
  if (isTranslation) await sendNext();
  await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, sendUntilNoneWaits));
  return { results, usage };
}

/** Rides out a tunnel, and a connection that the system closed while the app was in the background. */
async function withResends<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  let lostReplies = 0;
  let offlinePauses = 0;
  for (;;) {
    try {
      return await send();
    } catch (error) {
      const mayResend = hasCode(error, 'relayUnreachable') && ++lostReplies <= MAX_RESENDS;
      const mayWait = hasCode(error, 'offline') && ++offlinePauses <= MAX_OFFLINE_PAUSES;
      if (!mayResend && !mayWait) throw error;
      await new Promise<void>((resume) => setTimeout(resume, PAUSE_MS));
    }
  }
}
