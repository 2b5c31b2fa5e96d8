import { screen, waitFor } from '@testing-library/react-native';
import { launch, tap } from '../app/launch';
import { testPhone } from '../app/phone';
import { devRelayForTests } from '../relay/relay-process';

const relay = devRelayForTests();

test('12. starting the Plus trial with notifications allowed schedules a reminder 24 hours before it ends', async () => {
  const { phone, folio } = await launch(await testPhone({ relayUrl: relay.url }));

  await tap('Settings');
  await tap(/^Subscription/);
  await tap('Try Plus free for 7 days');
  await tap('Start free trial');

  expect(await screen.findByText(/^Free trial until/)).toBeVisible();
  const { trialEndsAt } = await folio.subscription.entitlement();
  await waitFor(() =>
    expect([...phone.services.notifications.scheduled.values()]).toMatchObject([
      { title: 'Your Plus trial ends tomorrow', at: new Date(Date.parse(trialEndsAt) - 24 * 60 * 60 * 1000) },
    ]),
  );
});
