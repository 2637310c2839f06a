import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/**
 * The address that rate limits count. Each trusted proxy appends its peer to X-Forwarded-For, so it is read from the
 * right: whatever stands further left, the client wrote. One IPv6 subscriber has a whole /64.
 */
export function clientAddress(http: Context, trustedProxies: number): string {
  const peer = (http.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? '';
  const hops = [...(http.req.header('x-forwarded-for')?.split(',') ?? []), peer];
  const written = hops[Math.max(0, hops.length - 1 - trustedProxies)] ?? '';
  const bare = written.trim().replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return peer;
  const address = ipaddr.process(bare);
  return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join(':')}/64` : address.toString();
}
