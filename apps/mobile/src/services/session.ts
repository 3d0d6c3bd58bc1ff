import type { LoginReply } from '@catkin/core/api/replies';
import { Mutex } from 'async-mutex';
import { readOutbox } from '../db/outbox-queries';
import type { Device } from '../platform/device';
import { newSessionStore, type SignOutReason } from '../store/session-store';
import { openAccount, type OpenAccount } from './account';
import { backendAt } from './backend';

const LOGIN_KEY = 'catkin.login';

/** Null when the phone holds nothing that the server does not. */
export async function unsentWork({ db, memory }: OpenAccount): Promise<{ logs: number } | null> {
  const { unsent, unsentLogs } = await readOutbox(db);
  const hasFeedback = memory.get('feedback').some(({ status }) => status === 'queued');
  return unsent > 0 || hasFeedback || memory.get('openPurchase') !== null ? { logs: unsentLogs } : null;
}

/** Who is signed in on this phone. */
export class Session {
  readonly store = newSessionStore<OpenAccount>();
  private readonly turn = new Mutex();

  constructor(readonly device: Device) {}

  /** Opens the account of the stored token, if there is one, with no need of the network. */
  resume(): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.account()) return;
      try {
        const stored = await this.device.secrets.getItem(LOGIN_KEY);
        if (stored) await this.enter(JSON.parse(stored));
        else this.store.setState({ phase: 'signedOut' });
      } catch (error) {
        console.warn(error);
        this.store.setState({ phase: 'broken' }, true);
      }
    });
  }

  account(): OpenAccount | undefined {
    const state = this.store.getState();
    return state.phase === 'signedIn' ? state.account : undefined;
  }

  async requestCode(email: string, { isNew }: { isNew: boolean }): Promise<void> {
    await backendAt(this.device.apiUrl)(isNew ? 'POST /auth/signup' : 'POST /auth/code', { data: { email } });
  }

  logIn(email: string, code: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.account()) return;
      const login = await backendAt(this.device.apiUrl)<LoginReply>('POST /auth/login', {
        data: { email, code },
      });
      await this.device.secrets.setItem(LOGIN_KEY, JSON.stringify(login));
      await this.enter(login);
    });
  }

  /** Whatever is unsent stays on the phone for this account's next sign-in. Otherwise nothing stays. */
  async signOut(account: OpenAccount): Promise<void> {
    await this.leave(account, 'asked', { keepDatabase: (await unsentWork(account)) !== null });
    // Offline, the token is merely forgotten, and runs out on the server.
    await account.call('POST /auth/logout').catch(() => undefined);
  }

  /** Deletes nothing on the phone unless the server has deleted its copies. */
  async deleteAllData(account: OpenAccount): Promise<'erased' | 'offline' | 'unconfirmed'> {
    const succeeds = (route: Parameters<OpenAccount['call']>[0]): Promise<boolean> =>
      account.call(route).then(
        () => true,
        () => false,
      );
    // Once the token is known to work, a later 401 can only mean that the deletion went through.
    if (!(await succeeds('GET /config'))) return 'offline';
    await account.memory.set('erasing', true);
    if (!(await succeeds('DELETE /me'))) {
      void account.upkeep.erasureCheck.run();
      return 'unconfirmed';
    }
    await this.leave(account, 'erased', { keepDatabase: false });
    return 'erased';
  }

  private async enter(login: LoginReply): Promise<void> {
    const account: OpenAccount = await openAccount(this.device, login, () => {
      const wasErased = account.memory.get('erasing');
      this.leave(account, wasErased ? 'erased' : 'expired', { keepDatabase: !wasErased }).catch(console.warn);
    });
    this.store.setState({ phase: 'signedIn', account }, true);
    account.upkeep.start();
  }

  private leave(
    account: OpenAccount,
    reason: SignOutReason,
    options: { keepDatabase: boolean },
  ): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.account() !== account) return;
      const email = reason === 'expired' ? account.user.authSubject : undefined;
      this.store.setState({ phase: 'starting' }, true);
      try {
        // The token goes last: if the app is killed before that, the next start gets a 401 and finishes the job.
        await account.close(options);
      } finally {
        await this.device.secrets.removeItem(LOGIN_KEY);
        this.store.setState({ phase: 'signedOut', reason, email }, true);
      }
    });
  }
}
