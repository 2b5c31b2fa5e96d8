import { strings } from '../strings';

export const viewer = strings({
  en: {
    ai: 'AI',
    pages: 'Pages',
    goToPage: 'Go to page',
    pageNumber: 'Page number, 1 to {{pageCount}}',
    bookmarks: 'Bookmarks',
    sheets: 'Sheets',
    readingView: 'Reading view',
    print: 'Print',
    linkTitle: 'Open this link outside Folio?',
    unsafeLinkTitle: 'Folio opens only web, mail and phone links',
    copyLink: 'Copy address',
  },
  de: {
    ai: 'KI',
    pages: 'Seiten',
    goToPage: 'Gehe zu Seite',
    pageNumber: 'Seitenzahl, 1 bis {{pageCount}}',
    bookmarks: 'Lesezeichen',
    sheets: 'Blätter',
    readingView: 'Leseansicht',
    print: 'Drucken',
    linkTitle: 'Diesen Link außerhalb von Folio öffnen?',
    unsafeLinkTitle: 'Folio öffnet nur Web-, Mail- und Telefon-Links',
    copyLink: 'Adresse kopieren',
  },
});
