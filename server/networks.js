import ipaddr from 'ipaddr.js';

export const isLoopback = (host) =>
  host.toLowerCase() === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

/**
 * What a client is known by, narrowest first: its IPv4 address, or its IPv6 /64 and /48.
 * Every IPv6 subscriber can pick any address in a /64, and some any /64 in a /48.
 */
export function networksOf(ip) {
  if (!ipaddr.isValid(ip)) return [String(ip)];
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return [address.toString()];
  return [64, 48].map((bits) => `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/${bits}`)}/${bits}`);
}
