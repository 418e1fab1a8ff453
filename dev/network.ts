import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs add interfaces that no phone can reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tailscale|wg)/i;

/** This machine's address for a phone on the same network. */
export function lanAddress(): string {
  const candidates = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? []);
  const usable = candidates.find(
    ({ family, internal, address }) =>
      family === 'IPv4' && !internal && !address.startsWith('169.254.'),
  );
  return usable?.address ?? 'localhost';
}

/** The port that this setting names, or its usual one. Throws if something else has it. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  const probe = createServer();
  try {
    await once(probe.listen(port), 'listening');
  } catch {
    throw new Error(`Port ${port} is not free: stop what uses it, or set ${setting} to another.`);
  }
  await once(probe.close(), 'close');
  return port;
}
