import { createAccount } from '../../../state/core/account.js';
import { createApiClient } from '../../../state/core/api_client.js';
import { memoryStorage, memoryVault } from '../memory_disk.js';

export const EMAIL = 'hiker@example.com';

const never = new Promise(() => {});

// What axios would make of a request, which takes it longer than all the rest of a history.
const onWire = ({ data, headers, ...request }) => ({
  ...request,
  data: JSON.stringify(data),
  headers: { get: () => headers.Authorization },
});

/** A phone whose app can be killed between any two storage writes. It tells the `ledger` of all that it stores. */
export function createPhone({ clock, network, server, ledger }) {
  const phone = { disk: new Map(), clock, process: null, sheet: null };

  phone.launch = async () => {
    if (phone.process) phone.process.writesLeft = 0;
    phone.account?.stop();
    const process = (phone.process = { writesLeft: Infinity, dead: false });
    const storage = memoryStorage(phone.disk, (key, value) => {
      // A killed app's write never returns.
      if ((process.dead ||= process.writesLeft-- <= 0)) return never;
      ledger.noteWrite(key, phone.disk.get(key), value);
    });
    const sendRequest = (request) =>
      process === phone.process && !process.dead ? network.send(onWire(request)) : never;
    const api = createApiClient({ sendRequest });
    phone.account = createAccount({ storage, vault: memoryVault(storage), api, clock, logFault: ledger.noteFault });
    await phone.account.resume();
    phone.account.sync();
  };
  phone.session = () => phone.account.store.getState().session;
  phone.diary = () => phone.session().diary.store.getState();
  phone.signIn = async () => {
    await phone.account.requestCode({ email: EMAIL });
    await phone.account.signIn({ email: EMAIL, code: server.codeFor(EMAIL) });
  };
  return phone;
}
