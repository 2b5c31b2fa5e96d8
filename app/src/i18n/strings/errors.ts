import type { ErrorCode } from '@folio/contract/errors';
import { strings } from '../strings';

export const errors = strings<Record<ErrorCode, string>>({
  en: {
    fileTooLarge: 'It is larger than 200 MB. Ask for a smaller version, or split it on a computer.',
    fileEmpty: 'It is empty. Download it or ask for it again.',
    fileCorrupt: 'It is damaged or was cut off. Download it or ask for it again.',
    fileUnreadable: 'It could not be read from the phone’s storage. Import it again.',
    oldOfficeFormat:
      'It is in an old Office format (.doc, .xls, .ppt or .rtf). Save it as .docx, .xlsx or .pptx first.',
    unknownFormat:
      'Folio opens PDF, Word, Excel and PowerPoint files, pictures and UTF-8 text. This is something else.',
    unknownEncryption:
      'It is protected by a certificate or by rights management. Ask for a copy with a password.',
    textNotUtf8:
      'Its text is not saved as UTF-8, so letters like ä and € would come out wrong. Save it as UTF-8 first.',
    inflatesTooFar: 'Unpacked, it would take more than {{limit}} MB.',
    nestedTooDeeply: 'Its parts are nested too deeply. Simplify it on a computer, or ask for another copy.',
    offline: 'You are offline. Connect to the internet, then try again.',
    noRelay:
      'This build of Folio has no secure server address, so AI, subscriptions and downloads are not available.',
    relayUnreachable: 'Folio’s server can’t be reached. Check your connection, then try again.',
    relayUnavailable: 'Folio’s server is not available right now. Please try again.',
    unknownRecoveryCode: 'No subscription has this code. Check it for typing errors.',
    dailyCeiling: 'Today’s limit on requests is reached. Please try again tomorrow.',
    needsConsent: 'AI needs your consent to its current terms. Update Folio, then try again.',
    overQuota: 'An interrupted job still holds your remaining uses. Try again in three minutes.',
    jobClosed: 'The job was interrupted for too long. Please try again.',
    aiBusy: 'AI is busy, try again',
    aiTimedOut: 'AI took too long. Nothing was counted. Please try again.',
    aiFailed: 'AI gave no usable answer. Nothing was counted. Please try again.',
    aiDeclined: 'AI declined to work on this text. Nothing was counted. Try another part of it.',
    noTextForAi: 'There is no text here for AI to work on.',
    tooMuchTextForAi: 'This is too much text for one AI job. Choose a smaller part.',
    // Editing a workbook
    sheetProtected: 'The sheet is protected, so this can’t be changed. Protection can be lifted in Excel.',
    workbookProtected: 'The workbook’s sheets are protected. Protection can be lifted in Excel.',
    pivotLocked: 'These cells belong to a pivot table. Change its source data, then refresh it in Excel.',
    partOfArray: 'These cells belong to an array formula, which can only be cleared as a whole.',
    notAWorksheet: 'This sheet has no cells to edit.',
    rowsAreFiltered: 'The selection includes rows that a filter hides. Select only rows that you can see.',
    partOfMergedCells: 'That would change only a part of some merged cells. Unmerge them first.',
    mergeHidesValues: 'Merged cells keep only their first value. Clear the other cells first.',
    wouldBreakTable: 'That would break the table “{{name}}”. Make this change in Excel.',
    noRoomOnSheet: 'That would reach beyond the sheet’s last row or column.',
    tooManyCells: 'That is too many cells at once. Select a smaller range.',
    cellTextTooLong: 'A cell holds at most 32,767 characters.',
    ambiguousNumber:
      '“{{text}}” could be a number or a date. Type {{number}} for the number, a date with its year, or an apostrophe first for text.',
    ambiguousThousands:
      'In a formula, “{{text}}” could be two different numbers. Type {{whole}} or {{decimal}}.',
    formulaInvalid: 'There is a mistake in this formula. Check its brackets, quotes and separators.',
    wrongArgumentCount: 'A function in this formula has too few or too many arguments.',
    noSuchSheet: 'This workbook has no sheet named “{{name}}”.',
    sheetNameInvalid: 'Use 1 to 31 characters, without \\ / ? * [ ] : and with no apostrophe at either end.',
    sheetNameTaken: 'This name is taken. Choose another.',
    // Slides
    slideTooFull: 'The text that starts with “{{start}}” is too long for its slide. Shorten it.',

    // Passwords
    needsPassword: 'This file needs its password.',
    wrongPassword: 'Incorrect password',
    diskFull: 'The phone’s storage is full. Free some space, then try again. Your documents are unchanged.',
    engineStopped:
      'The phone stopped the work, most likely for lack of memory. Close other apps, then try again.',
    webViewTooOld:
      'This phone’s web engine can’t show documents. On Android, update “Android System WebView” in the Play Store. On an iPhone, exclude Folio from Lockdown Mode.',
    accessDenied:
      'Folio stopped a step that reached for a file it had not been given. Your documents are unchanged.',
    draftDamaged:
      'The unsaved changes can’t be read. Try again and discard them; the document itself is unchanged.',
    // Scanning and text recognition
    cameraFailed: 'The camera took no picture. Close other apps that use it, then try again.',
    notAPhoto: 'This is not a photo. Choose a JPEG, PNG or HEIC picture.',
    recognitionFailed: 'The phone’s text recognition failed. Please try again.',
    nothingRecognized: 'No text was recognised. Folio reads upright print in Latin script.',
    alreadySearchable: 'This document’s text can already be searched and copied.',
    // Conversion
    noSuchConversion:
      'Folio can’t convert this into that format. Choose one document, or several pictures, and a format that is offered.',
    nothingToConvert: 'There is nothing in this document that could be converted.',
    tooLongToConvert:
      'Folio converts up to {{limit}} pages at a time. Split the document, or choose fewer sheets.',
    partOnlyForWord:
      'Part of this file can be read only by Word, and would be missing. Open the file in Word, save it, and import it again.',
    noTables: 'No table was found in this document. You can convert it to text instead.',
    // Translation
    nothingToTranslate: 'No text that could be translated was found in this document.',
    noSuchPack: 'There is no language pack for these languages. Choose others, or use AI pro.',
    packNeedsConnection:
      'You are offline. The language pack has to be downloaded once, which needs a connection.',
    downloadInterrupted: 'The download was interrupted. It will go on where it stopped.',
    packDamaged: 'The language pack is damaged. Try again to download the damaged part anew.',
    translatorFailed: 'The translator stopped. Close other apps to free memory, then try again.',
    // PDF tools
    mergeCount: 'Choose {{min}} to {{max}} documents.',
    mergeTooLarge:
      'Together these documents are larger than {{limit}} MB, which is more than a phone can merge. Shrink some first.',
    pdfTooComplex:
      'This has too many parts for a phone’s memory. Use fewer documents, or split a long one on a computer.',
    tooLargeToProtect:
      'A phone can protect Word, Excel and PowerPoint files of up to {{limit}} MB. Convert this one to PDF and protect that.',
    rangeMissing: 'Enter pages, like 1-3, 5.',
    rangeUnreadable: '“{{range}}” is not a page or a range. Write it like 1-3, 5.',
    rangeOutside: '“{{range}}” is outside the document, which has pages 1 to {{pageCount}}.',
    rangeBackwards: '“{{range}}” runs backwards. Put the lower page first.',
    doesNotFit: 'It can’t be made that small and stay legible. Splitting it gives smaller parts.',
    notALibraryArchive:
      'This file is not an exported Library, or it is damaged. Export it again on the other phone.',
    // The Word editor
    textNotFound: 'These words are not in the text that can be edited.',
    noSuchPage: 'There is no page {{page}}. The last page is {{pageCount}}.',
    layoutFailed:
      'The pages of this file can’t be laid out. You can still read and edit it in the reading view.',
    cancelled: 'Cancelled.',
    unexpected: 'Something went wrong. Your documents are unchanged. Please try again.',
  },
  de: {
    fileTooLarge:
      'Sie ist größer als 200 MB. Bitten Sie um eine kleinere Fassung oder teilen Sie sie am Computer auf.',
    fileEmpty: 'Sie ist leer. Laden Sie sie erneut herunter oder lassen Sie sie sich noch einmal schicken.',
    fileCorrupt:
      'Sie ist beschädigt oder unvollständig. Laden Sie sie erneut herunter oder lassen Sie sie sich noch einmal schicken.',
    fileUnreadable: 'Sie ließ sich nicht aus dem Speicher des Telefons lesen. Importieren Sie sie erneut.',
    oldOfficeFormat:
      'Sie hat ein altes Office-Format (.doc, .xls, .ppt oder .rtf). Speichern Sie sie zuerst als .docx, .xlsx oder .pptx.',
    unknownFormat:
      'Folio öffnet PDF-, Word-, Excel- und PowerPoint-Dateien, Bilder und UTF-8-Text. Dies ist etwas anderes.',
    unknownEncryption:
      'Sie ist durch ein Zertifikat oder eine Rechteverwaltung geschützt. Bitten Sie um eine Kopie mit Passwort.',
    textNotUtf8:
      'Ihr Text ist nicht als UTF-8 gespeichert, Zeichen wie ä und € kämen falsch heraus. Speichern Sie sie zuerst als UTF-8.',
    inflatesTooFar: 'Entpackt wäre sie größer als {{limit}} MB.',
    nestedTooDeeply:
      'Ihre Bestandteile sind zu tief verschachtelt. Vereinfachen Sie sie am Computer oder bitten Sie um eine andere Fassung.',
    offline: 'Sie sind offline. Stellen Sie eine Verbindung her und versuchen Sie es erneut.',
    noRelay:
      'Diese Version von Folio hat keine sichere Serveradresse. KI, Abos und Downloads sind daher nicht verfügbar.',
    relayUnreachable:
      'Der Server von Folio ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    relayUnavailable: 'Der Server von Folio ist gerade nicht verfügbar. Bitte versuchen Sie es erneut.',
    unknownRecoveryCode: 'Zu diesem Code gibt es kein Abo. Prüfen Sie ihn auf Tippfehler.',
    dailyCeiling: 'Das heutige Limit für Anfragen ist erreicht. Bitte versuchen Sie es morgen erneut.',
    needsConsent:
      'KI braucht Ihre Einwilligung in die aktuellen Bedingungen. Aktualisieren Sie Folio und versuchen Sie es erneut.',
    overQuota:
      'Ein unterbrochener Auftrag belegt noch Ihr restliches Kontingent. Versuchen Sie es in drei Minuten erneut.',
    jobClosed: 'Der Auftrag war zu lange unterbrochen. Bitte versuchen Sie es erneut.',
    aiBusy: 'Die KI ist ausgelastet. Versuchen Sie es erneut.',
    aiTimedOut: 'Die KI hat zu lange gebraucht. Es wurde nichts angerechnet. Bitte versuchen Sie es erneut.',
    aiFailed:
      'Die KI hat keine brauchbare Antwort gegeben. Es wurde nichts angerechnet. Bitte versuchen Sie es erneut.',
    aiDeclined:
      'Die KI hat diesen Text abgelehnt. Es wurde nichts angerechnet. Versuchen Sie es mit einem anderen Teil.',
    noTextForAi: 'Hier gibt es keinen Text, den die KI bearbeiten könnte.',
    tooMuchTextForAi: 'Das ist zu viel Text für einen KI-Auftrag. Wählen Sie einen kleineren Teil.',
    // Editing a workbook
    sheetProtected:
      'Das Blatt ist geschützt, daher lässt sich das nicht ändern. Der Schutz lässt sich in Excel aufheben.',
    workbookProtected:
      'Die Struktur der Arbeitsmappe ist geschützt. Der Schutz lässt sich in Excel aufheben.',
    pivotLocked:
      'Diese Zellen gehören zu einer PivotTable. Ändern Sie die Quelldaten und aktualisieren Sie sie in Excel.',
    partOfArray: 'Diese Zellen gehören zu einer Matrixformel, die sich nur als Ganzes löschen lässt.',
    notAWorksheet: 'Dieses Blatt hat keine Zellen zum Bearbeiten.',
    rowsAreFiltered:
      'Die Auswahl enthält Zeilen, die ein Filter ausblendet. Wählen Sie nur sichtbare Zeilen aus.',
    partOfMergedCells:
      'Das würde nur einen Teil verbundener Zellen ändern. Heben Sie die Verbindung zuerst auf.',
    mergeHidesValues:
      'Verbundene Zellen behalten nur ihren ersten Wert. Leeren Sie zuerst die übrigen Zellen.',
    wouldBreakTable: 'Das würde die Tabelle „{{name}}“ beschädigen. Nehmen Sie diese Änderung in Excel vor.',
    noRoomOnSheet: 'Das würde über die letzte Zeile oder Spalte des Blatts hinausreichen.',
    tooManyCells: 'Das sind zu viele Zellen auf einmal. Wählen Sie einen kleineren Bereich.',
    cellTextTooLong: 'Eine Zelle fasst höchstens 32.767 Zeichen.',
    ambiguousNumber:
      '„{{text}}“ kann eine Zahl oder ein Datum sein. Schreiben Sie {{number}} für die Zahl, ein Datum mit Jahr oder für Text ein Apostroph davor.',
    ambiguousThousands:
      '„{{text}}“ ist in einer Formel nicht eindeutig. Schreiben Sie {{whole}} oder {{decimal}}.',
    formulaInvalid:
      'Diese Formel enthält einen Fehler. Prüfen Sie Klammern, Anführungszeichen und Trennzeichen.',
    wrongArgumentCount: 'Eine Funktion in dieser Formel hat zu wenige oder zu viele Argumente.',
    noSuchSheet: 'Diese Arbeitsmappe hat kein Blatt namens „{{name}}“.',
    sheetNameInvalid:
      'Verwenden Sie 1 bis 31 Zeichen, ohne \\ / ? * [ ] : und ohne Apostroph am Anfang oder Ende.',
    sheetNameTaken: 'Dieser Name ist schon vergeben. Wählen Sie einen anderen.',
    // Slides
    slideTooFull: 'Der Text, der mit „{{start}}“ beginnt, ist zu lang für seine Folie. Kürzen Sie ihn.',

    // Passwords
    needsPassword: 'Für diese Datei wird das Passwort benötigt.',
    wrongPassword: 'Falsches Passwort',
    diskFull:
      'Der Speicher des Telefons ist voll. Schaffen Sie Platz und versuchen Sie es erneut. Ihre Dokumente sind unverändert.',
    engineStopped:
      'Das Telefon hat die Arbeit beendet, wohl weil der Arbeitsspeicher knapp wurde. Schließen Sie andere Apps und versuchen Sie es erneut.',
    webViewTooOld:
      'Die Web-Engine dieses Telefons kann keine Dokumente anzeigen. Aktualisieren Sie unter Android „Android System WebView“ im Play Store. Nehmen Sie Folio auf dem iPhone vom Blockierungsmodus aus.',
    accessDenied:
      'Folio hat einen Schritt gestoppt, der auf eine nicht freigegebene Datei zugreifen wollte. Ihre Dokumente sind unverändert.',
    draftDamaged:
      'Die ungespeicherten Änderungen lassen sich nicht lesen. Versuchen Sie es erneut und verwerfen Sie sie; das Dokument selbst ist unverändert.',
    // Scanning and text recognition
    cameraFailed:
      'Die Kamera hat kein Bild aufgenommen. Schließen Sie andere Apps, die sie verwenden, und versuchen Sie es erneut.',
    notAPhoto: 'Das ist kein Foto. Wählen Sie ein Bild im Format JPEG, PNG oder HEIC.',
    recognitionFailed: 'Die Texterkennung des Telefons ist fehlgeschlagen. Bitte versuchen Sie es erneut.',
    nothingRecognized:
      'Es wurde kein Text erkannt. Folio liest aufrecht stehende Druckschrift in lateinischen Buchstaben.',
    alreadySearchable: 'Der Text dieses Dokuments lässt sich bereits durchsuchen und kopieren.',
    // Conversion
    noSuchConversion:
      'In dieses Format kann Folio das nicht umwandeln. Wählen Sie ein Dokument oder mehrere Bilder und eines der angebotenen Formate.',
    tooLongToConvert:
      'Folio wandelt höchstens {{limit}} Seiten auf einmal um. Teilen Sie das Dokument auf oder wählen Sie weniger Blätter.',
    partOnlyForWord:
      'Einen Teil dieser Datei kann nur Word lesen, er würde fehlen. Öffnen und speichern Sie die Datei in Word und importieren Sie sie erneut.',
    nothingToConvert: 'Dieses Dokument enthält nichts, was sich umwandeln ließe.',
    noTables: 'In diesem Dokument wurde keine Tabelle gefunden. Sie können es stattdessen in Text umwandeln.',
    // Translation
    nothingToTranslate: 'In diesem Dokument wurde kein Text gefunden, der sich übersetzen ließe.',
    noSuchPack: 'Für diese Sprachen gibt es kein Sprachpaket. Wählen Sie andere oder nutzen Sie KI Pro.',
    packNeedsConnection:
      'Sie sind offline. Das Sprachpaket muss einmal geladen werden, dafür ist eine Verbindung nötig.',
    downloadInterrupted: 'Der Download wurde unterbrochen. Er wird an derselben Stelle fortgesetzt.',
    packDamaged:
      'Das Sprachpaket ist beschädigt. Versuchen Sie es erneut, um den beschädigten Teil neu zu laden.',
    translatorFailed:
      'Die Übersetzung wurde abgebrochen. Schließen Sie andere Apps, um Speicher freizugeben, und versuchen Sie es erneut.',
    // PDF tools
    mergeCount: 'Wählen Sie {{min}} bis {{max}} Dokumente.',
    mergeTooLarge:
      'Zusammen sind diese Dokumente größer als {{limit}} MB. So viel kann ein Telefon nicht zusammenfügen. Verkleinern Sie zuerst einige.',
    pdfTooComplex:
      'Das sind zu viele Bestandteile für den Arbeitsspeicher eines Telefons. Nehmen Sie weniger Dokumente oder teilen Sie ein langes am Computer auf.',
    tooLargeToProtect:
      'Ein Telefon kann Word-, Excel- und PowerPoint-Dateien bis {{limit}} MB schützen. Wandeln Sie diese in ein PDF um und schützen Sie das.',
    rangeMissing: 'Geben Sie Seiten an, etwa 1-3, 5.',
    rangeUnreadable: '„{{range}}“ ist weder eine Seite noch ein Bereich. Schreiben Sie etwa 1-3, 5.',
    rangeOutside: '„{{range}}“ liegt außerhalb des Dokuments. Es hat die Seiten 1 bis {{pageCount}}.',
    rangeBackwards: '„{{range}}“ läuft rückwärts. Nennen Sie die kleinere Seitenzahl zuerst.',
    doesNotFit: 'So klein wäre es nicht mehr lesbar. Durch Aufteilen erhalten Sie kleinere Teile.',
    notALibraryArchive:
      'Diese Datei ist keine exportierte Bibliothek oder ist beschädigt. Exportieren Sie sie auf dem anderen Telefon erneut.',
    // The Word editor
    textNotFound: 'Diese Wörter stehen nicht im bearbeitbaren Text.',
    noSuchPage: 'Seite {{page}} gibt es nicht. Die letzte Seite ist {{pageCount}}.',
    layoutFailed:
      'Die Seiten dieser Datei lassen sich nicht aufbauen. In der Leseansicht können Sie sie trotzdem lesen und bearbeiten.',
    cancelled: 'Abgebrochen.',
    unexpected: 'Etwas ist schiefgegangen. Ihre Dokumente sind unverändert. Bitte versuchen Sie es erneut.',
  },
});
