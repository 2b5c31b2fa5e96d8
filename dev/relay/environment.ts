/** What the dev relay and the tests use where the environment says nothing else. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://folio:folio@localhost:5432/folio',
  DATABASE_SCHEMA: 'folio_dev',
  // A phone on the same network has to reach it, and no proxy stands in between.
  HOST: '0.0.0.0',
  PROXY_HOPS: '0',
  BANK_HOLDER: 'Folio (example account)',
  BANK_IBAN: 'DE00123456780000000000',
  BANK_BIC: 'EXAMDEFFXXX',
  RECEIPT_FOOTER: 'Sent by the dev relay. No money has moved.',
};
