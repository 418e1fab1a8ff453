import { AiModule } from './ai/ai.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { ClientsModule } from './clients/clients.module.ts';
import { DocumentsModule } from './documents/documents.module.ts';
import { HealthModule } from './health/health.module.ts';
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
  AiModule,
  AuthModule,
  ClientsModule,
  DocumentsModule,
  HealthModule,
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
