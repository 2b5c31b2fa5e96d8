import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { moved } from '../ui/list-edits';
import { SortableGrid } from '../ui/SortableGrid';
import type { Document } from './document';
import { DocumentCard } from './DocumentCard';
interface DocumentOrderProps {
  documents: Document[];
  onChange: (ids: string[]) => void;
  header: ReactNode;
  hint?: string;
  footer?: ReactNode;
  /** A control at the end of each card. */
  trailing?: (document: Document) => ReactNode;
}

/** The Documents that a job will join, to drag into order. */
export function DocumentOrder({ documents, onChange, trailing, ...around }: DocumentOrderProps): ReactNode {
  return (
    <SortableGrid
      {...around}
      items={documents}
      keyOf={({ id }) => id}
      layout="rows"
      onMove={(from, to) => onChange(moved(documents, from, to).map(({ id }) => id))}
      renderItem={(document, _, moves) => (
        <DocumentCard
          {...moves}
          document={document}
          leading={<Icon shape={GripVertical} color="mutedText" />}
          trailing={trailing?.(document)}
        />
      )}
    />
  );
}
