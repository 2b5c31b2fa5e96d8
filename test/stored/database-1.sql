CREATE SCHEMA dumped_schema;
CREATE UNLOGGED TABLE dumped_schema.daily_counts (
    day text NOT NULL,
    subject text NOT NULL,
    count integer NOT NULL
);
CREATE TABLE dumped_schema.installs (
    id text NOT NULL,
    month text,
    month_ends_at timestamp with time zone,
    trials_used text[] NOT NULL
);
CREATE TABLE dumped_schema.invoices (
    reference text NOT NULL,
    subscription_id uuid NOT NULL,
    tier text NOT NULL,
    period text NOT NULL,
    amount_cents integer NOT NULL,
    is_renewal boolean NOT NULL,
    status text NOT NULL,
    payment_failed boolean NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone
);
CREATE TABLE dumped_schema.jobs (
    install_id text NOT NULL,
    id text NOT NULL,
    feature text NOT NULL,
    month text NOT NULL,
    status text NOT NULL,
    units integer NOT NULL,
    chunk_count integer NOT NULL,
    chunks jsonb NOT NULL,
    held_until timestamp with time zone NOT NULL
);
CREATE TABLE dumped_schema.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE dumped_schema.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE dumped_schema.subscriptions (
    id uuid NOT NULL,
    install_id text NOT NULL,
    recovery_code text NOT NULL,
    email text,
    language text NOT NULL,
    cancelled boolean NOT NULL,
    plan jsonb,
    renews_at timestamp with time zone
);
CREATE TABLE dumped_schema.terms (
    subscription_id uuid NOT NULL,
    kind text NOT NULL,
    tier text NOT NULL,
    period text NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL
);
CREATE TABLE dumped_schema.unsent_receipts (
    reference text NOT NULL,
    attempts integer NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL
);
INSERT INTO dumped_schema.daily_counts VALUES ('2027-01-15', 'subscription a53653b6-ea95-4ab0-bb77-3b7b11b3e5d3', 1);
INSERT INTO dumped_schema.daily_counts VALUES ('2027-01-15', 'checkout 127.0.0.1', 3);
INSERT INTO dumped_schema.installs VALUES ('1f62becb1363bc86f7c3bf1f35196457b2d01ba085946a374854b4727f98df29', '2027-01', '2027-01-31 23:00:00+00', '{}');
INSERT INTO dumped_schema.installs VALUES ('db774556da1b784c99828e13f3d713dadaca1d6158ba73f94244c4b2bcd308e5', NULL, NULL, '{plus}');
INSERT INTO dumped_schema.invoices VALUES ('M6F3-WNMS-Q5DP', 'a53653b6-ea95-4ab0-bb77-3b7b11b3e5d3', 'basic', 'year', 2499, false, 'paid', false, '2027-01-15 12:00:00+00', '2027-01-15 12:00:00+00');
INSERT INTO dumped_schema.invoices VALUES ('84JM-Y9D1-M7QH', '91aaccd0-b3b4-4189-b3cc-aba2e815f323', 'plus', 'month', 699, false, 'open', false, '2027-01-15 12:00:00+00', NULL);
INSERT INTO dumped_schema.jobs VALUES ('1f62becb1363bc86f7c3bf1f35196457b2d01ba085946a374854b4727f98df29', 'eaa78f55-44de-4638-aee3-5e9c88f44190', 'slides', '2027-01', 'counted', 1, 1, '{"0": {"size": {"characters": 11, "paragraphs": 1}, "resends": 0, "isAnswered": true, "fingerprint": "2ucGMiC04DfD9rLP6Pfsj1tZZ9-KhFV3O_apEkbHJ8w", "firstSentAtMs": 1800014400000}}', '2027-01-15 12:03:00+00');
INSERT INTO dumped_schema.kysely_migration VALUES ('001-quota', '2027-01-07T22:59:35.571Z');
INSERT INTO dumped_schema.kysely_migration VALUES ('002-billing', '2027-01-07T22:59:35.632Z');
INSERT INTO dumped_schema.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO dumped_schema.subscriptions VALUES ('a53653b6-ea95-4ab0-bb77-3b7b11b3e5d3', '1f62becb1363bc86f7c3bf1f35196457b2d01ba085946a374854b4727f98df29', '8YEC-XMZ8-DBQJ-7FHN-MTGY', NULL, 'en', false, '{"tier": "basic", "period": "year"}', '2028-01-15 12:00:00+00');
INSERT INTO dumped_schema.subscriptions VALUES ('91aaccd0-b3b4-4189-b3cc-aba2e815f323', 'db774556da1b784c99828e13f3d713dadaca1d6158ba73f94244c4b2bcd308e5', '91R1-PMVR-8SXV-FGAV-5VFR', NULL, 'en', false, NULL, NULL);
INSERT INTO dumped_schema.terms VALUES ('a53653b6-ea95-4ab0-bb77-3b7b11b3e5d3', 'paid', 'basic', 'year', '2027-01-15 12:00:00+00', '2028-01-15 12:00:00+00');
INSERT INTO dumped_schema.terms VALUES ('91aaccd0-b3b4-4189-b3cc-aba2e815f323', 'trial', 'plus', 'month', '2027-01-15 12:00:00+00', '2027-01-22 12:00:00+00');
ALTER TABLE ONLY dumped_schema.daily_counts
    ADD CONSTRAINT daily_counts_pkey PRIMARY KEY (day, subject);
