import type {
  Buyer,
  Day,
  Deduction,
  DocumentStatus,
  DocumentType,
  Flag,
  Portion,
  RateTotal,
  Seller,
  SupplyKind,
  VatRegime,
} from '@saybill/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { CentsColumn, NullableText } from '../../database/columns.ts';

@Entity('documents')
export class DocumentEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('integer') revision!: number;
  @Column('timestamptz') created_at!: Date;
  @Column('timestamptz') updated_at!: Date;

  @Column('text') type!: DocumentType;
  @Column('boolean') is_deposit!: boolean;
  @Column('text') status!: DocumentStatus;
  @NullableText() pdf_path!: string | null;

  // Set together when a number is taken, and cleared together when it goes back.
  @NullableText() number!: string | null;
  @Column('jsonb', { nullable: true }) seller!: Seller | null;
  @Column('jsonb', { nullable: true }) buyer!: Buyer | null;
  @NullableText() search_key!: string | null;

  @Column('uuid', { nullable: true }) client_id!: string | null;
  @Column('date') issue_date!: Day;
  @Column('integer', { nullable: true }) validity_days!: number | null;
  @Column('date', { nullable: true }) valid_until!: Day | null;
  @Column('date', { nullable: true }) due_date!: Day | null;
  @Column('text') currency!: string;
  @Column('integer') vat_bp!: number;
  @Column('text') vat_regime!: VatRegime;
  @NullableText() vat_reason!: string | null;
  @Column('jsonb', { nullable: true }) discount!: Portion | null;
  @Column('date', { nullable: true }) supply_date!: Day | null;
  @NullableText() supply_kind!: SupplyKind | null;
  @NullableText() work_site!: string | null;
  @NullableText() order_number!: string | null;
  @NullableText() notes!: string | null;
  @NullableText() ai_source_text!: string | null;
  @Column('jsonb') flags!: Flag[];

  @CentsColumn() subtotal_cents!: number;
  @CentsColumn() vat_cents!: number;
  @CentsColumn() total_cents!: number;
  @CentsColumn() paid_cents!: number;
  @CentsColumn() credited_cents!: number;
  @CentsColumn() prepaid_cents!: number;
  @Column('jsonb') vat_breakdown!: RateTotal[];
  @Column('jsonb') deductions!: Deduction[];
  @Column('jsonb') pinned_vat!: RateTotal[];

  // The span of its payments, which lets an index find what was paid in a period.
  @Column('date', { nullable: true }) first_paid_on!: Day | null;
  @Column('date', { nullable: true }) last_paid_on!: Day | null;

  @Column('uuid', { nullable: true }) source_quote_id!: string | null;
  @Column('uuid', { nullable: true }) final_invoice_id!: string | null;
  @Column('uuid', { nullable: true }) credited_invoice_id!: string | null;
  @Column('uuid', { nullable: true }) replaces_id!: string | null;
}
