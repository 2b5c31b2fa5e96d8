import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import type { Document } from './document';

/** The Documents that are not in Recently deleted, newest first. */
export function useDocuments(): Document[] {
  const documents = useStore(useFolio().library.state, (state) => state.documents);
  return useMemo(() => documents.filter((document) => !document.deletedAt), [documents]);
}

/** In the order of `ids`, without those that have been deleted. */
export function useDocumentsWithIds(ids: string[]): Document[] {
  const all = useDocuments();
  return ids.flatMap((id) => all.find((document) => document.id === id) ?? []);
}

/** The Document that a screen was opened for. If it is deleted meanwhile, the screen keeps what it last saw. */
export function useDocument(id: string): Document {
  const { library } = useFolio();
  const lastSeen = useRef<Document>(undefined);
  lastSeen.current = useStore(library.state, () => library.find(id)) ?? lastSeen.current;
  if (!lastSeen.current) throw new Error(`There is no Document ${id}.`);
  return lastSeen.current;
}
