import type { Selection } from '@folio/contract/engine/viewer';
import type { ComponentType, PropsWithChildren } from 'react';
import type { Document } from '../documents/document';
import type { Translate } from '../i18n/i18n';
import type { IconShape } from '../ui/Icon';
import type { ColorName } from '../ui/theme';
import type { Folio } from './folio';
import type { Navigation, Routes, ScreenProps } from './routes';

interface ActionContext {
  folio: Folio;
  navigation: Navigation;
}

export interface Action<Subject> {
  icon: IconShape;
  /** The icon's colour in a sheet, if it is a format's. */
  color?: ColorName;
  label: (t: Translate) => string;
  /** A line under the label, where the action stands in a sheet. */
  detail?: (t: Translate) => string;
  /** A failure is shown to the user. */
  run: (context: ActionContext & Subject) => unknown;
}

/** Offered in the Viewer's toolbar. Those of the `tools` group are also offered in the Library. */
export interface DocumentAction extends Action<{ document: Document; page?: number; selection?: Selection }> {
  /** `edit` and `translate` are buttons. `tools` and `ai` each open a sheet, and `menu` is the header's. */
  group: 'edit' | 'tools' | 'translate' | 'ai' | 'menu';
  appliesTo: (document: Document) => boolean;
}

/** Offered in the Library's toolbar. */
export interface LibraryAction extends Action<object> {
  /** `scan` and `header` are buttons. `create` and `tools` each open a sheet. */
  group: 'scan' | 'create' | 'tools' | 'header';
}

/** Offered while several Documents are selected in the Library. */
export interface SelectionAction extends Action<{ documents: Document[] }> {
  appliesTo: (documents: Document[]) => boolean;
}

/** What a folder in `features/` adds to the app. */
export interface Feature {
  screens?: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  documentActions?: DocumentAction[];
  libraryActions?: LibraryAction[];
  selectionActions?: SelectionAction[];
  /** A `Section` of the Settings screen. */
  SettingsSection?: ComponentType;
  /** Lives as long as the app, beside the screens: for a sheet that any screen can call up, or work that starts at launch. */
  Resident?: ComponentType;
  /** Goes around all screens and sheets, so that it can cover them. */
  Frame?: ComponentType<PropsWithChildren>;
}
