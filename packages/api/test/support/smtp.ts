import { EventEmitter, once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/**
 * `refuse` turns down the recipient, and `refuse-message` the message once it has arrived.
 * `stall` and `hang-up` take the whole message and give no answer, so the sender can't know.
 * `stall-early` and `hang-up-early` do so before the message, and `hang-up-midway` during it.
 */
type SmtpBehaviour =
  | 'accept'
  | 'refuse'
  | 'refuse-message'
  | 'stall'
  | 'stall-early'
  | 'hang-up'
  | 'hang-up-early'
  | 'hang-up-midway';

type ReceivedMail = ParsedMail & { recipients: string[] };
export type TestSmtp = Awaited<ReturnType<typeof startSmtp>>;

const refusal = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode });

export async function startSmtp(options: SMTPServerOptions = {}) {
  const sockets = new Map<number | undefined, Socket>();
  const chosen = new WeakMap<object, SmtpBehaviour>();
  const stalls = new EventEmitter();
  const held: ((accept: boolean) => void)[] = [];

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onRcptTo(_address, session, answer) {
      const behaviour = typeof smtp.behaviour === 'function' ? smtp.behaviour() : smtp.behaviour;
      chosen.set(session, behaviour);
      if (behaviour === 'hang-up-early') sockets.get(session.remotePort)?.destroy();
      else if (behaviour !== 'stall-early') answer(behaviour === 'refuse' ? refusal(550) : null);
    },
    onData(stream, session, answer) {
      if (chosen.get(session) === 'hang-up-midway') {
        return void stream.once('data', () => sockets.get(session.remotePort)?.destroy());
      }
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((parsed) => {
        const mail = { ...parsed, recipients };
        const behaviour = chosen.get(session);
        const finish = (accept: boolean) => {
          if (accept) smtp.mails.push(mail);
          answer(accept ? null : refusal(554));
        };
        if (behaviour !== 'stall' && behaviour !== 'hang-up') return finish(behaviour === 'accept');
        smtp.unanswered.push(mail);
        if (behaviour === 'hang-up') return void sockets.get(session.remotePort)?.destroy();
        held.push(finish);
        stalls.emit('stall');
      }, answer);
    },
  });
  // Senders that give up, or are killed, reset their connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  listener.on('connection', (socket: Socket) =>
    sockets.set(socket.remotePort, socket.setNoDelay()),
  );
  await once(listener, 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** A function chooses afresh for each mail. */
    behaviour: 'accept' as SmtpBehaviour | (() => SmtpBehaviour),
    /** The mails that were accepted, oldest first. */
    mails: [] as ReceivedMail[],
    /** The mails that arrived whole, and were then stalled or hung up on. */
    unanswered: [] as ReceivedMail[],
    mailsTo: (address: string): ReceivedMail[] =>
      smtp.mails.filter(({ recipients }) => recipients.includes(address)),
    /** The sign-in code in the latest mail to this address. */
    codeFor(address: string): string {
      const code = smtp
        .mailsTo(address)
        .at(-1)
        ?.text?.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
    /** Resolves once this many mails are being stalled. */
    async stalled(count = 1) {
      while (held.length < count) await once(stalls, 'stall');
    },
    /** Answers the stalled mails at last. */
    release(answer: 'accept' | 'refuse' = 'accept') {
      for (const finish of held.splice(0)) finish(answer === 'accept');
    },
    reset() {
      smtp.release('refuse');
      smtp.behaviour = 'accept';
      smtp.mails.length = 0;
      smtp.unanswered.length = 0;
    },
    async close() {
      for (const socket of sockets.values()) socket.destroy();
      await new Promise<void>((resolve) => server.close(() => resolve()));
    },
  };
  return smtp;
}
