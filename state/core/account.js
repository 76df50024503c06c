import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { accountsOf, openAccountDisk } from './account_disk.js';
import { createDiary } from './diary.js';
import { createReplica } from './replica.js';
import { createServerClock } from './server_clock.js';
import { createSync } from './sync.js';
import { createTokens } from './tokens.js';
import { openVersionedStorage } from './versioned_storage.js';

const SESSION = 'session';

/**
 * Who is signed in, with their diary and its sync. `session` is null for nobody; `ended` then says why (`expired`,
 * `deleted` or `newer_format`) if the hiker did not sign out. `deleting`: the server was asked to, and has not answered.
 */
export function createAccount({ storage, vault, api, clock, logFault = console.error }) {
  const store = createStore(() => ({ session: null, ended: null, deleting: false }));
  const values = openVersionedStorage(storage);
  const tokens = createTokens({ vault, api });
  const serverClock = createServerClock(clock.now);
  const inTurn = pLimit(1);
  const current = () => store.getState().session;
  const diskOf = (userId) => openAccountDisk({ storage, userId, now: clock.now });
  /** Drops a change, such as a late reply, that was meant for an earlier session. */
  const forSession = (session, change) => inTurn(() => current() === session && change());

  function close(ended = null) {
    current()?.sync.stop();
    store.setState({ session: null, ended, deleting: false });
  }

  function createSession({ userId, email }, token) {
    const disk = diskOf(userId);
    const replica = createReplica({ disk, serverClock });
    const diary = createDiary({ disk, serverClock, now: clock.now, onChange: () => session.sync.runSoon() });
    const session = { userId, email, token, diary, replica, api: api.withToken(token), deleteInFlight: false };
    session.sync = createSync({
      ...session,
      clock,
      serverClock,
      logFault,
      onAuthorized: () => onAuthorized(session),
      // Should the disk refuse here, the next launch meets the same 401 and finishes the job.
      onUnauthorized: (failure) =>
        forSession(session, () => (meansDeleted(failure) ? wipe(session) : expire())).catch(() => {}),
    });
    return session;
  }

  async function open(session, deleting = false) {
    await session.diary.load();
    // On a full disk the diary must still open, and the next launch tries again.
    await session.replica.noteOwner(session.email).catch(() => {});
    close();
    store.setState({ session, deleting });
  }

  const meansDeleted = ({ code }) => code === 'account_deleted' || store.getState().deleting;

  async function onAuthorized(session) {
    // The token still works, so the request to delete never arrived. A later 401 must not wipe the diary.
    if (store.getState().deleting && !session.deleteInFlight) await noteDeleting(session, false);
    session.earlierIds ??= (await accountsOf(storage, session.email)).filter((id) => id !== session.userId);
    for (; session.earlierIds.length > 0; session.earlierIds.shift()) await takeOver(session, session.earlierIds[0]);
  }

  /** An address gets a new id when its account is deleted, or is missing from a restored backup. */
  async function takeOver(session, earlierId) {
    const { earlier_deleted } = await session.api.profile(earlierId);
    await forSession(session, async () => {
      const earlier = diskOf(earlierId);
      await earlier.load();
      if (earlier.store.getState().unreadable) return;
      if (!earlier_deleted) await session.replica.takeOver(earlier);
      await earlier.removeAll();
    });
  }

  function noteDeleting(session, deleting) {
    return forSession(session, async () => {
      await values.write(SESSION, { userId: session.userId, email: session.email, deleting });
      store.setState({ deleting });
    });
  }

  async function forgetSession() {
    await values.remove([SESSION]);
    await tokens.forget();
  }

  function expire() {
    close('expired');
    return forgetSession();
  }

  async function wipe(session) {
    session.sync.stop();
    try {
      await session.replica.wipe();
      await forgetSession();
    } finally {
      close('deleted');
    }
  }

  function sync() {
    return Promise.all([current()?.sync.run(), tokens.endRetired().catch(() => {})]);
  }

  return {
    store,
    sync,
    stop: () => close(),

    /** Takes up what the disk holds, without the network: at launch, and after another browser tab has written. */
    resume: () =>
      inTurn(async () => {
        const saved = await values.read(SESSION).catch(() => ({}));
        if (values.hasMetNewer()) return close('newer_format');
        const token = saved?.userId && (await tokens.current());
        if (!token) return (saved || current()) && close(saved ? 'expired' : null);
        return current()?.token === token ? current().diary.load() : open(createSession(saved, token), saved.deleting);
      }),

    requestCode: api.requestCode,

    /** `request` is the body of `POST /auth/verify`. */
    async signIn(request) {
      values.refuseIfNewer();
      const { token, user_id: userId } = await api.verifyCode(request);
      const session = createSession({ userId, email: request.email }, token);
      await inTurn(async () => {
        // In this order, a killed app never pairs one account's diary with another's token.
        await values.remove([SESSION]);
        await session.replica.startOver();
        await tokens.keep(token);
        await values.write(SESSION, { userId, email: session.email });
        await open(session);
      });
      sync();
    },

    async signOut() {
      const session = current();
      await forSession(session, async () => {
        session.sync.stop();
        try {
          // First, as it makes the room that the other steps need on a full disk.
          await session.replica.forgetWhatServerHolds();
          await tokens.retire(session.token);
          await forgetSession();
        } catch (failure) {
          await open(createSession(session, session.token));
          throw failure;
        }
        close();
      }).finally(sync);
    },

    /** If it rejects while `deleting` is true, the result is not known yet; the next sync finds out. */
    async deleteAccount() {
      const session = current();
      if (session.deleteInFlight) return;
      session.deleteInFlight = true;
      try {
        // Proves the connection and the token first. After that, a 401 can only mean that the delete went through.
        await session.api.profile();
        await noteDeleting(session, true);
        await session.api.deleteAccount();
      } catch (failure) {
        if (failure.kind !== 'unauthorized' || !meansDeleted(failure)) {
          session.sync.run();
          throw failure;
        }
      } finally {
        session.deleteInFlight = false;
      }
      await forSession(session, () => wipe(session));
    },
  };
}
