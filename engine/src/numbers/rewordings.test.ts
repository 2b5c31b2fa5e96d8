import { changeNumbers } from './rewordings';

const changesNumber = async (original: string, proposed: string) =>
  (await changeNumbers([{ original, proposed }]))[0];

test.each([
  ['Pay €224.72.', 'Pay €24.72.'],
  ['Binnen drei Wochen.', 'Binnen zwei Wochen.'],
  ['Binnen 3 Wochen.', 'Binnen 3 Tagen.'],
  ['Due on 5 March.', 'Due on 5 April.'],
  ['We deliver in March.', 'We deliver soon.'],
  ['We deliver the chairs.', 'We deliver the four chairs.'],
  ['It rises from €80 to €90.', 'It rises from €90 to €80.'],
  [
    'Le locataire doit payer le loyer dans les trente jours.',
    'Le locataire paie le loyer sous treize jours.',
  ],
])('from "%s" to "%s", a number changes', async (original, proposed) => {
  expect(await changesNumber(original, proposed)).toBe(true);
});

test.each([
  ['You have to pay €5 in two days.', 'In two days, pay €5.'],
  ['One might say that it is a good offer.', 'The offer is good.'],
  ['Das Paket wiegt 5 Kilogramm.', 'Das Paket wiegt 5 kg.'],
])('from "%s" to "%s", no number changes', async (original, proposed) => {
  expect(await changesNumber(original, proposed)).toBe(false);
});
