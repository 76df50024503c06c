/** Requests and replies wait here until a step of the history decides their fate. */
export function createNetwork(server) {
  const network = { packets: [], reliable: true };
  network.send = async (request) =>
    network.reliable || request.url.startsWith('/auth/code') || request.url.startsWith('/auth/verify')
      ? server.answer(request)
      : new Promise((resolve, reject) => network.packets.push({ request, resolve, reject }));

  network.move = (number, fate) => {
    if (network.packets.length === 0) return;
    const [packet] = network.packets.splice(number % network.packets.length, 1);
    const ghost = { request: packet.request, resolve() {}, reject() {} };
    if (fate === 'repeat' || fate === 'time out') network.packets.push(ghost);
    if (fate === 'drop' || fate === 'time out') return packet.reject(new Error('Lost'));
    const reply = packet.reply ?? server.answer(packet.request);
    if (fate === 'delay reply') network.packets.push({ ...packet, reply });
    else if (fate === 'drop reply') packet.reject(new Error('Lost'));
    else packet.resolve(reply);
  };
  return network;
}
