import { hostname, networkInterfaces } from 'node:os';
import { LIMITS } from '@otayori/core/limits';
import { renderUnicodeCompact } from 'uqr';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings/settings';

const EVERY_INTERFACE = ['0.0.0.0', '::'];
/** Bridges of containers and virtual machines, and tunnels: a phone on the Wi-Fi reaches none of them. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|tailscale|wg|vEthernet)/;

const addressOf = (host: string, port: number): string => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** The address at which other devices on this network reach the server. */
export function lanAddress({ host, port }: Settings, interfaces = networkInterfaces()): string {
  if (port === 0) throw new OperatorError('--lan needs a fixed PORT.');
  if (!EVERY_INTERFACE.includes(host)) return addressOf(host, port);
  const [best] = Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  return addressOf(best?.address ?? hostname(), port);
}

export function startUpLines(settings: Settings, port: number, lan: boolean): string {
  const { role, host, publicUrl, ads, databaseUrl, s3, dataDir, backupDir } = settings;
  const local = addressOf(EVERY_INTERFACE.includes(host) ? '127.0.0.1' : host, port);
  const address = publicUrl ?? local;
  const data = [
    databaseUrl
      ? `Data: PostgreSQL, with files ${s3 ? 'in S3' : `in ${dataDir}`}.`
      : `Data: ${dataDir}${s3 ? ', with files in S3' : ''}`,
    backupDir ? `Backups: every night, in ${backupDir}` : 'Backups: none are made by this server.',
  ];
  if (role === 'worker') return [...data, `Otayori worker is ready. Its health is at ${local}/api/health`].join('\n');

  const gate =
    ads.provider === 'off'
      ? 'Ad gate: off.'
      : `Ad gate: on. After ${LIMITS.freeNoticesPerDay} notices a day, each needs ${ads.provider === 'admob' ? 'an AdMob ad' : 'the sponsor card'}. ` +
        "On a family's own server, set OTAYORI_ADS=off.";
  const phone = lan
    ? ['', renderUnicodeCompact(address, { border: 2 }), 'Scan this with a phone on the same network.']
    : publicUrl || host !== '127.0.0.1'
      ? []
      : ['To use it from a phone, start it with --lan (npm start -- --lan).'];
  return [gate, ...data, ...phone, '', `Otayori is ready at ${address}`].join('\n');
}
