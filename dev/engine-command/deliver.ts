import { existsSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Copies results into `folder` as "a.pdf", "a-2.pdf" and so on. Nothing that is there is overwritten. */
export async function deliver(results: string[], folder: string, stem: string): Promise<string[]> {
  await mkdir(folder, { recursive: true });
  const delivered: string[] = [];
  let count = 1;
  for (const result of results) {
    const target = (): string =>
      path.join(folder, `${stem}${count > 1 ? `-${count}` : ''}${path.extname(result)}`);
    while (existsSync(target())) count++;
    delivered.push(target());
    await copyFile(result, target());
  }
  return delivered;
}
