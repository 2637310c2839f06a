import { LIMITS } from '@otayori/core/limits';
import { Allowance, Device, Language, Me, User, UserPatch } from '@otayori/core/wire/account';
import { EditTimes } from '@otayori/core/wire/edits';
import { Id, Instant, text } from '@otayori/core/wire/values';
import * as z from 'zod';
import { ById, Done, type Endpoints } from './endpoint';

export const Credential = z.string().min(LIMITS.credentialMin).max(LIMITS.credentialMax);
const NewDevice = z.object({
  sub: Credential,
  deviceName: text(0, LIMITS.deviceName).optional(),
  language: Language.optional(),
});
export type NewDevice = z.infer<typeof NewDevice>;
const WithCode = NewDevice.extend({ code: text(1, 100) });
const Session = z.object({ token: z.string(), user: User });

const base64url = (min: number, max: number) => z.string().regex(new RegExp(`^[A-Za-z0-9_-]{${min},${max}}={0,2}$`));
const PushTarget = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('web'),
    subscription: z.object({
      endpoint: z.url().max(2000),
      keys: z.object({ p256dh: base64url(87, 87), auth: base64url(22, 64) }),
    }),
    language: Language,
  }),
  z.object({
    kind: z.literal('expo'),
    token: z.string().regex(/^Expo(nent)?PushToken\[[A-Za-z0-9_-]{1,200}\]$/),
    language: Language,
  }),
]);
export type PushTarget = z.infer<typeof PushTarget>;

export const AdView = z.object({
  id: Id,
  provider: Allowance.shape.provider,
  seconds: z.int(),
  text: z.string().nullable(),
  url: z.string().nullable(),
  adUnitIds: z.object({ android: z.string().optional(), ios: z.string().optional() }).optional(),
});
export type AdView = z.infer<typeof AdView>;

export const accountEndpoints = {
  'POST /auth/signin': {
    summary: 'Sign in with a device’s credential, or with the cookie that an earlier sign-in set',
    access: 'anyone',
    body: NewDevice.partial(),
    answer: Session.extend({ sub: z.string().optional() }),
    errors: ['UNAUTHENTICATED', 'DEVICE_REVOKED', 'SIGN_UP_CLOSED', 'RATE_LIMITED'],
  },
  'POST /auth/recover': {
    summary: 'Add this device to the user whose recovery code this is',
    access: 'anyone',
    body: WithCode,
    answer: Session,
    errors: ['CODE_UNKNOWN', 'DEVICE_REVOKED', 'ID_TAKEN', 'RATE_LIMITED'],
  },
  'POST /auth/link': {
    summary: 'Add this device to a user, with a one-time link’s code',
    access: 'anyone',
    body: WithCode,
    answer: Session,
    errors: ['CODE_UNKNOWN', 'CODE_EXPIRED', 'DEVICE_REVOKED', 'ID_TAKEN', 'RATE_LIMITED'],
  },
  'POST /auth/signout': {
    summary: 'End this device’s session and pushes; `forget` revokes its credential too',
    access: 'user',
    body: z.object({ forget: z.boolean().default(false) }),
    answer: Done,
  },
  'GET /me': { summary: 'The user, today’s allowance and the server’s abilities', access: 'user', answer: Me },
  'PATCH /me': {
    summary: 'Change the user’s name or reminders',
    access: 'user',
    body: UserPatch.extend(EditTimes.shape),
    answer: User,
  },
  'DELETE /me': {
    summary: 'Delete the account, and the family with its files if nobody else is in it',
    access: 'user',
    answer: Done,
  },
  'POST /me/recovery-code': {
    summary: 'Make a recovery code, which replaces the last',
    access: 'user',
    answer: z.object({ code: z.string() }),
  },
  'POST /me/device-links': {
    summary: 'Make a one-time code that adds a device',
    access: 'user',
    errors: ['RATE_LIMITED'],
    answer: z.object({ code: z.string(), expiresAt: Instant }),
  },
  'GET /me/devices': {
    summary: 'List the user’s devices',
    access: 'user',
    answer: z.object({ devices: z.array(Device) }),
  },
  'DELETE /me/devices/:id': { summary: 'Revoke a device', access: 'user', params: ById, answer: Done },
  'PUT /me/push': {
    summary: 'Say where pushes reach this device',
    access: 'user',
    body: PushTarget,
    answer: Done,
    errors: ['PUSH_HOST_REFUSED'],
  },
  'DELETE /me/push': { summary: 'Stop pushes to this device', access: 'user', answer: Done },
  'POST /ads/views': {
    summary: 'Start to view an ad',
    access: 'user',
    answer: AdView,
    errors: ['WRONG_STATE', 'RATE_LIMITED'],
  },
  'POST /ads/views/:id/complete': {
    summary: 'Collect a viewed ad’s one credit',
    access: 'user',
    params: ById,
    answer: Allowance,
    errors: ['AD_NOT_FINISHED', 'WRONG_STATE'],
  },
  'GET /ads/admob-callback': {
    summary: 'AdMob’s server-side verification callback, signed by AdMob',
    access: 'anyone',
    query: z.object({ signature: z.string().max(200), key_id: z.string().max(30), custom_data: z.string().optional() }),
    answer: Done,
    errors: ['AD_INVALID'],
  },
} as const satisfies Endpoints;
