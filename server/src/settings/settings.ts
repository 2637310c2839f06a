import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { OperatorError } from '../operator-error';
import { CHECKOUT_DATA_DIR } from '../program-files';
import { Variables } from './variables';

export type Environment = Record<string, string | undefined>;

export interface S3Settings {
  /** The bucket's own address, in path style or as a host. */
  url: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

export interface Settings {
  port: number;
  host: string;
  role: 'all' | 'api' | 'worker';
  dataDir: string;
  /** Null serves the web build that came with the program. */
  webDir: string | null;
  /** An origin, with no slash at its end. */
  publicUrl: string | null;
  /** How many reverse proxies stand in front, each adding an entry to `X-Forwarded-For`. */
  proxies: number;
  /** Null means the embedded database. */
  databaseUrl: string | null;
  databaseConnections: number;
  /** Null keeps files in the data folder. */
  s3: S3Settings | null;
  /** Null where nightly backups are off. */
  backupDir: string | null;
  signUpOpen: boolean;
  quotaBytes: number;
  rateLimits: boolean;
  ads: {
    provider: 'sponsor' | 'admob' | 'off';
    sponsorText: string | null;
    sponsorUrl: string | null;
    admobUnitIds: { ios: string | null; android: string | null };
    admobKeysUrl: string;
  };
  push: {
    /** `*.example.org` stands for every host under it. */
    hosts: string[];
    /** Whom a push service may contact: Web Push's `sub` claim. */
    contact: string | null;
    expo: { url: string; accessToken: string | null } | null;
  };
  logLevel: NonNullable<Variables['OTAYORI_LOG']> | null;
  metricsToken: string | null;
}

/** Reports every wrong setting at once, by name and without its value, which may hold a password. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = Variables.safeParse(Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])));
  const faults = parsed.success
    ? conflictsOf(parsed.data)
    : parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
  if (!parsed.success || faults.length > 0) throw new OperatorError([...new Set(faults)].join('\n'));
  return settingsOf(parsed.data, environment);
}

function conflictsOf(env: Variables): string[] {
  const rules: [broken: unknown, fault: string][] = [
    [env.OTAYORI_ROLE !== 'all' && !env.DATABASE_URL, `OTAYORI_ROLE=${env.OTAYORI_ROLE} needs DATABASE_URL.`],
    [env.OTAYORI_S3_URL && !env.OTAYORI_S3_ACCESS_KEY, 'OTAYORI_S3_URL needs OTAYORI_S3_ACCESS_KEY.'],
    [env.OTAYORI_S3_URL && !env.OTAYORI_S3_SECRET_KEY, 'OTAYORI_S3_URL needs OTAYORI_S3_SECRET_KEY.'],
    [
      env.OTAYORI_ADS === 'admob' && !env.OTAYORI_ADMOB_IOS_UNIT && !env.OTAYORI_ADMOB_ANDROID_UNIT,
      'OTAYORI_ADS=admob needs OTAYORI_ADMOB_IOS_UNIT or OTAYORI_ADMOB_ANDROID_UNIT.',
    ],
  ];
  return rules.filter(([broken]) => broken).map(([, fault]) => fault);
}

function settingsOf(env: Variables, environment: Environment): Settings {
  const userData = environment.XDG_DATA_HOME || join(homedir(), '.local', 'share');
  const dataDir = resolve(env.OTAYORI_DATA_DIR ?? CHECKOUT_DATA_DIR ?? join(userData, 'otayori'));
  const backups = env.OTAYORI_BACKUPS ? env.OTAYORI_BACKUPS === 'on' : !env.DATABASE_URL || env.OTAYORI_BACKUP_DIR;
  return {
    port: env.PORT,
    host: env.HOST,
    role: env.OTAYORI_ROLE,
    dataDir,
    webDir: env.OTAYORI_WEB_DIR ? resolve(env.OTAYORI_WEB_DIR) : null,
    publicUrl: env.OTAYORI_PUBLIC_URL ?? null,
    proxies: env.OTAYORI_PROXIES,
    databaseUrl: env.DATABASE_URL ?? null,
    databaseConnections: env.OTAYORI_DATABASE_CONNECTIONS,
    s3: s3Of(env),
    backupDir: backups ? resolve(env.OTAYORI_BACKUP_DIR ?? join(dataDir, 'backups')) : null,
    signUpOpen: env.OTAYORI_SIGN_UP === 'open',
    quotaBytes: env.OTAYORI_QUOTA_MB * 2 ** 20,
    rateLimits: env.OTAYORI_RATE_LIMITS === 'on',
    ads: {
      provider: env.OTAYORI_ADS === 'on' ? 'sponsor' : env.OTAYORI_ADS,
      sponsorText: env.OTAYORI_SPONSOR_TEXT ?? null,
      sponsorUrl: env.OTAYORI_SPONSOR_URL ?? null,
      admobUnitIds: { ios: env.OTAYORI_ADMOB_IOS_UNIT ?? null, android: env.OTAYORI_ADMOB_ANDROID_UNIT ?? null },
      admobKeysUrl: env.OTAYORI_ADMOB_KEYS_URL,
    },
    push: {
      hosts: env.OTAYORI_PUSH_HOSTS,
      contact: env.OTAYORI_PUSH_CONTACT ?? null,
      expo:
        env.OTAYORI_EXPO_PUSH === 'on'
          ? { url: env.OTAYORI_EXPO_PUSH_URL, accessToken: env.OTAYORI_EXPO_ACCESS_TOKEN ?? null }
          : null,
    },
    logLevel: env.OTAYORI_LOG ?? null,
    metricsToken: env.OTAYORI_METRICS_TOKEN ?? null,
  };
}

function s3Of(env: Variables): S3Settings | null {
  const { OTAYORI_S3_URL: url, OTAYORI_S3_ACCESS_KEY: accessKey, OTAYORI_S3_SECRET_KEY: secretKey } = env;
  if (!url || !accessKey || !secretKey) return null;
  return { url: url.replace(/\/+$/, ''), region: env.OTAYORI_S3_REGION, accessKey, secretKey };
}
