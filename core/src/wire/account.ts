import * as z from 'zod';
import { DisplayName } from './edits';
import { OcrEngine } from './reading';
import { Id, Instant } from './values';

export const Language = z.enum(['ja', 'en']);
export type Language = z.infer<typeof Language>;

export const ReminderSettings = z.object({
  reminderLeadDays: z.int().min(0).max(2),
  reminderHour: z.int().min(0).max(23),
});
export type ReminderSettings = z.infer<typeof ReminderSettings>;

export const User = ReminderSettings.extend({
  id: Id,
  /** Empty until Family Setup asks for it. */
  displayName: z.string(),
  familyId: Id.nullable(),
  recoveryCodeSaved: z.boolean(),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;

export const UserPatch = ReminderSettings.extend({
  displayName: DisplayName,
  recoveryCodeSaved: z.literal(true),
}).partial();
export type UserPatch = z.infer<typeof UserPatch>;

export const Device = z.object({
  id: Id,
  name: z.string(),
  current: z.boolean(),
  createdAt: Instant,
  lastSeenAt: Instant,
});
export type Device = z.infer<typeof Device>;

/** What the user may still register today. `GET /me` gives null where the gate is off. */
export const Allowance = z.object({ freeLeft: z.int(), adCredits: z.int(), provider: z.enum(['sponsor', 'admob']) });
export type Allowance = z.infer<typeof Allowance>;

export const ServerInfo = z.object({
  engine: OcrEngine,
  /** The address that links carry, where the operator set one. */
  publicUrl: z.string().nullable(),
  webPushKey: z.string(),
  expoPush: z.boolean(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const Me = z.object({ user: User, allowance: Allowance.nullable(), server: ServerInfo });
export type Me = z.infer<typeof Me>;

/** What reaches a device on any push channel. A tap opens the notice if there is one, else Home at `date`. */
export interface PushMessage {
  title: string;
  body: string;
  data: { noticeId?: string; date?: string };
}
