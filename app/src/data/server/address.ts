import { Problem } from '../problem';

const HOME_NETWORK = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  // The range of carrier-grade NAT, which private mesh networks use.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])(\.\d+){2}$/,
  /^\[(::1|f[cd][\da-f]{2}:.*|fe80:.*)\]$/,
  /^[\w-]+$/,
  /\.(local|localhost|lan|internal|home\.arpa)$/,
];

const isAtHome = (host: string): boolean => HOME_NETWORK.some((pattern) => pattern.test(host));

function urlOf(text: string): URL {
  try {
    return new URL(text);
  } catch (cause) {
    throw new Problem('SERVER_ADDRESS', cause);
  }
}

/** The origin of what a person typed or pasted. The credential crosses plain HTTP only inside a home network. */
export function serverAddressOf(typed: string): string {
  const text = typed.normalize('NFKC').trim();
  const hasScheme = text.includes('://');
  const { protocol, host, hostname } = urlOf(hasScheme ? text : `http://${text}`);
  if (!/^https?:$/.test(protocol)) throw new Problem('SERVER_ADDRESS');
  if (protocol === 'https:' || isAtHome(hostname)) return `${protocol}//${host}`;
  if (hasScheme) throw new Problem('INSECURE_ADDRESS');
  return `https://${host}`;
}
