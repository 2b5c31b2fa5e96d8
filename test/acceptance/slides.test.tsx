import { screen } from '@testing-library/react-native';
import { goBack, launch, tap, type } from '../app/launch';
import { testPhone } from '../app/phone';
import { partText } from '../fixtures/zip';
import { nodeFetch } from '../node-fetch';
import { devRelayForTests } from '../relay/relay-process';

const relay = devRelayForTests();

async function slidesForm() {
  const app = await launch(await testPhone({ relayUrl: relay.url }));
  await tap('Create');
  await tap(/^Instant slides/);
  await type('Topic', 'Solar roofs');
  return app;
}

async function generateOutline() {
  await tap('Generate');
  await tap('Agree');
  await screen.findByText('Create presentation');
}

test('8. on the free tier a second Generate opens the Subscription screen, with 0 of 1 left', async () => {
  await slidesForm();
  await generateOutline();

  goBack();
  await tap('Generate');

  expect(await screen.findByText('0 of 1 left')).toBeVisible();
});

test('9. every generated slide is labelled, and the Document is marked', async () => {
  const app = await slidesForm();
  await generateOutline();

  await type('Slide 1: title', 'Our solar roof');
  await tap('Create presentation');

  const deck = await app.document('Our solar roof');
  expect(deck).toMatchObject({ format: 'pptx', pageCount: 8, aiGenerated: true });
  for (let slide = 1; slide <= 8; slide++)
    expect(partText(app.bytesOf(deck), `ppt/slides/slide${slide}.xml`)).toContain('AI-generated');
});

test('10. when the relay answers 503 the job fails with a retry message, and uses no quota', async () => {
  const { phone, folio } = await slidesForm();
  // As the proxy in front of a relay answers while that is down.
  phone.services.network.fetch.mockImplementation(async (url, request) =>
    url.endsWith('/ai/slides')
      ? { ok: false, status: 503, text: async () => 'Service Unavailable' }
      : nodeFetch(url, request),
  );

  await tap('Generate');
  await tap('Agree');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(folio.jobs.state.getState().jobs).toMatchObject([{ status: 'failed', error: 'relayUnavailable' }]);
  expect((await folio.subscription.refresh()).usage).toContainEqual(
    expect.objectContaining({ feature: 'slides', used: 0 }),
  );
});
