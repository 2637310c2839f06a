import * as z from 'zod';

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const oneOf = <const Values extends readonly [string, ...string[]]>(...values: Values) =>
  z.enum(values, { error: `must be one of: ${values.join(', ')}` });
const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address such as ${example}` });
const webUrl = (example: string) => url(/^https?$/, example);
const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));

/** The push services of Chrome, Firefox, Safari and Edge. */
const BROWSER_PUSH_HOSTS = [
  'fcm.googleapis.com',
  '*.push.services.mozilla.com',
  '*.push.apple.com',
  '*.notify.windows.com',
];

/** Every environment variable of the server. docs/running.md describes each. */
export const Variables = z.object({
  PORT: whole(0, 65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  OTAYORI_ROLE: oneOf('all', 'api', 'worker').default('all'),
  OTAYORI_DATA_DIR: z.string().optional(),
  OTAYORI_WEB_DIR: z.string().optional(),
  OTAYORI_PUBLIC_URL: webUrl('https://otayori.example.org')
    .refine((value) => URL.canParse(value) && new URL(value).pathname === '/', 'must have no path')
    .transform((value) => new URL(value).origin)
    .optional(),
  OTAYORI_PROXIES: whole(0, 10).default(0),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/otayori').optional(),
  OTAYORI_DATABASE_CONNECTIONS: whole(2, 500).default(10),

  OTAYORI_S3_URL: webUrl('https://s3.example.org/bucket').optional(),
  OTAYORI_S3_REGION: z.string().default('us-east-1'),
  OTAYORI_S3_ACCESS_KEY: z.string().optional(),
  OTAYORI_S3_SECRET_KEY: z.string().optional(),
  OTAYORI_BACKUPS: oneOf('on', 'off').optional(),
  OTAYORI_BACKUP_DIR: z.string().optional(),

  OTAYORI_SIGN_UP: oneOf('open', 'closed').default('open'),
  OTAYORI_QUOTA_MB: whole(1, 100_000_000).default(10_240),
  OTAYORI_RATE_LIMITS: oneOf('on', 'off').default('on'),

  OTAYORI_ADS: oneOf('sponsor', 'on', 'admob', 'off').default('sponsor'),
  OTAYORI_SPONSOR_TEXT: z.string().max(300, 'must have at most 300 characters').optional(),
  OTAYORI_SPONSOR_URL: webUrl('https://sponsor.example.org').optional(),
  OTAYORI_ADMOB_IOS_UNIT: z.string().optional(),
  OTAYORI_ADMOB_ANDROID_UNIT: z.string().optional(),
  OTAYORI_ADMOB_KEYS_URL: webUrl('https://example.org/keys.json').default(
    'https://www.gstatic.com/admob/reward/verifier-keys.json',
  ),

  OTAYORI_PUSH_HOSTS: list.default(BROWSER_PUSH_HOSTS),
  OTAYORI_PUSH_CONTACT: url(/^(https|mailto)$/, 'mailto:you@example.org').optional(),
  OTAYORI_EXPO_PUSH: oneOf('on', 'off').default('off'),
  OTAYORI_EXPO_PUSH_URL: webUrl('https://example.org/push/send').default('https://exp.host/--/api/v2/push/send'),
  OTAYORI_EXPO_ACCESS_TOKEN: z.string().optional(),

  OTAYORI_LOG: oneOf('debug', 'info', 'warn', 'error', 'silent').optional(),
  OTAYORI_METRICS_TOKEN: z
    .string()
    .regex(/^[\w-]{16,}$/, 'must be 16 or more letters and digits')
    .optional(),
});
export type Variables = z.infer<typeof Variables>;
