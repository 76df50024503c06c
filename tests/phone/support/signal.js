import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { hardware, networkState } from './hardware';

/** The phone's connection to the server: a relay that drops everything while the phone is offline. */
export async function relayTo(serverUrl) {
  const sockets = new Set();
  const cut = () => sockets.forEach((socket) => socket.destroy());
  const relay = createServer((phone) => {
    if (!hardware.online) return phone.destroy();
    const server = connect(new URL(serverUrl).port, '127.0.0.1');
    phone.pipe(server).pipe(phone);
    for (const socket of [phone, server]) sockets.add(socket.on('error', () => {}));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    setOnline(online) {
      hardware.online = online;
      if (!online) cut();
      hardware.networkListeners.forEach((listener) => listener(networkState()));
    },
    close() {
      cut();
      relay.close();
    },
  };
}
