import {
  API_PREFIX,
  createApp,
  databaseOptions,
  openDatabase,
  SessionsService,
  systemsNamedIn,
  type Settings,
} from '@saybill/api';
import { dayIn, type Client, type Service } from '@saybill/shared';
import { ApiCaller } from '../api-caller.ts';
import { BUSINESS, CLIENTS, SERVICES } from './business.ts';
import { jobPlayer } from './job-player.ts';
import { JOBS } from './jobs.ts';

export const SAMPLE_LOGIN = 'sample@saybill.example';
/** The account gets its login only when it is whole, so an interrupted run starts over. */
const UNFINISHED_LOGIN = 'unfinished-sample@saybill.example';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createEach<Key extends string, Saved>(
  api: ApiCaller,
  path: string,
  inputs: Record<Key, object>,
): Promise<Record<Key, Saved>> {
  const saving = Object.entries(inputs).map(async ([key, input]) => [
    key,
    await api.post(path, input),
  ]);
  return Object.fromEntries(await Promise.all(saving));
}

async function playYear(api: ApiCaller, goBack: (days: number) => Date): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await api.put('/profile', { ...BUSINESS, time_zone: timeZone });
  const clients = await createEach<keyof typeof CLIENTS, Client>(api, '/clients', CLIENTS);
  const services = await createEach<keyof typeof SERVICES, Service>(api, '/services', SERVICES);

  const diary = JOBS.flatMap(({ daysAgo, client, work, story }) => {
    const quantities = Object.entries(work) as [keyof typeof SERVICES, number][];
    const play = jobPlayer(
      api,
      clients[client],
      quantities.map(([key, quantity]) => [services[key], quantity]),
    );
    return story.map(([step, daysLater]) => ({ play, step, daysAgo: daysAgo - daysLater }));
  });
  // Numbers follow dates, so the jobs' steps are played in the order of the calendar.
  for (const { play, step, daysAgo } of diary.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
    await play(step, dayIn(timeZone, goBack(daysAgo)));
  }
}

/** Runs on a server of its own, whose clock it sets and whose mail it drops. */
async function liveThroughYear(settings: Settings, today: number): Promise<void> {
  let now = today - 365 * DAY_MS;
  const app = await createApp(
    { ...settings, RATE_LIMIT_PER_MINUTE: 0, MAILS_PER_DAY: JOBS.length },
    {
      ...systemsNamedIn(settings),
      clock: { now: () => new Date(now++) },
      mailer: { send: async () => 'accepted' },
    },
  );
  try {
    await app.listen(0, '127.0.0.1');
    const { token } = await app.get(SessionsService).open(UNFINISHED_LOGIN);
    await playYear(new ApiCaller((await app.getUrl()) + API_PREFIX, token), (days) => {
      now = Math.max(now, today - days * DAY_MS);
      return new Date(now);
    });
  } finally {
    await app.close();
  }
}

export async function seedSampleAccount(settings: Settings, today: Date): Promise<void> {
  const database = await openDatabase(databaseOptions(settings.DATABASE_URL));
  try {
    const found: unknown[] = await database.query('SELECT FROM profiles WHERE sign_in_email = $1', [
      SAMPLE_LOGIN,
    ]);
    if (found.length > 0) return;

    console.log('Making the sample account and printing its PDFs…');
    await database.query('DELETE FROM profiles WHERE sign_in_email = $1', [UNFINISHED_LOGIN]);
    await liveThroughYear(settings, today.getTime());
    await database.query('UPDATE profiles SET sign_in_email = $2 WHERE sign_in_email = $1', [
      UNFINISHED_LOGIN,
      SAMPLE_LOGIN,
    ]);
  } finally {
    await database.destroy();
  }
}
