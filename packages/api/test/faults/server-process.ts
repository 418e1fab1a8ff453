import { fork } from 'node:child_process';
import { once } from 'node:events';
import { API_PREFIX, type Environment } from '@saybill/api';
import { onTestFinished } from 'vitest';

/** A real server process, which lives until it is killed or the test ends. It needs the build. */
export async function startServerProcess(env: Environment) {
  const child = fork(new URL('server-main.js', import.meta.url), {
    execArgv: [],
    env: {
      ...process.env,
      MAIL_FROM: 'billing@service.example',
      MAILS_PER_DAY: '100000',
      RATE_LIMIT_PER_MINUTE: '0',
      DATABASE_POOL_SIZE: '5',
      LOG_LEVEL: 'fatal',
      ...env,
    },
  });
  const exited = once(child, 'exit');
  const kill = () => {
    child.kill('SIGKILL');
    return exited;
  };
  onTestFinished(kill);

  async function nextMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (typeof message !== 'string') throw new Error('The server process has died.');
    return message;
  }

  return {
    apiUrl: (await nextMessage()) + API_PREFIX,
    kill,
    setClock(instant: Date) {
      child.send(instant.toISOString());
      return nextMessage();
    },
  };
}
