import * as z from 'zod';

/** PostgreSQL stores neither U+0000 nor half of a surrogate pair. */
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

/** Lower case, as the database gives it back; iOS writes UUIDs in capitals. */
export const Id = z.uuid().toLowerCase();
export const Instant = z.iso.datetime({ offset: true });
export const Day = z.iso.date().refine((date) => date >= '1900' && date < '2200', 'The year must be from 1900 to 2199');
export const Time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 09:30');
export const Colour = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Expected a colour such as #2a6f5b');

export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => STORABLE.test(value), 'Contains a character that cannot be stored');
}
