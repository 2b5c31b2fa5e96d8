import type { Diagram, LabelledDiagram } from '@folio/contract/engine/diagram';
import type { Passage, Selection } from '@folio/contract/engine/viewer';
import type { Meter, PaidTier } from '@folio/contract/relay/tiers';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Document } from '../documents/document';

/** Where a diagram's text comes from. With `isForEditor`, the diagram goes back to the Word editor that is open. */
interface DiagramSource {
  documentId?: string;
  selection?: Selection;
  isForEditor?: boolean;
}

export type Routes = {
  Library: undefined;
  RecentlyDeleted: undefined;
  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
  /** With what a job has just been refused for. */
  Subscription: { meter: Meter; cost: number } | undefined;
  Plans: { tier: PaidTier } | undefined;
  /** Opens at `page`, counted from 1. A `picture` is put on that page, ready to be moved and resized. */
  Annotate: { documentId: string; page?: number; picture?: { dataUri: string; aiGenerated: boolean } };
  /** Opens at the visible sheet `page`, counted from 1. */
  SheetEditor: { documentId: string; page?: number; isNew?: boolean };
  /** One Document, or several pictures. */
  Convert: { documentIds: string[] };
  SortPages: { documentId: string };
  Merge: { documentIds: string[] };
  Split: { documentId: string };
  Shrink: { documentId: string };
  Watermark: { documentId: string };
  Protect: { documentId: string };
  Scanner: undefined;
  ScanReview: undefined;
  ScanRetake: { pageId: string };
  IdCopy: undefined;
  Polish: { documentId: string };
  PolishSuggestions: { documentId: string };
  FinalCheck: { documentId: string };
  Findings: { documentId: string; isPartial: boolean };
  Translate: { documentId: string };
  /** `isNew` shows what a translation that has just been made left untranslated, before it is opened. */
  ParagraphPairs: { documentId: string; isNew?: boolean };
  Slides: undefined;
  SlidesOutline: undefined;
  Diagram: DiagramSource;
  DiagramPreview: DiagramSource & { diagram: Diagram };
  Results: { documentIds: string[] };
  /** Opens at `passage`, or with `query` found, or else where the reader left off. */
  Viewer: { documentId: string; query?: string; passage?: Passage };
  /** Opens at `passage`, or else on `page`. `isNew` marks an empty document that is kept only if it is saved. */
  WordEditor: {
    documentId: string;
    passage?: Passage;
    page?: number;
    isNew?: boolean;
    diagram?: LabelledDiagram;
  };
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** Opens what a job or a save has made. Going back from there leads to the Library. */
export function showResults(navigation: Pick<Navigation, 'dispatch'>, results: Document[]): void {
  const [first, second] = results;
  if (!first) return;
  const route = second
    ? { name: 'Results', params: { documentIds: results.map(({ id }) => id) } }
    : { name: 'Viewer', params: { documentId: first.id } };
  navigation.dispatch((state) =>
    CommonActions.reset({
      index: 1,
      routes: [...state.routes.slice(0, 1).map(({ key, name }) => ({ key, name })), route],
    }),
  );
}
