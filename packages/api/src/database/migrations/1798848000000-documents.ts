import type { MigrationInterface, QueryRunner } from 'typeorm';

const DOCUMENTS = `
  CREATE TABLE documents (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    revision integer NOT NULL DEFAULT 1,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    type text NOT NULL CHECK (type IN ('quote', 'invoice', 'credit_note')),
    is_deposit boolean NOT NULL DEFAULT false,
    status text NOT NULL DEFAULT 'draft',
    number text,
    search_key text,
    client_id uuid,
    issue_date date NOT NULL,
    validity_days integer CHECK (validity_days BETWEEN 1 AND 365),
    valid_until date CHECK (valid_until = issue_date + validity_days),
    due_date date CHECK (due_date >= issue_date),
    currency text NOT NULL,
    subtotal_cents bigint NOT NULL CHECK (subtotal_cents >= 0),
    vat_cents bigint NOT NULL CHECK (vat_cents >= 0),
    total_cents bigint NOT NULL CHECK (total_cents = subtotal_cents + vat_cents),
    paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents BETWEEN 0 AND total_cents),
    credited_cents bigint NOT NULL DEFAULT 0 CHECK (credited_cents BETWEEN 0 AND total_cents),
    balance_cents bigint NOT NULL GENERATED ALWAYS AS (
      CASE WHEN type = 'invoice' AND status <> 'draft'
        THEN total_cents - paid_cents - credited_cents ELSE 0 END
    ) STORED,
    prepaid_cents bigint NOT NULL DEFAULT 0 CHECK (prepaid_cents >= 0),
    first_paid_on date,
    last_paid_on date,
    source_quote_id uuid,
    final_invoice_id uuid,
    credited_invoice_id uuid,
    replaces_id uuid,
    pdf_path text,
    vat_bp integer NOT NULL CHECK (vat_bp BETWEEN 0 AND 10000),
    vat_regime text NOT NULL,
    vat_reason text,
    discount jsonb,
    vat_breakdown jsonb NOT NULL,
    deductions jsonb NOT NULL DEFAULT '[]',
    pinned_vat jsonb NOT NULL DEFAULT '[]',
    supply_date date,
    supply_kind text,
    work_site text,
    order_number text,
    notes text,
    ai_source_text text,
    flags jsonb NOT NULL DEFAULT '[]',
    seller jsonb,
    buyer jsonb,

    UNIQUE (owner_id, id),
    CONSTRAINT documents_number_once UNIQUE (owner_id, number),
    CONSTRAINT documents_client_fk
      FOREIGN KEY (owner_id, client_id) REFERENCES clients (owner_id, id),
    FOREIGN KEY (owner_id, source_quote_id) REFERENCES documents (owner_id, id),
    FOREIGN KEY (owner_id, final_invoice_id) REFERENCES documents (owner_id, id),
    FOREIGN KEY (owner_id, credited_invoice_id) REFERENCES documents (owner_id, id),
    FOREIGN KEY (owner_id, replaces_id) REFERENCES documents (owner_id, id),
    CONSTRAINT documents_status_fits_type CHECK (
      status IN ('draft', 'sent')
      OR (type = 'quote' AND status IN ('accepted', 'declined'))
      OR (type = 'invoice' AND status = 'paid')
    ),
    CONSTRAINT documents_sent_has_number CHECK (status = 'draft' OR number IS NOT NULL),
    CONSTRAINT documents_number_freezes_parties CHECK (
      num_nulls(number, search_key, seller, buyer) IN (0, 4)
    ),
    CONSTRAINT documents_paid_owes_nothing CHECK (
      status <> 'paid' OR paid_cents + credited_cents >= total_cents
    ),
    CONSTRAINT documents_deposit_has_quote CHECK (NOT is_deposit OR source_quote_id IS NOT NULL),
    CONSTRAINT documents_credit_note_has_invoice CHECK (
      (type = 'credit_note') = (credited_invoice_id IS NOT NULL)
    )
  );

  -- A quote has one first final invoice and an invoice one replacement, so finals form one chain.
  CREATE UNIQUE INDEX documents_one_final_invoice ON documents (source_quote_id)
    WHERE source_quote_id IS NOT NULL AND NOT is_deposit AND replaces_id IS NULL;
  CREATE UNIQUE INDEX documents_one_replacement ON documents (replaces_id)
    WHERE replaces_id IS NOT NULL;
  CREATE INDEX ON documents (source_quote_id) WHERE source_quote_id IS NOT NULL;
  CREATE INDEX ON documents (final_invoice_id) WHERE final_invoice_id IS NOT NULL;
  CREATE INDEX ON documents (credited_invoice_id) WHERE credited_invoice_id IS NOT NULL;

  -- One index per list filter, each in list order, so that a page reads only its own rows.
  -- Days come last, where the index can test them without visiting the table.
  CREATE INDEX ON documents (owner_id, created_at, id, issue_date);
  CREATE INDEX ON documents (owner_id, type, created_at, id);
  CREATE INDEX ON documents (owner_id, status, created_at, id);
  CREATE INDEX ON documents (owner_id, type, status, created_at, id);
  CREATE INDEX ON documents (owner_id, currency, created_at, id);
  CREATE INDEX ON documents (client_id, created_at, id);
  CREATE INDEX ON documents (owner_id, issue_date);
  CREATE INDEX documents_sent ON documents (owner_id, valid_until) WHERE status = 'sent';
  CREATE INDEX documents_owed ON documents (owner_id, created_at, id, due_date)
    WHERE balance_cents > 0;
  CREATE INDEX documents_received
    ON documents (owner_id, created_at, id, first_paid_on, last_paid_on) WHERE paid_cents > 0;
  CREATE INDEX documents_to_invoice ON documents (owner_id, created_at, id)
    WHERE status = 'accepted' AND final_invoice_id IS NULL;
`;

