export { API_PREFIX, type Clock } from './common/index.ts';
export { readSettings, type Environment, type Settings } from './config/settings.ts';
export { createApp } from './create-app.ts';
export { databaseOptions, openDatabase } from './database/open-database.ts';
export { SessionsService } from './modules/auth/sessions.service.ts';
export type { Mailer, MailOutcome, OutgoingMail } from './modules/mail/mailer.ts';
export { findChromium } from './modules/printing/chromium.ts';
export { systemsNamedIn, type OutsideSystems } from './outside-systems.ts';
export { explainStartFailure } from './start-failure.ts';
