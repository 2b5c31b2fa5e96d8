import type { Progress } from '@folio/contract/engine/define';
import { outputFolder } from '@folio/contract/engine/files';
import { FolioError, toFailure } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import { createStore } from 'zustand/vanilla';
import type { Document } from '../documents/document';
import type { Library } from '../documents/library';
import type { Answer } from '../engine/calls';
import type { EnginePage } from '../engine/engine-page';
import type { Device } from '../services/device';
import { createQueue } from '../storage/queue';
import type { Storage } from '../storage/storage';
import type { BackgroundWork } from './background';
import type { Job, JobRequest, JobTools } from './job';

const HEAVY_JOB_MS = 3000;
const HEAVY_JOB_BYTES = 10 * MEGABYTE;

interface RunnerParts {
  library: Library;
  storage: Storage;
  jobPage: Pick<EnginePage, 'call' | 'releaseMemory'>;
  background: BackgroundWork;
  device: Pick<Device, 'keepAwake'>;
  /** What any job's engine may ask of the app. */
  answers: Answer[];
  locale: () => string;
}

/** Runs jobs one at a time. A job gives all of its Documents or none, and leaves no other file. */
export class JobRunner {
  readonly state = createStore<{ jobs: Job[] }>(() => ({ jobs: [] }));
  private readonly controllers = new Map<string, AbortController>();
  private readonly inTurn = createQueue();

  constructor(private readonly parts: RunnerParts) {}

  /** Resolves with the new Documents. A cancelled job fails with `cancelled`. */
  async run(request: JobRequest): Promise<Document[]> {
    const { kind, title, inputs, params = {} } = request;
    const id = this.parts.storage.newId();
    const controller = new AbortController();
    const inputIds = inputs.map((input) => input.id);
    const job: Job = { id, kind, title, inputIds, params, status: 'queued', progress: 0, outputIds: [] };
    this.controllers.set(id, controller);
    this.state.setState(({ jobs }) => ({ jobs: [...jobs, job] }));

    const resumeBackground = this.parts.background.pause();
    try {
      const outputs = await this.inTurn(() =>
        this.parts.device.keepAwake(() => this.perform(id, request, controller.signal)),
      );
      this.change(id, { status: 'done', progress: 1, outputIds: outputs.map((output) => output.id) });
      return outputs;
    } catch (error) {
      const reason = controller.signal.aborted ? new FolioError('cancelled') : error;
      const { code } = toFailure(reason);
      this.change(id, code === 'cancelled' ? { status: 'cancelled' } : { status: 'failed', error: code });
      throw reason;
    } finally {
      this.controllers.delete(id);
      resumeBackground();
    }
  }

  cancel(id: string): void {
    this.controllers.get(id)?.abort();
  }

  private async perform(id: string, request: JobRequest, signal: AbortSignal): Promise<Document[]> {
    const { library, storage, jobPage } = this.parts;
    const inputBytes = request.inputs.reduce((sum, input) => sum + input.sizeBytes, 0);
    const startedAt = Date.now();
    if (signal.aborted) throw new FolioError('cancelled');
    this.change(id, { status: 'running' });
    try {
      await storage.requireRoom(inputBytes);
      return await storage.inScratch(async (folder) => {
        const results = await request.work(this.toolsFor(id, request, folder, signal));
        if (signal.aborted) throw new FolioError('cancelled');
        return library.addAllOrNone(results, request.inputs);
      });
    } finally {
      const wasHeavy = inputBytes > HEAVY_JOB_BYTES || Date.now() - startedAt > HEAVY_JOB_MS;
      if (wasHeavy || signal.aborted) jobPage.releaseMemory();
    }
  }

  private toolsFor(id: string, { describeStep }: JobRequest, folder: string, signal: AbortSignal): JobTools {
    const report = (progress: Progress): void =>
      this.change(id, {
        progress: progress.done / Math.max(1, progress.total),
        step: describeStep?.(progress),
      });
    return {
      out: outputFolder(folder),
      locale: this.parts.locale(),
      signal,
      report,
      call: (engine, method, params, options) => {
        const answers = [...(options?.answers ?? []), ...this.parts.answers];
        return this.parts.jobPage.call(engine, method, params, {
          signal,
          onProgress: report,
          ...options,
          answers,
        });
      },
    };
  }

  private change(id: string, changes: Partial<Job>): void {
    this.state.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)),
    }));
  }
}
