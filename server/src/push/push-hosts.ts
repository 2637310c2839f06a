const LOOPBACK = new Set(['localhost', '127.0.0.1', '[::1]']);

/**
 * The server posts to whatever a device names, so only listed hosts are taken: anything else would let a user aim it at
 * the operator's own network. A port must be listed with its host, and plain HTTP is for a listed loopback host only.
 */
export function isPushHost(endpoint: string, hosts: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, host, hostname, username, password } = new URL(endpoint);
  const local = LOOPBACK.has(hostname);
  if (username || password || !(protocol === 'https:' || (protocol === 'http:' && local))) return false;
  return hosts.some((listed) =>
    listed.startsWith('*.') ? host.endsWith(listed.slice(1)) : listed === host || (local && listed === hostname),
  );
}
