import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { hardware, networkState } from './hardware';

const sockets = new Set();
const cut = () => sockets.forEach((socket) => socket.destroy());

const relay = createServer((phone) => {
  if (!hardware.online || !signal.serverUrl) return phone.destroy();
  const server = connect(new URL(signal.serverUrl).port, '127.0.0.1');
  phone.pipe(server).pipe(phone);
  for (const socket of [phone, server]) sockets.add(socket.on('error', () => {}));
});

/** The phone's connection: a relay from `url` to `serverUrl` that drops everything while the phone is offline. */
export const signal = {
  url: null,
  serverUrl: null,
  async open() {
    await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
    signal.url = `http://127.0.0.1:${relay.address().port}`;
  },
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
