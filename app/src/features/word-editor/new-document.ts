import { wordEngine } from '@folio/contract/engine/word';
import type { Document } from '../../documents/document';
import { addBlank } from '../../editing/blank-document';
import { resolveLocale } from '../../i18n/locale';
import type { Folio } from '../../shell/folio';

export function addBlankDocument(folio: Folio): Promise<Document> {
  const { jobPage, preferences, services, t } = folio;
  const { locale } = resolveLocale(preferences.getState().language, services.device.locales());
  return addBlank(folio, t('wordEditor.newName'), (out) =>
    jobPage.call(wordEngine, 'createBlank', { locale, out }),
  );
}
