import { FolioError } from '@folio/contract/errors';
import { goBack, launch, tap, type } from '@folio/test/app/launch';
import { testPhone } from '@folio/test/app/phone';
import { fakeBilling } from '@folio/test/app/relay-services';
import { pdf } from '@folio/test/fixtures/pdf';
import { devRelayForTests } from '@folio/test/relay/relay-process';
import { screen } from '@testing-library/react-native';

const relay = devRelayForTests();

const CONTRACT = {
  'Contract.pdf': pdf(['The goods are delivered to the buyer.', 'The buyer shall pay 224.72 on delivery.']),
};

async function aiForm() {
  const app = await launch(await testPhone({ relayUrl: relay.url }));
  await fakeBilling(app.folio.relay).grant('plus');
  await app.importFiles(CONTRACT);
  await tap('Translate');
  await screen.findByText('English (detected)');
  await tap(/^AI pro/);
  await screen.findByText('Pages', { includeHiddenElements: true });
  const sent = () =>
    jest
      .mocked(app.phone.services.network.fetch)
      .mock.calls.flatMap(([url, { body }]) => (url.endsWith('/ai/translate') ? JSON.parse(body!) : []));
  return { ...app, sent };
}

test('AI is sent only the chosen pages, without their amounts', async () => {
  const app = await aiForm();

  await type('Pages', '2');
  await tap('Informal');
  await tap('Translate');
  await tap('Agree');

  await app.document('Contract (German)');
  expect(app.sent()).toMatchObject([
    { text: 'The buyer shall pay <x1/> on delivery.', params: { formality: 'informal', targetLang: 'de' } },
  ]);
});

test('an AI translation survives a failed save and a restart, and is paid for once', async () => {
  const app = await aiForm();
  jest.spyOn(app.folio.library, 'addAllOrNone').mockRejectedValue(new FolioError('diskFull'));
  await tap('Translate');
  await tap('Agree');
  await screen.findByRole('button', { name: 'Try again' });
  await tap('Close');
  app.quit();

  const restarted = await launch(app.phone);
  await tap(/^Contract/);
  await tap('Translate');
  await tap('Save translation');

  await restarted.document('Contract (German)');
  expect(app.sent()).toHaveLength(1);
});

test('a sentence that lost its amount is listed before the translation opens', async () => {
  const phone = await testPhone();
  phone.services.spareTranslator = {
    notice: 'Spare',
    translate: async (texts) => texts.map(() => 'Der Käufer zahlt.'),
  };
  const app = await launch(phone);
  await app.importFiles(CONTRACT);
  await tap('Translate');
  await screen.findByText('Spare');

  await tap('Translate');

  expect(await screen.findByText('1 passage was not translated')).toBeVisible();
  expect(screen.getByText('The buyer shall pay 224.72 on delivery.')).toBeVisible();
});

test('a document in the user’s own language is offered in the one that they chose last', async () => {
  await (await launch()).importFiles(CONTRACT);
  for (const step of ['Translate', /^Into/, 'Turkish']) await tap(step);
  goBack();
  await screen.findByRole('button', { name: 'Share' });

  await tap('Translate');

  expect(await screen.findByText('Turkish')).toBeVisible();
});
