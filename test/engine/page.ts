// The built engine page in Chromium, for tests that need a canvas, a worker or the DOM.
import { inputFile, outputFolder, type DocumentFile } from '@folio/contract/engine/files';
import type { Extension } from '@folio/contract/formats';
import { nodeFiles } from '@folio/dev/node/files';
import { HeadlessPage } from '@folio/dev/node/headless-page';
import { writeFileSync } from 'node:fs';
import { browser } from '../browser';
import { tempFolder } from '../temp-folder';

export { PLAIN_APPEARANCE as appearance } from '@folio/dev/stand-ins/appearance';

const surfaces: HeadlessPage[] = [];
let jobs: HeadlessPage | undefined;

afterEach(() => surfaces.splice(0).forEach((page) => page.end()));
afterAll(() => jobs?.end());

/** The job page, which a file's tests share. */
export async function jobPage() {
  const chromium = await browser();
  return (jobs ??= new HeadlessPage(chromium, nodeFiles('/'), 'jobs'));
}

/** A visible page at phone size, for one test. */
export async function surfacePage() {
  const page = new HeadlessPage(await browser(), nodeFiles('/'), 'surface');
  surfaces.push(page);
  return page;
}

export function documentFile(
  extension: Extension,
  content: Uint8Array | string,
  password?: string,
): DocumentFile {
  const path = `${tempFolder()}/file.${extension}`;
  writeFileSync(path, content);
  return { ...inputFile(path), extension, password };
}

export const emptyOutput = () => outputFolder(tempFolder());

export { answer } from '@folio/app/src/engine/calls';
