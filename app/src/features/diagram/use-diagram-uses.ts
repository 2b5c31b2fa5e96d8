import { diagramEngine } from '@folio/contract/engine/diagram';
import { documentEngine } from '@folio/contract/engine/document';
import { wordEngine } from '@folio/contract/engine/word';
import type { Document } from '../../documents/document';
import { runJob } from '../../jobs/run-job';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import { showResults, useAppNavigation, type Routes } from '../../shell/routes';
import { paragraphBeforeDiagram } from './paragraph-before';

interface DiagramUses {
  insertInto: (document: Document) => Promise<unknown>;
  saveAsImage: () => Promise<void>;
}

export function takesDiagrams({ format }: Document): boolean {
  return format === 'docx' || format === 'pdf';
}

export function useDiagramUses({
  diagram,
  documentId,
  selection,
  isForEditor,
}: Routes['DiagramPreview']): DiagramUses {
  const folio = useFolio();
  const { t, library, passwords, jobPage, confirm } = folio;
  const navigation = useAppNavigation();
  const runAndShow = useJob();
  const labelled = { diagram, label: t('aiLabel') };
  const name = t(`diagram.types.${diagram.type}`);
  const selectionIn = ({ id }: Document): typeof selection => (id === documentId ? selection : undefined);

  async function insertIntoPdf(document: Document): Promise<void> {
    const picture = { dataUri: await jobPage.call(diagramEngine, 'toDataUri', labelled), aiGenerated: true };
    navigation.navigate('Annotate', { documentId: document.id, page: selectionIn(document)?.page, picture });
  }

  async function insertIntoWord(document: Document): Promise<void> {
    if (isForEditor)
      return navigation.popTo('WordEditor', { documentId: document.id, diagram: labelled }, { merge: true });
    const file = await passwords.unlock(document);
    await runAndShow({
      kind: 'diagram',
      title: t('diagram.inserting'),
      inputs: [document],
      work: async ({ call, out }) => {
        const afterParagraph = paragraphBeforeDiagram(
          await call(documentEngine, 'listParagraphs', { file }),
          selectionIn(document),
        );
        const picture = { dataUri: await call(diagramEngine, 'toDataUri', labelled) };
        const copy = await call(wordEngine, 'insertPicture', {
          file,
          picture,
          afterParagraph,
          description: labelled.label,
          out,
        });
        return [
          { name: library.nameForCopy(document, t('editing.copyLabel')), file: copy, aiGenerated: true },
        ];
      },
    });
  }

  const confirmLosingProtection = (): Promise<boolean> =>
    confirm({
      title: t('diagram.unprotectedTitle'),
      message: t('diagram.unprotectedMessage'),
      action: t('save'),
    });

  async function saveAsImage(): Promise<void> {
    const source = library.find(documentId);
    if (source?.encrypted && !(await confirmLosingProtection())) return;
    const [image] =
      (await runJob(folio, {
        kind: 'diagram',
        title: t('diagram.drawing'),
        inputs: source ? [source] : [],
        work: async ({ call, out }) => {
          const file = await call(diagramEngine, 'writePng', { ...labelled, out });
          return [{ name: source ? library.nameForCopy(source, name) : name, file, aiGenerated: true }];
        },
      })) ?? [];
    if (!image) return;
    // The editor under this screen may hold unsaved work, so it stays.
    if (isForEditor) navigation.push('Viewer', { documentId: image.id });
    else showResults(navigation, [image]);
  }

  return {
    insertInto: (document) =>
      document.format === 'pdf' ? insertIntoPdf(document) : insertIntoWord(document),
    saveAsImage,
  };
}
