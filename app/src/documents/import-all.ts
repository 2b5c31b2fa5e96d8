import { describeError } from '../i18n/describe-error';
import type { Translate } from '../i18n/i18n';
import { runJob } from '../jobs/run-job';
import type { IncomingFile } from '../services/exchange';
import type { Folio } from '../shell/folio';
import type { Document } from './document';
import { importFile } from './import';

interface Refusal {
  name: string;
  error: unknown;
}

/** Imports each file that can be opened, and says why the others can't. Cancel keeps those that are already in. */
export async function importAll(folio: Folio, files: IncomingFile[]): Promise<Document[]> {
  if (files.length === 0) return [];
  const { t, inform } = folio;
  const imported: Document[] = [];
  const refusals: Refusal[] = [];

  await runJob(folio, {
    kind: 'import',
    title: t('library.importing'),
    inputs: [],
    work: async ({ report, signal }) => {
      for (const [done, file] of files.entries()) {
        if (signal.aborted) break;
        report({ done, total: files.length });
        await importFile(folio, file).then(
          (document) => imported.push(document),
          (error: unknown) => refusals.push({ name: file.name, error }),
        );
      }
      return [];
    },
  });

  if (refusals.length > 0) await inform(describeRefusals(t, refusals));
  return imported;
}

function describeRefusals(t: Translate, refusals: Refusal[]): { title: string; message: string } {
  const lines = refusals.map(({ name, error }) => `${name}\n${describeError(t, error).message}`.trim());
  const count = refusals.length;
  const title =
    count === 1 ? describeError(t, refusals[0]?.error).title : t('library.severalNotImported', { count });
  return { title, message: lines.join('\n\n') };
}
