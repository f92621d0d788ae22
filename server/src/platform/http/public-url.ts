import { isIPv6 } from 'node:net';

import type { Request } from 'express';

import { isLoopback, type Settings } from '../settings';

/**
 * The origin for addresses that lead back to this server. Without PUBLIC_URL it is where the
 * request arrived. The Host header is the caller's to choose, so only a loopback name is believed:
 * a browser that is signed in at `localhost` is not signed in at `127.0.0.1`.
 */
export function publicUrlOf({ publicUrl }: Settings, { hostname, socket }: Request): string {
  if (publicUrl) return publicUrl;
  const address = String(socket.localAddress).replace(/^::ffff:/, '');
  const name = isLoopback(address) && isLoopback(hostname) ? hostname : address;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${socket.localPort}`;
}
