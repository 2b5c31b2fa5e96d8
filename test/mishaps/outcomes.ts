// Runs something that the user does again and again, with a mishap at each of its writes in turn.
import { folderOf } from '@folio/app/src/documents/document';
import { Draft } from '@folio/app/src/editing/draft';
import { readSignatures } from '@folio/app/src/features/annotate/signatures';
import { scanOf } from '@folio/app/src/features/scanner/use-scan';
import { createFolio } from '@folio/app/src/shell/folio';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { filesIn } from '../app/disk';
import { tempFolder } from '../temp-folder';
import { failingDisk, type Mishap } from './failing-disk';
import { textEngine } from './text-engine';

interface Phone {
  root: string;
  index: Map<string, string>;
}

export type App = Awaited<ReturnType<typeof launch>>;
type Action = (app: App) => Promise<unknown>;

// An app whose writes fail says so.
beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

/** The real app without its screens. It closes every dialog, and `told` has the gist of each. */
async function launch({ root, index }: Phone) {
  const disk = failingDisk(root, index);
  const told = new Set<string>();
  const services = {
    files: disk.files,
    keyValues: disk.keyValues,
    device: { locales: () => ['en-US'], randomUuid: randomUUID, keepAwake: (work) => work() },
    dialogs: { ask: async ({ message }) => void told.add(message.split('\n').at(-1).split('.')[0]) },
    billing: () => undefined,
    inbox: {},
  };
  const folio = createFolio(services, []);
  Object.assign(folio.jobPage, { call: textEngine(disk.files) });
  await Promise.all([folio.library.load(), folio.storage.sweep(), scanOf(folio).load()]);
  return Object.assign(folio, { disk, told });
}

export const emptyPhone = (): Phone => ({ root: tempFolder(), index: new Map() });

/** The phone after the user has done this without a mishap. */
export async function phoneAfter(action: Action, phone = emptyPhone()) {
  await action(await launch(phone));
  return phone;
}

/** All that the next launch finds, in words. A file that belongs to nothing is named by its path. */
export async function contentsOf(phone: Phone) {
  const app = await launch(phone);
  const { readText } = app.storage.files;
  const found: string[] = [];
  const pathsInUse = ['signatures.json', 'scan/session.json'];

  for (const document of app.library.documents.toReversed()) {
    const draft = await new Draft(app.storage, document, wordEditorEngine.name).find();
    found.push(
      `${document.deletedAt ? 'deleted ' : ''}${document.name}: ${await readText(document.localPath)}`,
    );
    if (draft) found.push(`draft: ${await readText(draft.path)}`);
    pathsInUse.push(folderOf(document));
  }
  for (const { imagePath } of scanOf(app).pages) {
    found.push(`page: ${await readText(imagePath)}`);
    pathsInUse.push(path.dirname(imagePath));
  }
  for (const { svgPath } of await readSignatures(app.storage)) found.push(`signature: ${svgPath}`);

  const strayFiles = filesIn(phone.root).filter((file) => !pathsInUse.some((used) => file.startsWith(used)));
  return [...found, ...strayFiles].join(', ') || 'nothing';
}

/** The first run is struck at its first write, the second at its second, and the last one not at all. */
export async function* runsStruckBy(mishap: Mishap, before: Phone, action: Action) {
  for (let writes = 0, wasStruck = true; wasStruck; writes++) {
    const phone = { root: tempFolder(), index: new Map(before.index) };
    cpSync(before.root, phone.root, { recursive: true });
    const app = await launch(phone);
    app.disk.strikeAfter(writes, mishap);
    await action(app).catch(app.showError);
    wasStruck = app.disk.hasStruck();
    yield { phone, told: [...app.told] };
  }
}

/** Each different thing that a launch can find after the app has died during `action`. */
export async function afterEachDeath(before: Phone, action: Action) {
  const outcomes = new Set<string>();
  for (const mishap of ['death', 'deathMidway'] as const) {
    for await (const { phone } of runsStruckBy(mishap, before, action)) outcomes.add(await contentsOf(phone));
  }
  return [...outcomes];
}

/** The same for a disk that fills up, with what the user was told in brackets. */
export async function afterEachFullDisk(before: Phone, action: Action) {
  const outcomes = new Set<string>();
  for await (const { phone, told } of runsStruckBy('fullDisk', before, action)) {
    outcomes.add([await contentsOf(phone), ...told.map((sentence) => `(${sentence})`)].join(' '));
  }
  return [...outcomes];
}

export const TOLD_OF_FULL_DISK = '(The phone’s storage is full)';
