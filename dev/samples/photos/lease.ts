import { a4Page, type Sheet } from './sheets';

export const LEASE_CLAUSES = [
  [
    'Mietvertrag',
    'Vermietet werden die Büroräume im zweiten Obergeschoss mit einer Fläche von 84 Quadratmetern.',
  ],
  ['Mietzeit', 'Das Mietverhältnis beginnt am ersten März und läuft auf unbestimmte Zeit.'],
  ['Kündigung', 'Die Kündigungsfrist beträgt für beide Seiten drei Monate zum Ende eines Quartals.'],
  ['Miete', 'Die monatliche Miete beträgt 1.240,00 Euro und ist bis zum dritten Werktag fällig.'],
  ['Nebenkosten', 'Heizung, Wasser und Müllabfuhr werden einmal im Jahr nach Verbrauch abgerechnet.'],
  ['Kaution', 'Der Mieter hinterlegt vor dem Einzug eine Sicherheit in Höhe von zwei Monatsmieten.'],
  ['Schlüssel', 'Bei der Übergabe erhält der Mieter vier Schlüssel für Haustür und Büro.'],
  ['Instandhaltung', 'Schäden an den Räumen sind dem Vermieter unverzüglich zu melden.'],
  ['Dritte', 'Eine Untervermietung ist nur mit schriftlicher Zustimmung des Vermieters zulässig.'],
  ['Umbauten', 'Größere Veränderungen müssen vor Beginn der Arbeiten vereinbart werden.'],
  ['Rückgabe', 'Die Räume sind vollständig geräumt und gereinigt zurückzugeben.'],
  ['Schluss', 'Änderungen dieses Vertrags bedürfen der Schriftform. Mündliche Abreden bestehen nicht.'],
] as const;

/** A contract of twelve pages with one clause each, signed on the last. */
export const LEASE: Sheet[] = LEASE_CLAUSES.map(([heading, clause], index) =>
  a4Page({
    heading,
    paragraphs: [clause],
    extra: index === LEASE_CLAUSES.length - 1 ? 'signature' : undefined,
  }),
);
