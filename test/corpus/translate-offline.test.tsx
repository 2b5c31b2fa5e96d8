import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { tap } from '../app/launch';
import { testPhone } from '../app/phone';
import { switchToAirplaneMode, translateScreen } from '../app/translation';
import { devRelayForTests } from '../relay/relay-process';
import { tempFolder } from '../temp-folder';
import { CORPUS_DIR } from './corpus';

const PACKS_DIR = tempFolder();
const relay = devRelayForTests({ PACKS_DIR });

test('6. with the German pack downloaded, a PDF is translated in airplane mode and shown side by side', async () => {
  execFileSync('npm', ['run', 'packs', '--', `${CORPUS_DIR}/translation/model-ende`], {
    env: { ...process.env, PACKS_DIR },
  });
  const phone = await testPhone({ relayUrl: relay.url });
  const app = await translateScreen(phone);
  await tap(/^Download language pack \(15\.2/);
  await screen.findByRole('button', { name: 'Translate', disabled: false });

  switchToAirplaneMode(phone);
  await tap('Translate');

  expect(await app.document('Contract (English–German)')).toMatchObject({ format: 'pdf', pageCount: 2 });
  await app.viewerShows(/^The price.*Der Preis .*224\.72/);
  expect(phone.services.network.fetch).not.toHaveBeenCalled();
  expect(phone.services.downloadRange).not.toHaveBeenCalled();
});
