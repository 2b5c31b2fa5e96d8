import { entitlementSchema } from '@folio/contract/relay/billing';
import * as v from 'valibot';
import { relayUnderTest } from '../../../test/relay/relay-under-test';

const relay = relayUnderTest();

const noonOn = (day) => `${day}T12:00:00.000Z`;
const cancel = (install) => install.send('POST', '/billing/cancel', {});
const restore = (install, recoveryCode) => install.send('POST', '/billing/restore', { recoveryCode });
const payOpenInvoice = async (install) =>
  relay.operator('paid', (await install.entitlement()).invoice.reference);

/** Has paid for Basic from 15 January to 15 February. */
async function subscriber() {
  const install = relay.newInstall();
  await install.checkOut('basic');
  await payOpenInvoice(install);
  return install;
}

test('the products have their prices in EUR, and Plus and Premium a trial', async () => {
  const { currency, products } = await (await fetch(`${relay.url}/billing/products`)).json();

  expect(currency).toBe('EUR');
  expect(products.map((product) => Object.values(product).join(' '))).toEqual([
    'basic month 299 0',
    'basic year 2499 0',
    'plus month 699 7',
    'plus year 5999 7',
    'premium month 1499 7',
    'premium year 12999 7',
  ]);
});

test('a new install is free, and asking so stores nothing', async () => {
  const install = relay.newInstall();

  const entitlement = v.parse(entitlementSchema, await install.entitlement());

  expect(entitlement).toMatchObject({ tier: 'free', status: 'none', customerRef: install.installId });
  expect(await relay.databaseDump()).not.toContain(install.installId);
});

describe('a trial', () => {
  test('starts at once and lasts seven days', async () => {
    expect(await relay.newInstall().checkOut('plus')).toMatchObject({
      tier: 'plus',
      status: 'trial',
      trialEndsAt: noonOn('2027-01-22'),
      invoice: null,
    });
  });

  test('ends with no grace and no invoice', async () => {
    const install = relay.newInstall();
    await install.checkOut('plus');
    await relay.wait({ days: 7 });

    expect(await install.entitlement()).toMatchObject({ tier: 'free', status: 'expired', invoice: null });
  });

  test('is given once for each family, whatever the period', async () => {
    const install = relay.newInstall();
    await install.checkOut('plus', 'month');
    await relay.wait({ days: 8 });

    expect(await install.checkOut('plus', 'year')).toMatchObject({ tier: 'free', trialOffers: ['premium'] });
    expect(await install.checkOut('premium')).toMatchObject({ tier: 'premium', status: 'trial' });
  });

  test('runs to its end before the paid period begins', async () => {
    const install = relay.newInstall();
    await install.checkOut('plus');
    await install.checkOut('plus');
    await payOpenInvoice(install);
    await relay.wait({ days: 7 });

    expect(await install.entitlement()).toMatchObject({ status: 'active', endsAt: noonOn('2027-02-22') });
  });

  test('of a higher tier pauses paid time', async () => {
    const install = await subscriber();
    await install.checkOut('premium');
    await relay.wait({ days: 7 });

    expect(await install.entitlement()).toMatchObject({ tier: 'basic', endsAt: noonOn('2027-02-22') });
  });
});

describe('an invoice', () => {
  test('has a reference and the bank details, and grants nothing', async () => {
    expect(await relay.newInstall().checkOut('basic', 'year')).toMatchObject({
      tier: 'free',
      status: 'none',
      invoice: { reference: expect.any(String), amountCents: 2499, bank: relay.services.settings.bank },
    });
  });

  test('keeps its reference when checkout is repeated', async () => {
    const install = relay.newInstall();

    const [first, second] = await Promise.all([install.checkOut('basic'), install.checkOut('basic')]);

    expect(second.invoice).toEqual(first.invoice);
  });

  test('is listed for the operator until it is paid', async () => {
    const install = relay.newInstall();
    const { invoice } = await install.checkOut('basic');

    expect(await relay.operator()).toBe(
      `${invoice.reference}     2.99 EUR  issued 2027-01-15  basic for a month`,
    );
    await payOpenInvoice(install);
    expect(await relay.operator()).toBe('No invoice is open.');
  });

  test('starts its period on the day that its payment is recorded', async () => {
    const install = relay.newInstall();
    await install.checkOut('basic', 'year');
    await relay.wait({ days: 3 });
    await payOpenInvoice(install);

    expect(await install.entitlement()).toMatchObject({
      tier: 'basic',
      status: 'active',
      endsAt: noonOn('2028-01-18'),
    });
  });

  test('grants one period however often its payment is recorded', async () => {
    const install = relay.newInstall();
    const { reference } = (await install.checkOut('basic')).invoice;

    await Promise.all([relay.operator('paid', reference), relay.operator('paid', reference)]);
    await relay.operator('failed', reference);

    expect(await install.entitlement()).toMatchObject({ status: 'active', endsAt: noonOn('2027-02-15') });
  });

  test('is found as a bank statement spells its reference', async () => {
    const { reference } = (await relay.newInstall().checkOut('basic')).invoice;

    expect(await relay.operator('paid', ...reference.toLowerCase().split('-'))).toBe(
      'The payment is recorded.',
    );
  });

  test('that does not exist is named in the error', async () => {
    await expect(relay.operator('paid', 'ABC')).rejects.toThrow('No invoice has the reference ABC');
  });

  test('whose first payment fails gives no grace, and stays payable', async () => {
    const install = relay.newInstall();
    await relay.operator('failed', (await install.checkOut('basic')).invoice.reference);

    expect(await install.entitlement()).toMatchObject({ tier: 'free', invoice: { paymentFailed: true } });
  });

  test('that was withdrawn still grants its time when the money arrives', async () => {
    const install = relay.newInstall();
    const { invoice } = await install.checkOut('basic');
    await cancel(install);

    await relay.operator('paid', invoice.reference);

    expect(await install.entitlement()).toMatchObject({ tier: 'basic', cancelled: true });
  });
});

