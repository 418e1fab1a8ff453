import { AuthModule } from './auth/auth.module.ts';
import { ClientsModule } from './clients/clients.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { ServicesModule } from './services/services.module.ts';

export const featureModules = [
  AuthModule,
  ClientsModule,
  HealthModule,
  ProfileModule,
  ServicesModule,
];
