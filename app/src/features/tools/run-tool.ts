import type { DocumentFile } from '@folio/contract/engine/files';
import type { Document } from '../../documents/document';
import type { NewDocument } from '../../documents/library';
import { unlockForChange } from '../../documents/pdf-cautions';
import type { JobRequest, JobTools } from '../../jobs/job';
import { runJob } from '../../jobs/run-job';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { showResults, useAppNavigation, type Navigation } from '../../shell/routes';

interface ToolRequest extends Omit<JobRequest, 'inputs' | 'work'> {
  work: (file: DocumentFile, tools: JobTools) => Promise<NewDocument[]>;
}

/** Runs a tool on one Document, after explaining what that would break. Gives nothing if it failed or was cancelled. */
export async function runTool(
  folio: Folio,
  document: Document,
  { work, ...job }: ToolRequest,
): Promise<Document[] | undefined> {
  const leavesPagesAlone = job.kind === 'protect' || job.kind === 'shrink';
  try {
    const file = await unlockForChange(
      folio,
      document,
      leavesPagesAlone ? ['signed'] : ['signed', 'xfaOnly'],
    );
    return await runJob(folio, { ...job, inputs: [document], work: (tools) => work(file, tools) });
  } catch (error) {
    folio.showError(error);
    return undefined;
  }
}

/** Like `runTool`, and opens the result. */
export async function runToolAndShow(
  folio: Folio,
  navigation: Navigation,
  document: Document,
  request: ToolRequest,
): Promise<void> {
  const results = await runTool(folio, document, request);
  if (results) showResults(navigation, results);
}

export function useTool(document: Document): (request: ToolRequest) => Promise<void> {
  const folio = useFolio();
  const navigation = useAppNavigation();
  return (request) => runToolAndShow(folio, navigation, document, request);
}