describe('renewal', () => {
  test('is invoiced fourteen days before the period ends', async () => {
    const install = await subscriber();

    await relay.wait({ days: 16 });
    expect((await install.entitlement()).invoice).toBeNull();
    await relay.wait({ days: 1 });
    expect((await install.entitlement()).invoice).toMatchObject({ isRenewal: true, amountCents: 299 });
  });

  test('adds its period to the end, however early it is paid', async () => {
    const install = await subscriber();
    await relay.wait({ days: 20 });
    await payOpenInvoice(install);
    await relay.wait({ minutes: 1 });

    expect(await install.entitlement()).toMatchObject({ endsAt: noonOn('2027-03-15'), invoice: null });
  });

  test('that fails leaves the tier for seven days of grace', async () => {
    const install = await subscriber();
    await relay.wait({ months: 1 });
    await relay.operator('failed', (await install.entitlement()).invoice.reference);

    expect(await install.entitlement()).toMatchObject({
      tier: 'basic',
      status: 'grace',
      endsAt: noonOn('2027-02-22'),
    });
  });

  test('that is paid during grace gives a whole period', async () => {
    const install = await subscriber();
    await relay.wait({ months: 1, days: 2 });
    await payOpenInvoice(install);

    expect(await install.entitlement()).toMatchObject({ status: 'active', endsAt: noonOn('2027-03-17') });
  });

  test('that stays unpaid drops the quotas to free', async () => {
    const install = await subscriber();
    await install.ask('slides', 'Solar roofs');
    await relay.wait({ months: 1, days: 7 });

    expect(await install.entitlement()).toMatchObject({ tier: 'free', status: 'expired' });
    expect((await install.ask('translate', 'Hello')).status).toBe(402);
  });
});

describe('cancelling', () => {
  test('keeps the tier until the period ends, and no renewal is invoiced', async () => {
    const install = await subscriber();
    await cancel(install);
    await relay.wait({ days: 30 });

    expect(await install.entitlement()).toMatchObject({ tier: 'basic', cancelled: true, invoice: null });
  });

  test('leaves no grace', async () => {
    const install = await subscriber();
    await cancel(install);
    await relay.wait({ months: 1 });

    expect((await install.checkOut('basic')).status).toBe('expired');
  });
});

describe('restoring', () => {
  test('with no code gives the entitlement of this install', async () => {
    expect((await restore(await subscriber(), undefined)).body.tier).toBe('basic');
  });

  test('with the code, however it is typed, moves the subscription to the new phone', async () => {
    const oldPhone = await subscriber();
    const typed = (await oldPhone.entitlement()).recoveryCode.toLowerCase().replaceAll('-', ' ');

    expect((await restore(relay.newInstall(), typed)).body.tier).toBe('basic');
    expect((await oldPhone.entitlement()).tier).toBe('free');
  });

  test("brings along the month's use and the trials that were taken", async () => {
    const [oldPhone, newPhone] = [relay.newInstall(), relay.newInstall()];
    const { recoveryCode } = await oldPhone.checkOut('plus');
    await oldPhone.ask('slides', 'Solar roofs');

    expect((await restore(newPhone, recoveryCode)).body.trialOffers).toEqual(['premium']);
    expect(await newPhone.used('slides')).toBe(1);
  });

  test('keeps the time that the new phone had paid for too', async () => {
    const [oldPhone, newPhone] = [await subscriber(), await subscriber()];

    const { body } = await restore(newPhone, (await oldPhone.entitlement()).recoveryCode);

    expect(body.endsAt).toBe(noonOn('2027-03-18'));
  });

  test('with an unknown code says so', async () => {
    expect((await restore(relay.newInstall(), 'AAAA-BBBB')).body.error).toBe('unknownRecoveryCode');
  });
});
