import { MAX_RESENDS, RESEND_WINDOW_MS, type AiFeature } from '@folio/contract/relay/ai-requests';
import { unitsOf, type TextSize } from '@folio/contract/relay/cost';
import { badRequest, Refusal } from '../refusal';

/** Longer than the slowest model call: two attempts of 60 seconds with 5 between. */
const HOLD_MS = 3 * 60 * 1000;

/** What a request says about its job, and what the relay measured of its text. */
export interface ChunkClaim {
  jobId: string;
  feature: AiFeature;
  units: number;
  chunkCount: number;
  index: number;
  size: TextSize;
  /** Equal for a resend and for nothing else. It is keyed with the caller's secret, which is never stored. */
  fingerprint: string;
}

interface ChunkRecord {
  size: TextSize;
  fingerprint: string;
  firstSentAtMs: number;
  resends: number;
  isAnswered: boolean;
}

export interface Job {
  installId: string;
  id: string;
  feature: AiFeature;
  month: string;
  status: 'open' | 'counted' | 'cancelled';
  /** As claimed while the job is open, and as measured once it is counted. */
  units: number;
  chunkCount: number;
  chunks: Record<number, ChunkRecord>;
  /** Until then no other job can take an open job's units. */
  heldUntil: Date;
}

export function newJob(installId: string, claim: ChunkClaim, month: string, now: Date): Job {
  const { jobId: id, feature, units, chunkCount } = claim;
  return { installId, id, feature, units, chunkCount, month, status: 'open', chunks: {}, heldUntil: now };
}

/** Whether the job's units are neither counted nor held, so that the quota has to be asked for them. */
export function needsUnits(job: Job, now: Date): boolean {
  return job.status === 'open' && job.heldUntil <= now;
}

/** Notes that a chunk goes to the model, or throws if it may not. */
export function withChunkSent(job: Job, claim: ChunkClaim, now: Date): Job {
  if (job.status === 'cancelled') throw new Refusal('jobClosed');
  if (claim.feature !== job.feature || claim.chunkCount !== job.chunkCount) {
    throw badRequest('params.job differs from how this job began');
  }
  const chunks = { ...job.chunks, [claim.index]: recordOfSending(job.chunks[claim.index], claim, now) };
  if (measuredUnits({ ...job, chunks }) > job.units)
    throw badRequest('The text costs more than params.job.units');
  return { ...job, chunks, heldUntil: new Date(now.getTime() + HOLD_MS) };
}

/** Notes a chunk's success. The last one makes the job count. */
export function withChunkAnswered(job: Job, index: number): Job {
  const chunk = job.chunks[index];
  if (job.status === 'cancelled' || !chunk) throw new Refusal('jobClosed');

  const chunks = { ...job.chunks, [index]: { ...chunk, isAnswered: true } };
  const isComplete = Object.values(chunks).filter(({ isAnswered }) => isAnswered).length === job.chunkCount;
  return isComplete ? { ...job, chunks, status: 'counted', units: measuredUnits(job) } : { ...job, chunks };
}

function recordOfSending(
  earlier: ChunkRecord | undefined,
  { size, fingerprint }: ChunkClaim,
  now: Date,
): ChunkRecord {
  if (!earlier) return { size, fingerprint, firstSentAtMs: now.getTime(), resends: 0, isAnswered: false };

  const mayResend =
    earlier.fingerprint === fingerprint &&
    earlier.resends < MAX_RESENDS &&
    now.getTime() - earlier.firstSentAtMs <= RESEND_WINDOW_MS;
  if (!mayResend) throw new Refusal('jobClosed');
  return { ...earlier, resends: earlier.resends + 1 };
}

function measuredUnits({ feature, chunks }: Job): number {
  const sizes = Object.values(chunks).map((chunk) => chunk.size);
  return unitsOf(feature, sizes);
}
