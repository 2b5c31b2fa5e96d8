import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folders: string[] = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true, maxRetries: 3 })));

/** An empty folder that is removed after the file's tests. */
export function tempFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'folio-test-'));
  folders.push(folder);
  return folder;
}
