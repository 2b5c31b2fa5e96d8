import { takeIn } from '@folio/app/src/documents/import';
import type { CallEngine } from '@folio/app/src/engine/calls';
import type { EnginePage } from '@folio/app/src/engine/engine-page';
import { answerRecognition } from '@folio/app/src/engine/recognition';
import type { Folio } from '@folio/app/src/shell/folio';
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { fetchSamples } from '../samples/add-samples';
import { ENGINE_STEPS, type Samples } from './engine-steps';
import { SERVICE_STEPS } from './service-steps';

export interface StepResult {
  name: string;
  ms: number;
  failure?: string;
}

export async function runSelfTest(
  folio: Folio,
  page: EnginePage,
  report: (result: StepResult) => void,
): Promise<void> {
  const { storage, services } = folio;
  const call: CallEngine = (engine, method, params, options) =>
    page.call(engine, method, params, { answers: [answerRecognition(services)], ...options });

  async function time(name: string, step: (folder: string) => Promise<boolean>): Promise<void> {
    const start = Date.now();
    const failure = await storage
      .inScratch(step)
      .then((isRight) => (isRight ? undefined : 'Not as expected'), String);
    page.end();
    report({ name, ms: Date.now() - start, failure });
  }

  await storage.inScratch(async (sampleFolder) => {
    const files = await Promise.all(
      (await fetchSamples(folio)).map((sample) => takeIn(folio, sample, sampleFolder)),
    );
    const samples = Object.fromEntries(
      files.map(({ path, extension }) => [extension, { ...inputFile(path), extension }]),
    ) as Samples;
    for (const [name, step] of Object.entries(SERVICE_STEPS))
      await time(name, (folder) => step(folio, { folder, photo: samples.jpg.path }));
    for (const [name, step] of Object.entries(ENGINE_STEPS))
      await time(name, (folder) => step({ call, samples, out: outputFolder(folder) }));
  });
}
