import type { VerifyRequest } from '@saybill/shared';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import type { Credentials } from '../api/http';
import type { Device } from '../offline/device';
import { takeTurns } from '../offline/in-turn';
import { Account } from './account';
import { keepInSync } from './keep-in-sync';
import { createQueryClient } from './query-cache';
import { readSession, SESSION_KEY, writeSession, type StoredSession } from './stored-session';

interface SessionState {
  phase: 'loading' | 'closed' | 'open';
  /** It stays after signing out, for the screens that are still on their way out. */
  account: Account | null;
  email: string | null;
  /** Whether it was the server that ended the last sign-in. */
  expired: boolean;
}

type Ending = 'signed_out' | 'expired';

/** Who is signed in. Only the user or a 401 ends a sign-in; an unreachable server never does. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    phase: 'loading',
    account: null,
    email: null,
    expired: false,
  }));
  readonly queries = createQueryClient();
  readonly anonymousApi: ApiClient;
  private current: { token: string; account: Account; stop: () => void } | null = null;
  private verified: (VerifyRequest & { token: string }) | null = null;
  private readonly inTurn = takeTurns();

  constructor(
    private readonly device: Device,
    private readonly connect: (credentials?: Credentials) => ApiClient,
  ) {
    this.anonymousApi = connect();
  }

  /** Opens the stored sign-in, and follows other browser tabs. Returns how to stop. */
  start(): () => void {
    const restore = (): void => void this.inTurn(() => this.restore());
    restore();
    const stopWatching = this.device.watchStorage((key) => {
      if (key === SESSION_KEY) restore();
    });
    return () => {
      stopWatching();
      void this.inTurn(() => Promise.resolve(this.release()));
    };
  }

  async signIn({ email, code }: VerifyRequest): Promise<void> {
    // A code works once, so its token is kept for another try if the steps below fail.
    if (this.verified?.email !== email || this.verified.code !== code) {
      const { token } = await this.anonymousApi.auth.verify({ email, code });
      this.verified = { email, code, token };
    }
    const { token } = this.verified;
    const session = { token, email, profile: await this.apiFor(token).profile.get() };
    await this.inTurn(async () => {
      await writeSession(this.device.storage, session);
      await this.open(session);
    });
    this.verified = null;
  }

  async signOut(): Promise<void> {
    if (!this.current) return;
    const { token, account } = this.current;
    await this.end(token, 'signed_out');
    // Signing out works offline too: the token is gone from the device, and expires unused.
    account.api.auth.signOut().catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    if (!this.current) return;
    const { token, account } = this.current;
    await account.api.account.remove();
    await this.end(token, 'signed_out');
    await account.wipe('everything');
    // Another request may have met its 401 first.
    this.state.setState({ email: null, expired: false });
  }

  private apiFor(token: string): ApiClient {
    return this.connect({ token, onUnauthorized: () => void this.end(token, 'expired') });
  }

  private async restore(): Promise<void> {
    const stored = await readSession(this.device.storage).catch(() => null);
    if (stored && stored.token === this.current?.token) return;
    if (this.current || !stored) this.state.setState({ phase: 'closed', email: null });
    if (stored) await this.open(stored);
    else this.release();
  }

  private async open({ token, email, profile }: StoredSession): Promise<void> {
    this.release();
    const account = new Account(this.device, this.apiFor(token), this.queries, profile);
    // Every save and replay reads the outbox again, so a failed read here loses nothing.
    await account.records.load().catch(() => undefined);

    const stopSyncing = keepInSync(account);
    const stopStoring = account.profile.subscribe((latest) => {
      writeSession(this.device.storage, { token, email, profile: latest }).catch(() => undefined);
    });
    const stop = (): void => {
      stopSyncing();
      stopStoring();
      account.close();
    };
    this.current = { token, account, stop };
    this.state.setState({ phase: 'open', account, email, expired: false });
  }

  private end(token: string, ending: Ending): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.token !== token) return;
      const { account } = this.current;
      const expired = ending === 'expired';
      this.release();
      // On a full iPhone this rejects, and takes effect once the wipe below has made room.
      await this.device.storage.multiRemove([SESSION_KEY]).catch(() => undefined);
      this.state.setState(({ email }) => ({
        phase: 'closed',
        email: expired ? email : null,
        expired,
      }));
      await account.wipe('cache');
    });
  }

  private release(): void {
    this.current?.stop();
    this.current = null;
    this.queries.clear();
  }
}