ALTER TABLE ONLY dumped_schema.installs
    ADD CONSTRAINT installs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY dumped_schema.invoices
    ADD CONSTRAINT invoices_pkey PRIMARY KEY (reference);
ALTER TABLE ONLY dumped_schema.jobs
    ADD CONSTRAINT jobs_pkey PRIMARY KEY (install_id, id);
ALTER TABLE ONLY dumped_schema.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY dumped_schema.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY dumped_schema.subscriptions
    ADD CONSTRAINT subscriptions_install_id_key UNIQUE (install_id);
ALTER TABLE ONLY dumped_schema.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY dumped_schema.subscriptions
    ADD CONSTRAINT subscriptions_recovery_code_key UNIQUE (recovery_code);
ALTER TABLE ONLY dumped_schema.terms
    ADD CONSTRAINT terms_pkey PRIMARY KEY (subscription_id, starts_at);
ALTER TABLE ONLY dumped_schema.unsent_receipts
    ADD CONSTRAINT unsent_receipts_pkey PRIMARY KEY (reference);
CREATE INDEX jobs_month_idx ON dumped_schema.jobs USING btree (month);
CREATE UNIQUE INDEX one_open_invoice ON dumped_schema.invoices USING btree (subscription_id) WHERE (status = 'open'::text);
CREATE INDEX subscriptions_renews_at_idx ON dumped_schema.subscriptions USING btree (renews_at);
ALTER TABLE ONLY dumped_schema.invoices
    ADD CONSTRAINT invoices_subscription_id_fkey FOREIGN KEY (subscription_id) REFERENCES dumped_schema.subscriptions(id);
ALTER TABLE ONLY dumped_schema.jobs
    ADD CONSTRAINT jobs_install_id_fkey FOREIGN KEY (install_id) REFERENCES dumped_schema.installs(id);
ALTER TABLE ONLY dumped_schema.subscriptions
    ADD CONSTRAINT subscriptions_install_id_fkey FOREIGN KEY (install_id) REFERENCES dumped_schema.installs(id);
ALTER TABLE ONLY dumped_schema.terms
    ADD CONSTRAINT terms_subscription_id_fkey FOREIGN KEY (subscription_id) REFERENCES dumped_schema.subscriptions(id) ON DELETE CASCADE;
ALTER TABLE ONLY dumped_schema.unsent_receipts
    ADD CONSTRAINT unsent_receipts_reference_fkey FOREIGN KEY (reference) REFERENCES dumped_schema.invoices(reference);
