import type { MigrationInterface, QueryRunner } from 'typeorm';

const OWNER = 'owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE';

// sort_key is short enough for an index and a cursor, however far folding stretches the name.
const NAMED_RECORD = `
  id uuid PRIMARY KEY,
  ${OWNER},
  revision integer NOT NULL,
  name text NOT NULL,
  search_key text NOT NULL,
  sort_key text COLLATE "C" GENERATED ALWAYS AS (left(search_key, 100)) STORED,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (owner_id, id)`;

export class Accounts1798761600000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE profiles (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        sign_in_email text NOT NULL UNIQUE,
        business_name text NOT NULL DEFAULT '',
        address text NOT NULL DEFAULT '',
        tax_id text,
        email text NOT NULL,
        phone text,
        payment_terms text,
        currency text NOT NULL DEFAULT 'EUR',
        default_vat_bp integer NOT NULL DEFAULT 2000 CHECK (default_vat_bp BETWEEN 0 AND 10000),
        default_validity_days integer NOT NULL DEFAULT 30,
        time_zone text NOT NULL DEFAULT 'UTC',
        country text,
        language text NOT NULL DEFAULT 'en',
        vat_regime text NOT NULL DEFAULT 'standard',
        vat_reason text,
        legal_name text,
        legal_form text,
        registration_number text,
        insurance text,
        legal_text text,
        accent_color text,
        logo_id uuid,
        iban text,
        bic text,
        account_holder text,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE logos (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        ${OWNER},
        media_type text NOT NULL,
        content bytea NOT NULL,
        UNIQUE (owner_id, id)
      );
      ALTER TABLE profiles ADD FOREIGN KEY (id, logo_id) REFERENCES logos (owner_id, id);

      CREATE TABLE sign_in_codes (
        email text PRIMARY KEY,
        code_hash bytea,
        sent_at timestamptz,
        wrong_tries integer NOT NULL DEFAULT 0,
        day date NOT NULL,
        codes_today integer NOT NULL DEFAULT 0,
        wrong_tries_today integer NOT NULL DEFAULT 0
      );

      CREATE TABLE sessions (
        token_hash bytea PRIMARY KEY,
        ${OWNER},
        last_used_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (owner_id);

      CREATE TABLE quota_usage (
        ${OWNER},
        kind text NOT NULL,
        day date NOT NULL,
        used integer NOT NULL,
        PRIMARY KEY (owner_id, kind)
      );

      CREATE TABLE clients (
        ${NAMED_RECORD},
        email text,
        phone text,
        address text,
        tax_id text,
        kind text NOT NULL DEFAULT 'private',
        registration_number text,
        country text,
        language text,
        archived boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON clients (owner_id, archived, sort_key, id);

      CREATE TABLE services (
        ${NAMED_RECORD},
        unit text NOT NULL,
        unit_price_cents bigint NOT NULL CHECK (unit_price_cents >= 0),
        vat_bp integer CHECK (vat_bp BETWEEN 0 AND 10000)
      );
      CREATE INDEX ON services (owner_id, sort_key, id);

      CREATE TABLE deleted_ids (
        ${OWNER},
        id uuid NOT NULL,
        PRIMARY KEY (owner_id, id)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE deleted_ids, services, clients, quota_usage, sessions, sign_in_codes, logos, profiles',
    );
  }
}
