import { strings } from '../strings';

export const convert = strings({
  en: {
    title: 'Convert',
    detail: 'To PDF, Word, Excel, images or text',
    running: 'Converting…',
    to: 'Convert to',
    targets: { pdf: 'PDF', docx: 'Word', xlsx: 'Excel', jpg: 'JPEG images', png: 'PNG images', txt: 'Text' },
    keeps: {
      pdf: 'The pages as they look, with selectable text and links',
      pdfFrom: {
        image: 'A page for each picture, in its full quality',
        xlsx: 'The sheets as they print, with no column cut off',
        txt: 'A4 pages that keep lines and columns',
      },
      docx: 'Editable text with headings, lists, tables and pictures',
      docxFrom: {
        image: 'The recognised text and tables, editable',
        xlsx: 'Each sheet as a table, without formulas and charts',
        txt: 'Each line as a paragraph',
      },
      xlsx: 'Only the tables, with real numbers and dates',
      jpg: 'A picture of each page, small enough to send',
      png: 'A lossless picture of each page',
      txt: 'Only the words, in reading order',
    },
    recognition: {
      text: 'Scans and photos are read on this phone. Check their numbers against the original.',
      cells:
        'Cells that were read from a scan or a photo are marked yellow. Check them against the original.',
    },
    sheets: 'Sheets',
    hiddenStaysOut: 'Hidden sheets, rows and columns stay out.',
    orderHint: 'The pictures become one document, in this order. Hold one to drag it into place.',
    pageLabel: 'page {{page}}',
    unprotected: {
      title: 'Convert without a password?',
      message:
        'Images and text files can’t be protected. Anyone who gets them can read them. The original stays protected.',
    },
    outOfDate: {
      title_one: '1 cell is out of date',
      title_other: '{{count}} cells are out of date',
      message:
        'Folio can’t recalculate {{cells}}. Such values are struck through or shown as “?”. Saving the workbook in Excel brings them up to date.',
    },
    print: {
      preparing: 'Preparing to print…',
      unprotectedTitle: 'Print without the password?',
      unprotectedMessage:
        'The print service needs an unprotected copy. Folio deletes it when the print dialog closes.',
    },
  },
  de: {
    title: 'Umwandeln',
    detail: 'In PDF, Word, Excel, Bilder oder Text',
    running: 'Wird umgewandelt …',
    to: 'Umwandeln in',
    targets: { pdf: 'PDF', docx: 'Word', xlsx: 'Excel', jpg: 'JPEG-Bilder', png: 'PNG-Bilder', txt: 'Text' },
    keeps: {
      pdf: 'Die Seiten, wie sie aussehen, mit kopierbarem Text und Links',
      pdfFrom: {
        image: 'Eine Seite je Bild, in voller Qualität',
        xlsx: 'Die Blätter wie im Druck, ohne abgeschnittene Spalten',
        txt: 'A4-Seiten, auf denen Zeilen und Spalten bleiben',
      },
      docx: 'Bearbeitbarer Text mit Überschriften, Listen, Tabellen und Bildern',
      docxFrom: {
        image: 'Erkannter Text und Tabellen, bearbeitbar',
        xlsx: 'Jedes Blatt als Tabelle, ohne Formeln und Diagramme',
        txt: 'Jede Zeile als Absatz',
      },
      xlsx: 'Nur die Tabellen, mit echten Zahlen und Datumswerten',
      jpg: 'Ein Bild je Seite, klein genug zum Versenden',
      png: 'Ein verlustfreies Bild je Seite',
      txt: 'Nur der Wortlaut, in Lesereihenfolge',
    },
    recognition: {
      text: 'Scans und Fotos werden auf diesem Telefon gelesen. Prüfen Sie ihre Zahlen am Original.',
      cells:
        'Zellen, die aus einem Scan oder Foto gelesen wurden, sind gelb markiert. Prüfen Sie sie am Original.',
    },
    sheets: 'Blätter',
    hiddenStaysOut: 'Ausgeblendete Blätter, Zeilen und Spalten werden nicht übernommen.',
    orderHint:
      'Die Bilder werden in dieser Reihenfolge zu einem Dokument. Halten Sie eines, um es an seinen Platz zu ziehen.',
    pageLabel: 'Seite {{page}}',
    unprotected: {
      title: 'Ohne Passwort umwandeln?',
      message:
        'Bilder und Textdateien lassen sich nicht schützen. Wer sie erhält, kann sie lesen. Das Original bleibt geschützt.',
    },
    outOfDate: {
      title_one: '1 Zelle ist nicht aktuell',
      title_other: '{{count}} Zellen sind nicht aktuell',
      message:
        'Folio kann {{cells}} nicht neu berechnen. Solche Werte erscheinen durchgestrichen oder als „?“. Wenn Sie die Mappe in Excel speichern, sind sie wieder aktuell.',
    },
    print: {
      preparing: 'Druck wird vorbereitet …',
      unprotectedTitle: 'Ohne Passwort drucken?',
      unprotectedMessage:
        'Der Druckdienst braucht eine ungeschützte Kopie. Folio löscht sie, sobald der Druckdialog geschlossen ist.',
    },
  },
});
