import type { Document } from '../../documents/document';
import type { DocumentAction } from '../../shell/feature';
import { useFolio } from '../../shell/folio-context';
import { useOffer } from '../../shell/use-offer';
import type { Command } from '../../ui/command';
import type { Viewer } from './use-viewer';

export type CommandsIn = (group: DocumentAction['group']) => Command[];

/** What the app's features offer for the Document on the screen. */
export function useDocumentCommands(document: Document, { view, selection }: Viewer): CommandsIn {
  const offer = useOffer();
  const actions = useFolio().features.flatMap((feature) => feature.documentActions ?? []);
  return (group) =>
    actions
      .filter((action) => action.group === group && action.appliesTo(document))
      .map((action) => offer(action, { document, page: view?.position.page, selection }));
}
