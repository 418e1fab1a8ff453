import { Logger } from '@nestjs/common';
import { createApp, explainStartFailure, readSettings, systemsNamedIn } from './index.ts';

try {
  const settings = readSettings(process.env);
  const systems = systemsNamedIn(settings);
  const app = await createApp(settings, systems);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
  await app.listen(settings.PORT, settings.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`, 'Start');
  await systems.pdfPrinter.warmUp();
} catch (error) {
  console.error(explainStartFailure(error));
  process.exit(1);
}
