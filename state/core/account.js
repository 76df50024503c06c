import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createDiary } from './diary.js';
import { openRecords } from './records.js';
import { createSync } from './sync.js';
import { createTokens } from './tokens.js';

const SESSION = 'session';

/**
 * Who is signed in, with their diary and its sync. `session` is null for nobody; `ended` then says why
 * (`expired` or `deleted`) if the hiker did not sign out.
 */
export function createAccount({ storage, vault, api, clock }) {
  const store = createStore(() => ({ session: null, ended: null }));
  const records = openRecords(storage);
  const tokens = createTokens({ vault, api });
  const inTurn = pLimit(1);
  const current = () => store.getState().session;
  const diaryOf = (userId) => createDiary({ storage, userId, now: clock.now });
  /** Drops a change, such as a late reply, that was meant for an earlier session. */
  const forSession = (session, change) => inTurn(() => current() === session && change());

  function close(ended = null) {
    current()?.sync.stop();
    store.setState({ session: null, ended });
  }

  async function open({ userId, email, deleting = false }, token) {
    const diary = diaryOf(userId);
    const session = { userId, email, token, diary, deleting, deleteInFlight: false };
    session.sync = createSync({
      api: api.withToken(token),
      diary,
      clock,
      // Should the disk refuse here, the next launch meets the same 401 and finishes the job.
      onUnauthorized: () => forSession(session, () => (session.deleting ? wipe(session) : expire())).catch(() => {}),
      // The token still works, so the request to delete never arrived. A later 401 must not wipe the diary.
      onAuthorized: () => session.deleting && !session.deleteInFlight && noteDeleting(session, false),
    });
    await diary.load();
    close();
    store.setState({ session });
  }

  function noteDeleting(session, deleting) {
    return forSession(session, async () => {
      await records.write(SESSION, { userId: session.userId, email: session.email, deleting });
      session.deleting = deleting;
    });
  }

  async function forgetSession() {
    await records.remove([SESSION]);
    await tokens.forget();
  }

  function expire() {
    close('expired');
    return forgetSession();
  }

  async function wipe(session) {
    session.sync.stop();
    try {
      await session.diary.wipe();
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
        const saved = await records.read(SESSION).catch(() => ({}));
        const token = saved?.userId && (await tokens.current());
        if (!token) return (saved || current()) && close(saved ? 'expired' : null);
        return current()?.token === token ? current().diary.load() : open(saved, token);
      }),

    requestCode: api.requestCode,

    async signIn({ email, code, language }) {
      const { token, user_id: userId } = await api.verifyCode({ email, code, language });
      await inTurn(async () => {
        // In this order, a killed app never pairs one account's diary with another's token.
        await records.remove([SESSION]);
        await diaryOf(userId).forgetCursor();
        await tokens.keep(token);
        await records.write(SESSION, { userId, email });
        await open({ userId, email }, token);
      });
      sync();
    },

    async signOut() {
      const session = current();
      await forSession(session, async () => {
        await tokens.retire(session.token);
        await forgetSession();
        close();
        await session.diary.forgetSynced();
      });
      sync();
    },

    async deleteAccount() {
      const session = current();
      const server = api.withToken(session.token);
      session.deleteInFlight = true;
      try {
        // Proves the connection and the token first. After that, a 401 can only mean that the delete went through.
        await server.pullUnlocks();
        await noteDeleting(session, true);
        await server.deleteAccount();
      } catch (failure) {
        if (failure.kind !== 'unauthorized' || !session.deleting) {
          // The sync finds out what became of the account, and acts on it.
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
