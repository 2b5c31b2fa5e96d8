import { createHmac, randomUUID } from 'node:crypto';
import {
  AI_FEATURES,
  aiRequestSchema,
  CONSENT_VERSION,
  jobIdSchema,
  maxChunksOf,
  type AiFeature,
  type AiRequest,
} from '@folio/contract/relay/ai-requests';
import { sizeOf, unitsOf } from '@folio/contract/relay/cost';
import { Hono } from 'hono';
import { authenticate } from '../caller';
import type { ChunkClaim } from '../quota/job';
import { cancelJob, underQuota } from '../quota/ledger';
import { badRequest, parseBody, parseInput, Refusal } from '../refusal';
import type { RelayServices } from '../services';
import { askerOf } from './model';
import { prepareTask } from './tasks';

export function aiRoutes(services: RelayServices): Hono {
  const routes = new Hono();

  for (const feature of AI_FEATURES) {
    routes.post(`/ai/${feature}`, async (context) => {
      const ask = askerOf(services.model, context.req.raw.signal);
      const request = await parseBody(aiRequestSchema, context);
      const caller = authenticate(context, request.installId, services.settings);
      if (request.consentVersion !== CONSENT_VERSION) throw new Refusal('needsConsent');

      const task = prepareTask(feature, request);
      const claim = claimOf(feature, request, caller.secret);
      return context.json(await underQuota(services, caller, claim, () => task(ask)));
    });
  }

  routes.delete('/ai/jobs/:id', async (context) => {
    const { installId } = authenticate(context, context.req.query('installId'), services.settings);
    await cancelJob(services, { installId, id: parseInput(jobIdSchema, context.req.param('id')) });
    return context.body(null, 204);
  });

  return routes;
}

function claimOf(feature: AiFeature, { text, params }: AiRequest, secret: string): ChunkClaim {
  const { job = { id: randomUUID(), chunk: 0, chunks: 1 }, ...options } = params;
  if (job.chunks > maxChunksOf(feature)) throw badRequest('params.job has too many chunks');

  const size = sizeOf(text, options.markup === true);
  // A job that is taken up again can arrive at another glossary for the same chunk.
  const content = JSON.stringify([text, { ...options, glossary: undefined }]);
  return {
    feature,
    size,
    jobId: job.id,
    index: job.chunk,
    chunkCount: job.chunks,
    units: job.units ?? unitsOf(feature, [size]),
    fingerprint: createHmac('sha256', secret).update(content).digest('base64url'),
  };
}
