import { AccountModule } from './account/account.module.ts';
import { AiModule } from './ai/ai.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { ClientsModule } from './clients/clients.module.ts';
import { DocumentsModule } from './documents/documents.module.ts';
import { ExportsModule } from './exports/exports.module.ts';
import { FacturXModule } from './factur-x/factur-x.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { InvoicingModule } from './invoicing/invoicing.module.ts';
import { NumberingModule } from './numbering/numbering.module.ts';
import { OverviewModule } from './overview/overview.module.ts';
import { PaymentsModule } from './payments/payments.module.ts';
import { PrintingModule } from './printing/printing.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { SendingModule } from './sending/sending.module.ts';
import { ServicesModule } from './services/services.module.ts';
import { StatusesModule } from './statuses/statuses.module.ts';

export const featureModules = [
  AccountModule,
  AiModule,
  AuthModule,
  ClientsModule,
  DocumentsModule,
  ExportsModule,
  FacturXModule,
  HealthModule,
  ImportsModule,
  InvoicingModule,
  NumberingModule,
  OverviewModule,
  PaymentsModule,
  PrintingModule,
  ProfileModule,
  SendingModule,
  ServicesModule,
  StatusesModule,
];
