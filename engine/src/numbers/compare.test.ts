import { SOURCE_LANGUAGES } from '@folio/contract/text/languages';
import { keepsNumbers } from './compare';
import { read } from './quantities';
import { spellerOf } from './spellers';
import { vocabularyOf } from './vocabulary';

async function isKept(english: string, translation: string, language = 'de') {
  return keepsNumbers(
    { text: english, vocabulary: await vocabularyOf('en') },
    { text: translation, vocabulary: await vocabularyOf(language) },
  );
}

describe.each<[string, { changed: string[][]; kept: string[][] }]>([
  [
    'figures',
    {
      changed: [
        ['€224.72', '24,72 €'],
        ['12,345.67', '12.345.67'],
        ['§ 4', '4'],
        ['-5', '5'],
        ['1:01 p.m.', '1:01 Uhr'],
        ['5 and 5', '5'],
        ['$5', '€5'],
      ],
      kept: [['€5 within 30 days', 'innerhalb von 30 Tagen 5 €']],
    },
  ],
  [
    'numbers in words',
    {
      changed: [
        ['thirty days', 'dreizehn Tage'],
        ['thirty days', '13 Tage'],
        ['within thirty days', 'innerhalb von Tagen'],
        ['THIRTY DAYS', 'DREIZEHN TAGE'],
        ['a three-day course', 'ein dreizehntägiger Kurs'],
        ['twenty-four hours', 'zweiundvierzig Stunden'],
        ['two thousand five hundred euros', 'zweitausendfünfzig Euro'],
        ['one month', 'zwei Monate'],
        ['thirty days', 'treize jours', 'fr'],
        ['thirty days', 'тринадцать дней', 'ru'],
      ],
      kept: [
        ['thirty days', 'dreißig Tage'],
        ['thirty days', '30 Tage'],
        ['THIRTY DAYS', 'DREISSIG TAGE'],
        ['thirty (30) days', 'dreißig (30) Tage'],
        ['a three-day course', 'ein dreitägiger Kurs'],
        ['the two parties', 'die beiden Parteien'],
        ['two thousand and fifty euros', 'zweitausendfünfzig Euro'],
        ['between two and thirty', 'zwischen zwei und dreißig'],
        ['between one hundred and two hundred', 'zwischen hundert und zweihundert'],
        ['at the Four Seasons', 'im Four Seasons'],
        ['one of them', 'jemand von ihnen'],
        ['ninety-one days', 'quatre-vingt-onze jours', 'fr'],
        ['within thirty days', 'в течение тридцати дней', 'ru'],
        ['twenty-two weeks', 'двадцать две недели', 'ru'],
      ],
    },
  ],
  [
    'millions and billions',
    {
      changed: [
        ['2 billion', '2 Billionen'],
        ['two billion', 'zwei Billionen'],
        ['billions of people', 'Billionen von Menschen'],
        ['2.5 million euros', '2.5 Euro'],
        ['2 million and 3 billion', '2 Milliarden und 3 Millionen'],
        ['2 billion', '2 billones', 'es'],
        ['two billion', 'deux billions', 'fr'],
        ['2 billion', '2億', 'ja'],
      ],
      kept: [
        ['2 billion', '2 Mrd.'],
        ['billions of people', 'Milliarden von Menschen'],
        ['a million-dollar deal', 'ein Millionengeschäft'],
        ['2m people', '2 Millionen Menschen'],
        ['2 billion', '2 mil millones', 'es'],
        ['with 2 million people', 'с 2 миллионами человек', 'ru'],
      ],
    },
  ],
  [
    'units and currencies',
    {
      changed: [
        ['5 kg', '5 g'],
        ['5 mg', '5 Gramm'],
        ['within 14 days', 'innerhalb von 14 Wochen'],
        ['two days', 'zwei Wochen'],
        ['within a month', 'innerhalb einer Woche'],
        ['10 miles', '10 Kilometer'],
        ['500 dollars', '500 Euro'],
        ['€5 or $7', '5 $ oder 7 €'],
        ['14 days', '14 tygodni', 'pl'],
      ],
      kept: [
        ['5 kg', '5 Kilogramm'],
        ['5 pounds', '5 Pfund'],
        ['500 dollars', '500 US-Dollar'],
        ['a 30-day term', 'eine 30-tägige Frist'],
        ['at 25 in Berlin', 'mit 25 Jahren in Berlin'],
        ['twice a week in the past year', 'seit einem Jahr zwei Mal pro Woche'],
      ],
    },
  ],
  [
    'the order of numbers',
    {
      changed: [
        ['from 5 to 10', 'von 10 auf 5'],
        ['5 to 10 days', '10 bis 5 Tage'],
        ['€100 now and €900 on delivery', '900 € jetzt und 100 € bei Lieferung'],
        ['2% within 10 days', '10 % innerhalb von 2 Tagen'],
        ['starts on 01.02.2027 and ends on 01.03.2027', 'beginnt am 01.03.2027 und endet am 01.02.2027'],
      ],
      kept: [
        ['Section 4 of Annex 2', 'Anhang 2 Abschnitt 4'],
        ['only 5 in 2019', '2019 nur 5'],
        ['€5 of the €20', '20 €’nun 5 €’su', 'tr'],
      ],
    },
  ],
  [
    'months',
    {
      changed: [
        ['Due on 5 June', 'Fällig am 5. Juli'],
        ['From March 1 to June 5', 'Vom 5. März bis 1. Juni'],
        ['Due in June', 'Fällig im Juli'],
      ],
      kept: [
        ['Due on March 5', 'Fällig am 5. März'],
        ['Clause 4 may apply', 'Ziffer 4 kann gelten'],
        ['Mrs May agrees', 'Frau May stimmt zu'],
      ],
    },
  ],
])('%s', (_, { changed, kept }) => {
  test.each(changed)('"%s" must not become "%s"', async (...pair) => {
    expect(await isKept(...pair)).toBe(false);
  });

  test.each(kept)('"%s" may become "%s"', async (...pair) => {
    expect(await isKept(...pair)).toBe(true);
  });
});

test('every language that has a speller reads back what it spells', async () => {
  for (const language of SOURCE_LANGUAGES) {
    const spell = await spellerOf(language);
    for (const value of spell ? [2, 13, 30, 99, 365] : []) {
      const { quantities } = read(spell(value), await vocabularyOf(language));

      expect({ language, quantities }).toMatchObject({ language, quantities: [{ value }] });
    }
  }
});
