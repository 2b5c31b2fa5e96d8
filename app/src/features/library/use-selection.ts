import { useState } from 'react';
import type { Document } from '../../documents/document';
import { toggled } from '../../ui/list-edits';
import { useBackButton } from '../../ui/use-back-button';

export interface Selection {
  isActive: boolean;
  /** In the order in which they were tapped. */
  documents: Document[];
  has: (document: Document) => boolean;
  toggle: (document: Document) => void;
  set: (documents: Document[]) => void;
  end: () => void;
}

export function useSelection(all: Document[]): Selection {
  const [ids, setIds] = useState<string[]>();
  const byId = new Map(ids && all.map((document) => [document.id, document]));
  const chosen = new Set(ids);
  const has = ({ id }: Document): boolean => chosen.has(id);
  const end = (): void => setIds(undefined);
  useBackButton(ids && end);
  return {
    isActive: ids !== undefined,
    documents: ids?.flatMap((id) => byId.get(id) ?? []) ?? [],
    has,
    toggle: (document) => setIds((now = []) => toggled(now, document.id)),
    set: (documents) => setIds(documents.map(({ id }) => id)),
    end,
  };
}
