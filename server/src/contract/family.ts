import { LIMITS } from '@otayori/core/limits';
import { Language } from '@otayori/core/wire/account';
import { ChildPatch, DisplayName, EditTimes, FamilyName, NewChild, NewTag, TagPatch } from '@otayori/core/wire/edits';
import { Changes, Child, Family, Tag } from '@otayori/core/wire/rows';
import { Id, text } from '@otayori/core/wire/values';
import * as z from 'zod';
import { ById, Done, type Endpoints } from './endpoint';

const TimeZone = text(1, 64).meta({ description: 'An IANA time zone', example: 'Asia/Tokyo' });
const FamilyFields = z.object({ name: FamilyName, timeZone: TimeZone.optional() });
export const CalendarFeed = z.object({ id: Id, url: z.string(), childId: Id.nullable() });
export type CalendarFeed = z.infer<typeof CalendarFeed>;
const ZIP = ['application/zip'] as const;

export const familyEndpoints = {
  'POST /families': {
    summary: 'Create a family',
    access: 'user',
    body: FamilyFields.extend({ displayName: DisplayName.optional() }),
    answer: Family,
    errors: ['ALREADY_IN_FAMILY', 'SIGN_UP_CLOSED'],
  },
  'POST /families/join': {
    summary: 'Join a family with its invite code',
    access: 'user',
    body: z.object({
      code: text(LIMITS.inviteCodeLength, 2 * LIMITS.inviteCodeLength),
      displayName: DisplayName.optional(),
    }),
    answer: Family,
    errors: ['CODE_UNKNOWN', 'CODE_EXPIRED', 'FAMILY_FULL', 'ALREADY_IN_FAMILY', 'RATE_LIMITED'],
  },
  'PATCH /family': {
    summary: 'Change the family’s name or time zone',
    access: 'member',
    body: FamilyFields.partial().extend(EditTimes.shape),
    answer: Family,
  },
  'POST /family/invite-code': {
    summary: 'Replace the invite code (owner only)',
    access: 'member',
    answer: Family,
    errors: ['OWNER_ONLY'],
  },
  'DELETE /family/members/:id': {
    summary: 'Remove a member (owner only)',
    access: 'member',
    params: ById,
    answer: Done,
    errors: ['OWNER_ONLY', 'WRONG_STATE'],
  },
  'POST /family/leave': {
    summary: 'Leave the family; its last member must agree to its deletion',
    access: 'member',
    body: z.object({ deleteFamily: z.boolean().optional() }),
    answer: Done,
    errors: ['LAST_MEMBER'],
  },
  'GET /notices': {
    summary: 'Pull the family’s rows that changed since a cursor, or all of them',
    access: 'member',
    query: z.object({ since: z.string().max(300).optional() }),
    answer: Changes,
  },
  'GET /live': {
    summary: 'Server-sent events: `changed` when there is something to pull, `push` with a family alert',
    access: 'member',
    answer: ['text/event-stream'],
  },
  'POST /tags': {
    summary: 'Create a tag; under a taken name it merges into that tag',
    access: 'member',
    body: NewTag.extend(EditTimes.shape),
    answer: Tag,
    errors: ['ID_TAKEN', 'LIMIT_REACHED'],
  },
  'PATCH /tags/:id': {
    summary: 'Rename or recolour a tag',
    access: 'member',
    params: ById,
    body: TagPatch.extend(EditTimes.shape),
    answer: Tag,
    errors: ['DELETED', 'NAME_TAKEN'],
  },
  'DELETE /tags/:id': {
    summary: 'Delete a tag, and take it off its notices',
    access: 'member',
    params: ById,
    answer: Tag,
  },
  'POST /children': {
    summary: 'Add a child',
    access: 'member',
    body: NewChild.extend(EditTimes.shape),
    answer: Child,
    errors: ['ID_TAKEN', 'LIMIT_REACHED'],
  },
  'PATCH /children/:id': {
    summary: 'Edit a child',
    access: 'member',
    params: ById,
    body: ChildPatch.extend(EditTimes.shape),
    answer: Child,
    errors: ['DELETED'],
  },
  'DELETE /children/:id': {
    summary: 'Remove a child from the family, its notices and its items',
    access: 'member',
    params: ById,
    answer: Child,
  },
  'POST /calendar-feeds': {
    summary: 'Get the member’s secret calendar address for the family or one child',
    access: 'member',
    body: z.object({ childId: Id.nullish(), language: Language.optional() }),
    answer: CalendarFeed,
    errors: ['NOT_FOUND'],
  },
  'GET /calendar-feeds': {
    summary: 'List the member’s calendar addresses',
    access: 'member',
    answer: z.object({ feeds: z.array(CalendarFeed) }),
  },
  'DELETE /calendar-feeds/:id': { summary: 'Revoke a calendar address', access: 'member', params: ById, answer: Done },
  'GET /calendars/:secret/otayori.ics': {
    summary: 'An iCalendar feed',
    access: 'anyone',
    params: z.object({ secret: z.string().regex(/^[A-Za-z0-9_-]{1,64}$/) }),
    answer: ['text/calendar'],
  },
  'GET /export': {
    summary: 'All the family’s data as a ZIP',
    access: 'member',
    answer: ZIP,
    errors: ['RATE_LIMITED'],
  },
  'POST /export/links': {
    summary: 'A short-lived address of the ZIP, for a browser’s download',
    access: 'member',
    answer: z.object({ url: z.string() }),
  },
  'GET /links/export': { summary: 'The ZIP, by signed URL', access: 'link', answer: ZIP, errors: ['RATE_LIMITED'] },
} as const satisfies Endpoints;
