import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerGuard } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ErrorFilter } from './common/http/error.filter.ts';
import { throttling } from './common/http/throttling.ts';
import { InputPipe } from './common/http/validation.pipe.ts';
import { Clock, LANGUAGE_MODEL, SETTINGS, SPEECH_MODEL } from './common/index.ts';
import type { Settings } from './config/settings.ts';
import { databaseOptions, openDatabase } from './database/open-database.ts';
import { SignInGuard } from './modules/auth/sign-in.guard.ts';
import { featureModules } from './modules/index.ts';
import { Mailer } from './modules/mail/mailer.ts';
import { PdfPrinter } from './modules/printing/pdf-printer.ts';
import type { OutsideSystems } from './outside-systems.ts';

@Module({})
export class AppModule {
  static using(settings: Settings, systems: OutsideSystems): DynamicModule {
    const database = databaseOptions(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
    const handedIn = [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: systems.clock },
      { provide: Mailer, useValue: systems.mailer },
      { provide: PdfPrinter, useValue: systems.pdfPrinter },
      { provide: LANGUAGE_MODEL, useValue: systems.languageModel },
      { provide: SPEECH_MODEL, useValue: systems.speechModel },
    ];
    return {
      module: AppModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ ...database, autoLoadEntities: true, toRetry: () => false }),
          dataSourceFactory: (withEntities) => openDatabase(withEntities ?? database),
        }),
        ScheduleModule.forRoot(),
        throttling(settings.RATE_LIMIT_PER_MINUTE),
        ...featureModules,
      ],
      providers: [
        ...handedIn,
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_GUARD, useClass: SignInGuard },
        { provide: APP_PIPE, useValue: new InputPipe() },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: handedIn,
    };
  }
}