const OF_A_DOCUMENT = `
    owner_id uuid NOT NULL,
    document_id uuid NOT NULL,
    FOREIGN KEY (owner_id, document_id) REFERENCES documents (owner_id, id) ON DELETE CASCADE`;

const DEPENDANTS = `
  CREATE TABLE document_lines (
    ${OF_A_DOCUMENT},
    position integer NOT NULL,
    id uuid NOT NULL,
    description text NOT NULL,
    quantity numeric(10, 2) NOT NULL CHECK (quantity > 0),
    unit text NOT NULL,
    unit_price_cents bigint NOT NULL CHECK (unit_price_cents >= 0),
    vat_bp integer CHECK (vat_bp BETWEEN 0 AND 10000),
    service_id uuid,
    ai_flagged boolean NOT NULL DEFAULT false,
    flags jsonb NOT NULL DEFAULT '[]',
    source_text text,
    PRIMARY KEY (document_id, position),
    FOREIGN KEY (owner_id, service_id) REFERENCES services (owner_id, id)
      ON DELETE SET NULL (service_id)
  );
  CREATE INDEX ON document_lines (service_id) WHERE service_id IS NOT NULL;

  CREATE TABLE document_pdfs (
    ${OF_A_DOCUMENT},
    shows_number boolean NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (document_id)
  );
  -- A PDF is compressed already.
  ALTER TABLE document_pdfs ALTER content SET STORAGE EXTERNAL;

  CREATE TABLE status_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    ${OF_A_DOCUMENT},
    position integer NOT NULL,
    kind text NOT NULL,
    from_status text NOT NULL,
    to_status text NOT NULL,
    at timestamptz NOT NULL,
    channel text,
    recipient text,
    UNIQUE (document_id, position)
  );

  CREATE TABLE send_attempts (
    id uuid PRIMARY KEY,
    ${OF_A_DOCUMENT},
    channel text NOT NULL,
    started_at timestamptz NOT NULL,
    claimed_until timestamptz
  );
  CREATE INDEX ON send_attempts (document_id);

  CREATE TABLE payments (
    id uuid NOT NULL,
    ${OF_A_DOCUMENT},
    position integer NOT NULL,
    paid_on date NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
    currency text NOT NULL,
    method text,
    reverses_id uuid CHECK ((reverses_id IS NULL) = (amount_cents > 0)),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (document_id, id),
    CONSTRAINT payments_reversed_once UNIQUE (document_id, reverses_id),
    FOREIGN KEY (document_id, reverses_id) REFERENCES payments (document_id, id)
  );
  CREATE INDEX ON payments (owner_id, paid_on);

  CREATE TABLE number_series (
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    type text NOT NULL,
    year integer NOT NULL,
    last_number integer NOT NULL CHECK (last_number >= 0),
    PRIMARY KEY (owner_id, type, year)
  );
`;

export class Documents1798848000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(DOCUMENTS);
    await runner.query(DEPENDANTS);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE number_series, payments, send_attempts, status_events, document_pdfs,
        document_lines, documents
    `);
  }
}
