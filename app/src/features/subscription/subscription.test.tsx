import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launch, tap, type } from '../../../../test/app/launch';
import { testPhone } from '../../../../test/app/phone';
import { fakeBilling } from '../../../../test/app/relay-services';
import { newInstall } from '../../../../test/relay/install';
import { devRelayForTests } from '../../../../test/relay/relay-process';

const relay = devRelayForTests();

const DECK = { feature: 'slides', cost: 1 };

const start = async (options = {}) => launch(await testPhone({ relayUrl: relay.url, ...options }));
const remindersOf = ({ phone }) => phone.services.notifications.scheduled.size;

async function openSubscription() {
  await tap('Settings');
  await tap(/^Subscription/);
}

async function startTrial() {
  await openSubscription();
  await tap('See plans');
  await tap('Start free trial');
  await screen.findByText(/^Free trial until/);
}

async function passGateWith(answer, { folio }, job = DECK) {
  const passes = folio.ai.passGate(job);
  await tap(answer);
  return passes;
}

function addNote({ folio }, name) {
  return folio.storage.inScratch(async (folder) => {
    await folio.storage.files.writeText(`${folder}/note`, 'Hello');
    return folio.library.add({ name, file: { path: `${folder}/note`, extension: 'txt', encrypted: false } });
  });
}

describe('the gate', () => {
  test('makes no request after "Not now"', async () => {
    const app = await start();
    await app.folio.subscription.refresh();
    app.phone.services.network.fetch.mockClear();

    expect(await passGateWith('Not now', app)).toBe(false);
    expect(app.phone.services.network.fetch).not.toHaveBeenCalled();
  });

  test('lets the job go on after Agree, and does not ask again after a restart', async () => {
    const app = await start();
    expect(await passGateWith('Agree', app)).toBe(true);
    app.quit();

    expect(await (await launch(app.phone)).folio.ai.passGate(DECK)).toBe(true);
  });

  test('asks again after Revoke', async () => {
    const app = await start();
    await passGateWith('Agree', app);
    await tap('Settings');
    await tap('Revoke');

    expect(await passGateWith('Not now', app)).toBe(false);
  });

  test('says that AI needs a connection', async () => {
    const app = await start();
    app.phone.services.network.isOnline.mockResolvedValue(false);

    expect(await passGateWith('Agree', app)).toBe(false);
    expect(await screen.findByText('You are offline – AI needs a connection')).toBeVisible();
  });

  test('opens Subscription for a job that costs more than is left', async () => {
    expect(await passGateWith('Agree', await start(), { feature: 'polish', cost: 21 })).toBe(false);

    expect(await screen.findByText('Polished paragraphs: this job needs 21, and you have 20.')).toBeVisible();
    expect(screen.getByText('20 of 20 left')).toBeVisible();
  });
});

describe('the trial reminder', () => {
  test('is not scheduled without permission', async () => {
    const app = await start({ allowsNotifications: false });
    await startTrial();

    await waitFor(async () => expect(await app.phone.services.notifications.permission()).toBe('denied'));
    expect(remindersOf(app)).toBe(0);
  });

  test('is removed by cancelling', async () => {
    const app = await start();
    await startTrial();
    await waitFor(() => expect(remindersOf(app)).toBe(1));

    await tap('Cancel subscription');
    await screen.findByText('Cancel your subscription?');
    await tap('Cancel subscription');

    await waitFor(() => expect(remindersOf(app)).toBe(0));
  });

  test('is removed by its toggle', async () => {
    const app = await start();
    await app.folio.subscription.checkOut({ tier: 'plus', period: 'month' });
    await tap('Settings');
    await tap(/^Allow notifications/);
    await waitFor(() => expect(remindersOf(app)).toBe(1));

    fireEvent(screen.getByLabelText('Trial reminder'), 'valueChange', false);

    await waitFor(() => expect(remindersOf(app)).toBe(0));
  });
});

test('"Start free trial" orders nothing when the trial has already started', async () => {
  const { folio } = await start();
  await openSubscription();
  await tap('See plans');
  await folio.subscription.refresh();
  await folio.subscription.provider.startCheckout(await folio.relay.installId(), 'plus', 'month');

  await tap('Start free trial');

  await screen.findByText(/^Free trial until/);
  expect((await folio.subscription.refresh()).invoice).toBeNull();
});

test('ordering gives an invoice whose reference can be copied', async () => {
  const { folio, phone } = await start();
  await openSubscription();
  await tap('See plans');
  await tap('Yearly');
  await tap(/€24\.99/);
  await tap('Continue with Basic');
  await tap('Order and pay by invoice');
  await tap('Copy Reference');

  expect(await folio.subscription.entitlement()).toMatchObject({
    tier: 'free',
    invoice: { amountCents: 2499, reference: await phone.services.clipboard.read() },
  });
});

test('Restore on a new phone takes the recovery code', async () => {
  const { recoveryCode } = await newInstall(relay.url).checkOut('premium');
  await start();
  await openSubscription();

  await tap('Restore');
  await type('Recovery code', recoveryCode);
  await tap('Restore');

  expect(await screen.findByText('1,500 of 1,500 left')).toBeVisible();
});

test('a relay that never answers holds up neither the Library nor the cached tier', async () => {
  const app = await start();
  await fakeBilling(app.folio.relay).grant('basic');
  await app.folio.subscription.refresh();
  app.quit();
  let giveUp;
  app.phone.services.network.fetch.mockReturnValue(new Promise((_, reject) => (giveUp = reject)));

  await launch(app.phone);
  await openSubscription();

  expect(await screen.findByText('15 of 15 left')).toBeVisible();
  giveUp(new Error('The test is over.'));
});

test('expiry drops the quotas to free and touches no document', async () => {
  const app = await start();
  await app.folio.subscription.checkOut({ tier: 'plus', period: 'month' });
  const note = await addNote(app, 'Note');

  await fakeBilling(app.folio.relay).expire();
  await openSubscription();

  expect(await screen.findByText('3 of 3 left')).toBeVisible();
  expect(app.folio.library.documents).toMatchObject([{ id: note.id }]);
});

describe('Settings', () => {
  test('changes the language at once', async () => {
    await launch();
    await tap('Settings');
    await tap(/^Language/);
    await tap('Deutsch');

    expect(await screen.findByText('Speicherort')).toBeVisible();
  });

  test('has each new Document copied to the chosen folder, and no older one', async () => {
    const phone = await testPhone();
    const folder = { uri: 'content://invoices', name: 'Invoices' };
    const folders = (phone.services.folders = { pick: async () => folder, copyInto: jest.fn() });
    const app = await launch(phone);
    await addNote(app, 'Older');
    await tap('Settings');
    await tap('Library and a folder');
    await screen.findByText('Invoices');

    const { localPath } = await addNote(app, 'Newer');

    await waitFor(() =>
      expect(folders.copyInto.mock.calls).toEqual([[folder, { path: localPath, fileName: 'Newer.txt' }]]),
    );
  });

  test('has no empty file copied when a new document is begun', async () => {
    const phone = await testPhone();
    const folders = (phone.services.folders = { pick: jest.fn(), copyInto: jest.fn() });
    const { folio } = await launch(phone);
    folio.preferences.setState({ saveFolder: { uri: 'content://invoices', name: 'Invoices' } });

    await tap('Create');
    await tap(/^New workbook/);
    await screen.findByRole('button', { name: 'Save' });

    expect(folders.copyInto).not.toHaveBeenCalled();
  });

  test('shows the licence of what Folio ships', async () => {
    await launch();
    await tap('Settings');
    await tap('Licences');
    await tap(/@babel\/runtime/);

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
