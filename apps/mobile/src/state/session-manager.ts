import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApiClient, getResponseData } from '@/api/api-client';
import type { ApiError } from '@/api/api-error';
import type { Services } from '@/platform/services';
import {
  clearCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { openSession, type Session } from './session';
import { deleteStoreCopies, registerStoreCopy } from './store-copies';

export type SignOutReason = 'requested' | 'expired' | 'storeDeleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null; email: string }
  | { status: 'signedIn'; session: Session }
  | { status: 'failed'; error: unknown };

/** Starts and ends sessions. Only the `store_deleted` response deletes a database. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly transitionMutex = new Mutex();

  constructor(private readonly services: Services) {}

  /** Opens the saved session, if there is one. It needs no network. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      if (this.store.getState().status === 'signedIn') return;
      const credentials = await loadCredentials(this.services);
      if (credentials) await this.activateSession(credentials);
      else this.store.setState({ status: 'signedOut', reason: null, email: '' }, true);
    });
  }

  /** Starts a session with a `token` that the server has just issued. */
  async startSession(token: string): Promise<void> {
    const api = createApiClient(this.services, { token });
    const { member, email } = await getResponseData(api.GET('/me'));
    await registerStoreCopy(this.services.settingsStorage, member.id, member.storeId);
    await saveCredentials(this.services, { token, memberId: member.id, email });
    await this.restoreSession();
  }

  async signOut(session: Session): Promise<void> {
    await this.endSession(session, 'requested');
    // Signing out works offline. The token has left the phone, and expires on the server.
    await Promise.allSettled([session.api.POST('/auth/logout')]);
  }

  /** Signs out of a session whose database does not open, so that another member can sign in. */
  clearFailedSession(): Promise<void> {
    return this.runTransition(async () => {
      if (this.store.getState().status !== 'failed') return;
      await clearCredentials(this.services);
      this.store.setState({ status: 'signedOut', reason: 'requested', email: '' }, true);
    });
  }

  private async activateSession(credentials: Credentials): Promise<void> {
    const session: Session = await openSession(this.services, credentials, (error) =>
      this.handleErrorResponse(session, error),
    );
    this.store.setState({ status: 'signedIn', session }, true);
  }

  private handleErrorResponse(session: Session, error: ApiError): void {
    if (error.code === 'store_deleted') void this.endSession(session, 'storeDeleted');
    else if (error.status === 401) void this.endSession(session, 'expired');
  }

  private endSession(session: Session, reason: SignOutReason): Promise<void> {
    return this.runTransition(async () => {
      const state = this.store.getState();
      // A late response to an ended session must not end the next one.
      if (state.status !== 'signedIn' || state.session !== session) return;

      session.syncScheduler.stop();
      const email = reason === 'expired' ? session.email : '';
      this.store.setState({ status: 'signedOut', reason, email }, true);
      await clearCredentials(this.services);
      await session.database.close();
      if (reason === 'storeDeleted') await deleteStoreCopies(this.services, session.memberId);
    });
  }

  private async runTransition(transition: () => Promise<void>): Promise<void> {
    try {
      await this.transitionMutex.runExclusive(transition);
    } catch (error) {
      this.store.setState({ status: 'failed', error }, true);
    }
  }
}
