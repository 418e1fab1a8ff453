import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const APP_FOLDER = new URL('../packages/mobile/', import.meta.url);

export interface Expo {
  /** Resolves once the browser app is bundled, with whether that worked. */
  bundled: Promise<boolean>;
  /** Resolves with its exit code. */
  exited: Promise<number>;
  stop(): Promise<unknown>;
}

async function bundleWebApp(origin: string): Promise<boolean> {
  let page: Response | null = null;
  while (!page)
    page = await fetch(origin, { headers: { Accept: 'text/html' } }).catch(() => sleep(500, null));

  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!script) return false;
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), origin));
  await bundle.arrayBuffer();
  return bundle.ok;
}

export function startExpo(port: number, apiUrl: string): Expo {
  const expo = execa('expo', ['start', '--port', String(port)], {
    cwd: APP_FOLDER,
    preferLocal: true,
    // Expo draws its QR code and reads its keys only when it has the terminal.
    stdio: 'inherit',
    reject: false,
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      // Without this, Expo asks its own servers about versions, and stops if there is no internet.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
  const exited = expo.then(({ exitCode, isTerminated }) => exitCode ?? (isTerminated ? 0 : 1));
  return {
    bundled: bundleWebApp(`http://localhost:${port}`).catch(() => false),
    exited,
    stop() {
      expo.kill();
      return exited;
    },
  };
}
