import { strings } from '../strings';

export const archive = strings({
  en: {
    title: 'Backup and moving',
    export: 'Export Library',
    import: 'Import an exported Library',
    explanation:
      'The export is one zip file with all your documents. Whoever has it can read those that have no password, so keep it somewhere safe.',
    exporting: 'Exporting your Library…',
    fileName: 'Folio Library',
    imported_one: '{{count}} document imported',
    imported_other: '{{count}} documents imported',
    nothingTwice: 'Documents that were already in the Library are not added twice.',
  },
  de: {
    title: 'Sichern und umziehen',
    export: 'Bibliothek exportieren',
    import: 'Exportierte Bibliothek importieren',
    explanation:
      'Der Export ist eine Zip-Datei mit all Ihren Dokumenten. Wer sie hat, kann alle ohne Passwort lesen. Bewahren Sie sie daher sicher auf.',
    exporting: 'Bibliothek wird exportiert …',
    fileName: 'Folio-Bibliothek',
    imported_one: '{{count}} Dokument importiert',
    imported_other: '{{count}} Dokumente importiert',
    nothingTwice: 'Dokumente, die schon in der Bibliothek waren, kommen nicht doppelt hinzu.',
  },
});
