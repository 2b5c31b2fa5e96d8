import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../../test/relay/loopback';
import { relayUnderTest } from '../../../test/relay/relay-under-test';
import { smtpMailer } from '../mail/mailer';
import { invoicesCommand } from './invoices-command';
import { recordPayment } from './payments';
import { sendDueReceipts } from './receipts';

const relay = relayUnderTest();

describe('a receipt', () => {
  const withReceipt = { email: 'buyer@example.com', language: 'de' };

  async function startMailServer(options) {
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      ...options,
    });
    const url = `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`;
    return {
      smtp,
      services: { ...relay.services, mailer: smtpMailer({ url, from: 'billing@example.com' }) },
    };
  }

  test("goes by SMTP, in the buyer's language", async () => {
    const mails = [];
    const { smtp, services } = await startMailServer({
      onData: async (stream, _session, done) => done(void mails.push(await text(stream))),
    });
    const { invoice } = await relay.newInstall().checkOut('basic', 'year', withReceipt);

    await invoicesCommand(services, ['paid', invoice.reference]);
    smtp.close();

    expect(mails).toEqual([expect.stringMatching(/To: buyer@example.com.*Basic, ein Jahr.*Betrag: 24,99/s)]);
  });

  test('and the payment both outlast a mail server that is down', async () => {
    const { smtp, services } = await startMailServer({
      onConnect: (_session, done) => done(new Error('Down')),
    });
    const install = relay.newInstall();
    const { invoice } = await install.checkOut('basic', 'year', withReceipt);

    await invoicesCommand(services, ['paid', invoice.reference]);
    smtp.close();
    await relay.wait({ minutes: 5 });

    expect((await install.entitlement()).tier).toBe('basic');
    expect(relay.mails).toMatchObject([{ to: 'buyer@example.com' }]);
  });

  test('is sent once, though several instances look for it', async () => {
    const { invoice } = await relay.newInstall().checkOut('basic', 'year', withReceipt);
    await recordPayment(relay.services, invoice.reference);

    await Promise.all([sendDueReceipts(relay.services), sendDueReceipts(relay.services)]);
    await relay.wait({ days: 1 });

    expect(relay.mails).toHaveLength(1);
  });

  test('is not sent without an address', async () => {
    const { invoice } = await relay.newInstall().checkOut('basic');
    await relay.operator('paid', invoice.reference);

    expect(relay.mails).toEqual([]);
  });

  test("can't be addressed to more than an address", async () => {
    const email = 'buyer@example.com\r\nBcc: other@example.com';

    expect((await relay.newInstall().checkOut('basic', 'year', { email })).error).toBe('badRequest');
  });
});
