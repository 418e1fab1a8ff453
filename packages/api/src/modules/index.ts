import { AiModule } from './ai/ai.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { ClientsModule } from './clients/clients.module.ts';
import { HealthModule } from './health/health.module.ts';
import { PrintingModule } from './printing/printing.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { ServicesModule } from './services/services.module.ts';

export const featureModules = [
  AiModule,
  AuthModule,
  ClientsModule,
  HealthModule,
  PrintingModule,
  ProfileModule,
  ServicesModule,
];
