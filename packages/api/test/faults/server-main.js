// The built server as a process of its own, on a clock that the parent process sets.
// Plain JavaScript, so that it runs as in production, with no loader.
import { createApp, readSettings, systemsNamedIn } from '@saybill/api';

let instant = 0;
const clock = { now: () => new Date(instant) };
const settings = readSettings(process.env);
const app = await createApp(settings, { ...systemsNamedIn(settings), clock });
await app.listen(0, '127.0.0.1');

process.on('disconnect', () => process.exit());
process.on('message', (later) => {
  instant = later;
  process.send('set');
});
process.send(await app.getUrl());
