import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiCaller } from '../../../../dev/api-caller.ts';
import { at, MAIL, verdict } from '../documents/helpers.ts';
import { aPdf, useServer } from '../support/index.ts';
import { startServerProcess } from './server-process.ts';

const DOCUMENTS = Number(process.env.DRILL_DOCUMENTS ?? 40);
/** How many new documents a round sends at once, on top of those that are unfinished. */
const CONCURRENCY = Number(process.env.DRILL_CONCURRENCY ?? 20);
/** Rounds past the last new document go on striking the unfinished ones. */
const ROUNDS = Math.max(Number(process.env.DRILL_ROUNDS ?? 0), Math.ceil(DOCUMENTS / CONCURRENCY));
const SEED = Number(process.env.DRILL_SEED ?? 20260301);
const CONNECTION_NAME = 'saybill-fault-drill';
const MAIL_FAULTS = [
  'refuse',
  'refuse-message',
  'stall',
  'stall-early',
  'hang-up',
  'hang-up-midway',
  'hang-up-early',
];

const server = useServer();
const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: DOCUMENTS * ROUNDS * 50 });
const oneOf = (choices) => choices[dice.pop() % choices.length];
const replies: Record<string, number> = {};

/** What one tap on Send does, with each request going to any of the servers. */
async function tapSend(servers, { user, id }) {
  async function call(method, route, body?) {
    const reply = await new ApiCaller(oneOf(servers).apiUrl, user.token)
      .request(method, at({ id }, route), body)
      .catch(() => null);
    const outcome = reply ? verdict(reply) : 'no reply';
    replies[outcome] = (replies[outcome] ?? 0) + 1;
    return reply?.status === 200 ? reply.body : null;
  }

  const document = await call('POST', '/number');
  if (document?.status !== 'draft') return;
  const { number, revision } = document;
  if (await call('PUT', `/pdf?revision=${revision}`, aPdf(`${id} ${number}`))) {
    await call('POST', '/send', { ...MAIL, subject: id, revision });
  } else {
    await call('DELETE', '/number');
  }
}

async function cutConnections() {
  const cut = await server.sql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [CONNECTION_NAME],
  );
  return cut.length;
}

/** Gives the ids of the documents that are not sent yet. */
async function checkBooks() {
  const [{ documents, series }] = await server.sql(`SELECT
    (SELECT json_agg(d) FROM (SELECT id, owner_id, type, status, number,
      (SELECT count(*) FROM status_events WHERE document_id = documents.id) AS events FROM documents) d) AS documents,
    (SELECT coalesce(json_agg(number_series), '[]') FROM number_series) AS series`);

  for (const { owner_id, type, last_number } of series) {
    const taken = documents
      .filter(
        (document) => document.owner_id === owner_id && document.type === type && document.number,
      )
      .map(({ number }) => Number(number.slice(-4)));
    expect(taken.sort((a, b) => a - b)).toEqual(
      Array.from({ length: last_number }, (_, index) => index + 1),
    );
  }

  // Whatever reached the mail server, answered or not, carries a number that its document still has.
  for (const { subject: id, attachments } of [...server.smtp.mails, ...server.smtp.unanswered]) {
    const { number } = documents.find((document) => document.id === id);
    expect(attachments).toMatchObject([
      { filename: `${number}.pdf`, content: aPdf(`${id} ${number}`) },
    ]);
  }

  const accepted = server.smtp.mails.map(({ subject }) => subject);
  for (const { id, status, events } of documents) {
    expect(events).toBe(status === 'sent' ? 1 : 0);
    if (status === 'sent') expect(accepted).toContain(id);
  }
  return documents.filter(({ status }) => status === 'draft').map(({ id }) => id);
}

it(
  'keeps every series whole through kills, mail faults and cut connections',
  { timeout: 900_000 },
  async ({ annotate }) => {
    const database = new URL(server.settings.DATABASE_URL);
    database.searchParams.set('application_name', CONNECTION_NAME);
    const env = { DATABASE_URL: database.href, SMTP_URL: server.smtp.url };
    const startImpatient = () => startServerProcess({ ...env, SMTP_TIMEOUT_MS: '2000' });
    const [survivor, firstVictim] = await Promise.all([startImpatient(), startImpatient()]);
    const users = [await server.newAccount(), await server.newAccount()];

    let unfinished = [];
    let cuts = 0;
    let killsMidSend = 0;
    const sentAtOnce = [];
    for (let round = 0; round < ROUNDS; round++) {
      const newDocuments = Math.min(CONCURRENCY, DOCUMENTS - round * CONCURRENCY);
      if (newDocuments <= 0 && unfinished.length === 0) break;
      const victim = round === 0 ? firstVictim : await startImpatient();
      const servers = [survivor, victim];
      // The claims that the last victim left behind time out.
      server.clock.advance({ minutes: 1 });
      await Promise.all(servers.map((one) => one.setClock(server.clock.now())));
      for (let count = 0; count < newDocuments; count++) {
        const user = oneOf(users);
        const { id } = await user.createDraft({ type: oneOf(['quote', 'invoice']) });
        unfinished.push({ user, id });
      }

      // Faults follow the traffic and not a timer, so they strike mid-send on any machine.
      const stride = Math.ceil(unfinished.length / 40);
      const moments = [oneOf([2, 3, 4, 5]) * stride, oneOf([6, 7, 8, 9]) * stride];
      const [killAt, cutAt] = round % 2 === 0 ? moments : moments.reverse();
      const faults = [];
      let mails = 0;
      server.smtp.behaviour = () => {
        mails += 1;
        if (mails === killAt) faults.push(victim.kill());
        if (mails === cutAt) faults.push(cutConnections().then((count) => (cuts += count)));
        return oneOf(['accept', oneOf(MAIL_FAULTS)]);
      };
      const doubleTaps = [oneOf(unfinished), oneOf(unfinished)];
      await Promise.all(
        [...unfinished, ...doubleTaps].map((document) => tapSend(servers, document)),
      );
      await Promise.all([...faults, victim.kill()]);
      sentAtOnce.push(unfinished.length);
      if (mails >= killAt) killsMidSend += 1;

      const unsentIds = await checkBooks();
      unfinished = unfinished.filter(({ id }) => unsentIds.includes(id));
    }

    server.smtp.behaviour = 'accept';
    server.clock.advance({ minutes: 1 });
    const restarted = await startServerProcess(env);
    await restarted.setClock(server.clock.now());
    for (const document of unfinished) await tapSend([restarted], document);
    expect(await checkBooks()).toEqual([]);

    await new ApiCaller(survivor.apiUrl).get('/health/ready');
    expect(replies).not.toHaveProperty('500 internal');
    expect(cuts).toBeGreaterThan(0);
    expect(killsMidSend).toBeGreaterThan(0);
    expect(replies).toHaveProperty('no reply');
    const mails = { accepted: server.smtp.mails.length, unanswered: server.smtp.unanswered.length };
    await annotate(
      JSON.stringify({
        sentAtOnce,
        killsMidSend,
        cuts,
        retriedAfterwards: unfinished.length,
        mails,
        replies,
      }),
    );
  },
);
