import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pdf } from '../fixtures/pdf';
import { launch, tap } from './launch';
import type { TestPhone } from './phone';

/** Opens the Translate screen for an English PDF of two pages, with Side by side on. */
export async function translateScreen(phone: TestPhone) {
  const app = await launch(phone);
  await app.importFiles({
    'Contract.pdf': pdf(['The price of the goods is 224.72 dollars.', 'The contract ends in the summer.']),
  });
  await tap('Translate');
  await screen.findByText('English (detected)');
  fireEvent(screen.getByLabelText('Side by side'), 'valueChange', true);

  /** Waits until the Viewer shows a page that matches. */
  const viewerShows = (expected: RegExp) =>
    waitFor(async () =>
      expect(await (await app.surface('.page-text span')).textContent('.page-text')).toMatch(expected),
    );
  return { ...app, viewerShows };
}

export function switchToAirplaneMode({ services }: TestPhone) {
  jest.mocked(services.network.isOnline).mockResolvedValue(false);
  jest.mocked(services.network.fetch).mockReset();
  jest.mocked(services.downloadRange).mockReset();
}
