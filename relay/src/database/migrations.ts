import { sql, type Migration } from 'kysely';

const statements = (text: string): Migration => ({
  async up(database) {
    await sql.raw(text).execute(database);
  },
});

/** Applied in the order of their names. Add to the end, and never change one that has been released. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-quota': statements(`
    create table installs (
      id text primary key,
      month text,
      month_ends_at timestamptz,
      trials_used text[] not null
    );
    create table jobs (
      install_id text not null references installs,
      id text not null,
      feature text not null,
      month text not null,
      status text not null,
      units integer not null,
      chunk_count integer not null,
      chunks jsonb not null,
      held_until timestamptz not null,
      primary key (install_id, id)
    );
    create index on jobs (month);
    -- Unlogged keeps callers' addresses out of the write-ahead log. A crash only starts the day's counts anew.
    create unlogged table daily_counts (
      day text not null,
      subject text not null,
      count integer not null,
      primary key (day, subject)
    );
  `),
  '002-billing': statements(`
    create table subscriptions (
      id uuid primary key,
      install_id text not null unique references installs,
      recovery_code text not null unique,
      email text,
      language text not null,
      cancelled boolean not null,
      plan jsonb,
      renews_at timestamptz
    );
    create index on subscriptions (renews_at);
    create table terms (
      subscription_id uuid not null references subscriptions on delete cascade,
      kind text not null,
      tier text not null,
      period text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      primary key (subscription_id, starts_at)
    );
    create table invoices (
      reference text primary key,
      subscription_id uuid not null references subscriptions,
      tier text not null,
      period text not null,
      amount_cents integer not null,
      is_renewal boolean not null,
      status text not null,
      payment_failed boolean not null,
      issued_at timestamptz not null,
      paid_at timestamptz
    );
    create unique index one_open_invoice on invoices (subscription_id) where status = 'open';
    create table unsent_receipts (
      reference text primary key references invoices,
      attempts integer not null,
      next_attempt_at timestamptz not null
    );
  `),
};
