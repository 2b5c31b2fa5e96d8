import { strings } from '../strings';

export const settings = strings({
  en: {
    title: 'Settings',
    privacy: 'Privacy',
    consent: {
      label: 'AI consent',
      given: 'Given on {{date}}',
      notGiven: 'Not given. Folio asks before any text is sent.',
      revoke: 'Revoke',
    },
    saving: {
      title: 'Save location',
      library: 'Library only',
      folder: 'Library and a folder',
      folderHint:
        'Each new document is also copied into the folder that you pick. Other apps can read it there.',
      filesHint: 'To keep a copy elsewhere, open a document, tap Share, then “Save to Files”.',
      failed: '“{{name}}” was not copied to {{folder}}',
      failedMessage:
        'It is safe in your Library. Folio makes no more copies until you pick the folder again in Settings.',
    },
    language: { title: 'Language', system: 'Same as the phone' },
    leaves: {
      title: 'What leaves your phone',
      ai: 'When you use AI',
      files: {
        title: 'Never your files',
        text: 'Viewing, editing, scanning, text recognition and offline translation happen on this phone. A file leaves only when you share, print or save it elsewhere. There is no account and there are no ads.',
      },
      quota: {
        title: 'A random id',
        text: 'Folio asks our relay in Germany for your plan and your remaining uses, with a random id and your time zone. The relay counts your AI uses under that id. When you use AI or choose a plan, the relay keeps your network address until the day’s end, to limit abuse.',
      },
      billing: {
        title: 'When you subscribe',
        text: 'The relay keeps your plan, your invoices and, if you give one, your email address. A bank transfer shows us your name and account.',
      },
      packs: {
        title: 'Language packs',
        text: 'They come from our relay. It sees which pack you fetch, and never what you translate.',
      },
      recognition: {
        title: 'Text recognition on Android',
        text: 'It uses Google’s ML Kit on the phone. That sends Google figures on its use and speed, but no pictures and no text.',
      },
    },
    licences: {
      title: 'Licences',
      intro:
        'Folio is built on this software and these fonts. Language packs are by Mozilla, under the Mozilla Public License 2.0.',
    },
  },
  de: {
    title: 'Einstellungen',
    privacy: 'Datenschutz',
    consent: {
      label: 'KI-Einwilligung',
      given: 'Erteilt am {{date}}',
      notGiven: 'Nicht erteilt. Folio fragt, bevor Text gesendet wird.',
      revoke: 'Widerrufen',
    },
    saving: {
      title: 'Speicherort',
      library: 'Nur Bibliothek',
      folder: 'Bibliothek und ein Ordner',
      folderHint:
        'Jedes neue Dokument wird auch in den gewählten Ordner kopiert. Dort können andere Apps es lesen.',
      filesHint:
        'Für eine Kopie an einem anderen Ort öffnen Sie ein Dokument und tippen auf „Teilen“, dann auf „In Dateien sichern“.',
      failed: '„{{name}}“ wurde nicht nach {{folder}} kopiert',
      failedMessage:
        'Es liegt sicher in Ihrer Bibliothek. Folio kopiert erst wieder, wenn Sie den Ordner in den Einstellungen erneut wählen.',
    },
    language: { title: 'Sprache', system: 'Wie das Telefon' },
    leaves: {
      title: 'Was Ihr Telefon verlässt',
      ai: 'Wenn Sie KI nutzen',
      files: {
        title: 'Nie Ihre Dateien',
        text: 'Anzeigen, Bearbeiten, Scannen, Texterkennung und Offline-Übersetzung laufen auf diesem Telefon. Eine Datei verlässt es nur, wenn Sie sie teilen, drucken oder anderswo speichern. Es gibt kein Konto und keine Werbung.',
      },
      quota: {
        title: 'Eine zufällige Kennung',
        text: 'Folio fragt unseren Server in Deutschland mit einer zufälligen Kennung und Ihrer Zeitzone nach Tarif und Kontingent. Unter dieser Kennung zählt er Ihre KI-Nutzung. Wenn Sie KI nutzen oder einen Tarif wählen, behält der Server Ihre Netzwerkadresse bis zum Tagesende, um Missbrauch zu begrenzen.',
      },
      billing: {
        title: 'Wenn Sie ein Abo abschließen',
        text: 'Der Server speichert Ihren Tarif, Ihre Rechnungen und, falls angegeben, Ihre E-Mail-Adresse. Eine Überweisung zeigt uns Ihren Namen und Ihr Konto.',
      },
      packs: {
        title: 'Sprachpakete',
        text: 'Sie kommen von unserem Server. Er sieht, welches Paket Sie laden, aber nie, was Sie übersetzen.',
      },
      recognition: {
        title: 'Texterkennung unter Android',
        text: 'Sie nutzt Googles ML Kit auf dem Telefon. Es sendet Google Zahlen zu Nutzung und Tempo, aber keine Bilder und keinen Text.',
      },
    },
    licences: {
      title: 'Lizenzen',
      intro:
        'Folio baut auf dieser Software und diesen Schriften auf. Die Sprachpakete stammen von Mozilla und stehen unter der Mozilla Public License 2.0.',
    },
  },
});
