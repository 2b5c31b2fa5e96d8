import { strings } from '../strings';

export const aiGate = strings({
  en: {
    title: 'Before you use AI',
    phone: { title: 'Only the text that you choose', text: 'Your files stay on this phone.' },
    relay: {
      title: 'Through our relay in Germany',
      text: 'The text travels encrypted. The relay passes it on and stores none of it.',
    },
    model: {
      title: 'Processed in the USA',
      text: 'Claude, a model by Anthropic, works on it there. The relay doesn’t say who sent it.',
    },
    deletion: {
      title: 'Deleted within 30 days',
      text: 'Anthropic keeps it longer only if it is flagged as misuse or the law requires it.',
    },
    note: 'AI output is a suggestion that you should check. You can revoke your consent in Settings.',
    suggestion: 'What the AI writes is a suggestion. Please check it.',
    whatLeaves: 'Text that leaves the phone',
    characters: '{{characters}} characters',
    uses: 'This uses {{cost}}. You have {{left}} left this month.',
    noText: { title: 'No text to work on', advice: 'If this is a scan, choose Tools, then Recognise text.' },
    agree: 'Agree',
    notNow: 'Not now',
    offline: 'You are offline – AI needs a connection',
  },
  de: {
    title: 'Bevor Sie KI nutzen',
    phone: { title: 'Nur der Text, den Sie auswählen', text: 'Ihre Dateien bleiben auf diesem Telefon.' },
    relay: {
      title: 'Über unseren Server in Deutschland',
      text: 'Der Text wird verschlüsselt übertragen. Der Server leitet ihn weiter und speichert ihn nicht.',
    },
    model: {
      title: 'Verarbeitung in den USA',
      text: 'Dort bearbeitet ihn Claude, ein Modell von Anthropic. Unser Server nennt keinen Absender.',
    },
    deletion: {
      title: 'Löschung binnen 30 Tagen',
      text: 'Anthropic behält ihn nur bei Verdacht auf Missbrauch oder aus gesetzlicher Pflicht länger.',
    },
    note: 'KI-Ergebnisse sind Vorschläge, die Sie prüfen sollten. Ihre Einwilligung können Sie in den Einstellungen widerrufen.',
    suggestion: 'Was die KI schreibt, ist ein Vorschlag. Bitte prüfen Sie ihn.',
    whatLeaves: 'Text, der das Telefon verlässt',
    characters: '{{characters}} Zeichen',
    uses: 'Verbraucht {{cost}}. Sie haben diesen Monat noch\u00a0{{left}}.',
    noText: {
      title: 'Kein Text zum Bearbeiten',
      advice: 'Wenn dies ein Scan ist, wählen Sie „Werkzeuge“ und dann „Text erkennen“.',
    },
    agree: 'Zustimmen',
    notNow: 'Jetzt nicht',
    offline: 'Sie sind offline – KI braucht eine Verbindung',
  },
});
