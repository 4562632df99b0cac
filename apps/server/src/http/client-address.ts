import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of a client. An IPv6 client can use any address of its /64 network. */
export function getClientAddress({ ip }: Pick<Request, 'ip'>): string {
  if (ip === undefined || !ipaddr.isValid(ip)) return ip ?? 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
