import { standInTranslator } from '@folio/dev/stand-ins/translation';
import { screen } from '@testing-library/react-native';
import { tap } from '../app/launch';
import { testPhone } from '../app/phone';
import { switchToAirplaneMode, translateScreen } from '../app/translation';

// test/corpus/translate-offline.test.tsx does the same with the real pack.
test('6. in airplane mode a PDF of two pages is translated into German, and shown side by side', async () => {
  const phone = await testPhone();
  phone.services.spareTranslator = standInTranslator;
  switchToAirplaneMode(phone);
  const app = await translateScreen(phone);
  await screen.findByText(standInTranslator.notice);

  await tap('Translate');

  expect(await app.document('Contract (English–German)')).toMatchObject({ format: 'pdf', pageCount: 2 });
  await app.viewerShows(/^The price.*\[de\] The price of the goods is 224\.72/);
  await tap('Paragraphs');
  expect(await screen.findByText('[de] The contract ends in the summer.')).toBeVisible();
});
