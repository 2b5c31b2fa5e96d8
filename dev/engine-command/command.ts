import type { CallEngine } from '@folio/app/src/engine/calls';
import { answerRecognition } from '@folio/app/src/engine/recognition';
import { documentEngine } from '@folio/contract/engine/document';
import { inputFile, outputFolder, type DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import * as v from 'valibot';
import { launchChromium } from '../node/chromium';
import { nodeFiles } from '../node/files';
import { HeadlessPage } from '../node/headless-page';
import { nodeTesseract } from '../node/tesseract';
import { deliver } from './deliver';
import { failureReply, type Reply } from './reply';
import type { VerbResult } from './verb';
import * as verbs from './verbs';

const requestSchema = v.object({
  do: v.picklist(Object.keys(verbs) as (keyof typeof verbs)[]),
  files: v.optional(v.array(v.string()), []),
  out: v.optional(v.string(), '.'),
  password: v.optional(v.string()),
});

/** Runs the engines on this computer's files, through the calls that the app makes. */
export class EngineCommand {
  private readonly files = nodeFiles(process.cwd());
  private readonly tesseract = nodeTesseract();
  readonly jobPage: HeadlessPage;

  static async start(): Promise<EngineCommand> {
    return new EngineCommand(await launchChromium());
  }

  private constructor(readonly browser: Browser) {
    this.jobPage = new HeadlessPage(browser, this.files, 'jobs');
  }

  async run(request: unknown): Promise<Reply> {
    const startedAt = performance.now();
    const scratch = await mkdtemp(path.join(tmpdir(), 'folio-'));
    const surface = new HeadlessPage(this.browser, this.files, 'surface');
    try {
      const result = await this.perform(request, scratch, surface.call);
      return { ok: true, ...result, ms: Math.round(performance.now() - startedAt) };
    } catch (error) {
      return failureReply(error);
    } finally {
      surface.end();
      await rm(scratch, { recursive: true });
    }
  }

  async stop(): Promise<void> {
    this.jobPage.end();
    await Promise.all([this.tesseract.stop(), this.browser.close()]);
  }

  /** Like a job in the app, every verb may have text recognised. */
  private readonly call: CallEngine = (engine, method, params, options) => {
    const recognition = answerRecognition({ textRecognizer: this.tesseract });
    const answers = [...(options?.answers ?? []), recognition];
    return this.jobPage.call(engine, method, params, { ...options, answers });
  };

  private async perform(request: unknown, scratch: string, callSurface: CallEngine): Promise<VerbResult> {
    const { do: name, files: paths, out, password } = v.parse(requestSchema, request);
    const files = await Promise.all(paths.map((file) => this.open(file, password)));
    const result = await verbs[name](request, {
      get file() {
        return v.parse(v.custom<DocumentFile>(Boolean, `${name} needs a file in "files".`), files[0]);
      },
      files,
      out: outputFolder(scratch),
      call: this.call,
      callSurface,
    });
    if (!result.files) return result;
    return { ...result, files: await deliver(result.files, out, path.parse(paths[0] ?? name).name) };
  }

  /** Does what importing a file and entering its password do. */
  private async open(name: string, password: string | undefined): Promise<DocumentFile> {
    const file = inputFile(name);
    const identify = async (attempt?: string): Promise<DocumentFile & { encrypted: boolean }> => {
      const identity = await this.jobPage.call(documentEngine, 'identify', { file, name, password: attempt });
      if (identity.kind !== 'document')
        throw new FolioError('unknownFormat', 'Only a phone converts this photo.');
      return { ...file, extension: identity.extension, encrypted: identity.encrypted, password: attempt };
    };
    const found = await identify();
    if (!found.encrypted) return found;
    if (!password) throw new FolioError('needsPassword');
    return identify(password);
  }
}
