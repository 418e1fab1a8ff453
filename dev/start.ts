import { existsSync } from 'node:fs';
import {
  createApp,
  explainStartFailure,
  readSettings,
  systemsNamedIn,
  type Settings,
} from '@saybill/api';
import { startExpo } from './expo.ts';
import { printingCodes, startInbox } from './inbox.ts';
import { freePort, lanAddress } from './network.ts';
import { createDevDatabaseIfMissing, devDatabaseUrl } from './postgres.ts';
import { SAMPLE_LOGIN, seedSampleAccount } from './sample/seed.ts';
import { standInLanguageModel } from './stand-ins/language-model.ts';
import { standInSpeechModel } from './stand-ins/speech-model.ts';

const running: (() => Promise<unknown>)[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled(running.map((stop) => stop()));
  process.exit(exitCode);
}

function summary(settings: Settings, appPort: number, inboxPort: number): string {
  const { PORT, LLM_BASE_URL, LLM_MODEL, SPEECH_URL } = settings;
  const drafting = LLM_BASE_URL
    ? `${LLM_MODEL} at ${LLM_BASE_URL}`
    : 'a stand-in. For a real model, set LLM_BASE_URL and LLM_MODEL.';
  const dictation =
    SPEECH_URL ?? 'a stand-in. For a real model, set SPEECH_URL (and SPEECH_MODEL).';
  return `
  Browser    http://localhost:${appPort}
  Phone      exp://${lanAddress()}:${appPort}, on the same network
  Inbox      http://localhost:${inboxPort} (no mail leaves this machine)
  API        http://localhost:${PORT}/api/v1, described at /api/docs
  Sign in    ${SAMPLE_LOGIN} has a year of work; any other address starts afresh.
             Each sign-in code is printed here.
  Drafting   ${drafting}
  Dictation  ${dictation}

  Settings come from the environment or a .env file. Ctrl-C stops everything.
`;
}

async function start(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const apiPort = await freePort('PORT', 3000);
  const appPort = await freePort('EXPO_PORT', 8081);
  const inboxPort = await freePort('INBOX_PORT', 1080);
  await createDevDatabaseIfMissing();

  const inbox = await startInbox(inboxPort);
  running.push(inbox.stop);

  const appOrigins = ['localhost', '127.0.0.1', lanAddress()].map(
    (host) => `http://${host}:${appPort}`,
  );
  const settings = readSettings({
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'billing@saybill.example',
    CORS_ORIGINS: appOrigins.join(),
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
    SMTP_URL: inbox.smtpUrl,
  });
  await seedSampleAccount(settings, new Date());
  const named = systemsNamedIn(settings);
  const app = await createApp(settings, {
    ...named,
    mailer: printingCodes(named.mailer),
    languageModel: named.languageModel ?? standInLanguageModel,
    speechModel: named.speechModel ?? standInSpeechModel,
  });
  running.push(() => app.close());
  await named.pdfPrinter.warmUp();
  await app.listen(apiPort, settings.HOST);

  console.log(summary(settings, appPort, inboxPort));
  console.log('Bundling the app. The first time takes about a minute…');
  const expo = startExpo(
    appPort,
    process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress()}:${apiPort}`,
  );
  running.push(expo.stop);
  // Expo reads Ctrl-C as a key, so its exit may be the only sign of it.
  void expo.exited.then(stopAll);
  // Expo explains a failed bundle itself.
  if (await expo.bundled) {
    console.log(
      `\nSaybill is ready: open http://localhost:${appPort} and sign in as ${SAMPLE_LOGIN}\n`,
    );
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

try {
  await start();
} catch (error) {
  if (!isStopping) console.error(explainStartFailure(error));
  await stopAll(1);
}
