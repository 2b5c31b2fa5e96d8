import { strings } from '../strings';

export const appLock = strings({
  en: {
    setting: 'App lock',
    explanation:
      'Asks for your face, fingerprint or passcode at launch and after a minute away, and covers Folio in the task switcher.',
    needsScreenLock: 'Set up a screen lock in the phone’s settings first.',
    locked: 'Folio is locked',
    howToUnlock: 'Unlock it as you unlock your phone.',
    unlock: 'Unlock',
    reason: 'Unlock Folio',
  },
  de: {
    setting: 'App-Sperre',
    explanation:
      'Fragt beim Start und nach einer Minute Abwesenheit nach Gesicht, Fingerabdruck oder Code und verdeckt Folio in der App-Übersicht.',
    needsScreenLock: 'Richten Sie zuerst in den Einstellungen des Telefons eine Displaysperre ein.',
    locked: 'Folio ist gesperrt',
    howToUnlock: 'Entsperren Sie es so wie Ihr Telefon.',
    unlock: 'Entsperren',
    reason: 'Folio entsperren',
  },
});
