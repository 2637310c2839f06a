import type { Stamps } from '@otayori/core/merge';
import { bigint, customType, jsonb } from 'drizzle-orm/pg-core';

/** A moment, held as the ISO text that the wire carries. Always written from the injected clock, never by `now()`. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const instantAt = (ms: number): string => new Date(ms).toISOString();

/** lz4 unpacks several times faster than the default compression, and a first sync reads every notice's text. */
export const longText = customType<{ data: string }>({ dataType: () => 'text COMPRESSION lz4' });

/** The family's cursor when the row was last written. */
export const seq = () => bigint('seq', { mode: 'number' }).notNull();

/** When each field was last edited by a member. A field with no stamp still holds what the reader gave. */
export const stamps = () => jsonb('stamps').$type<Stamps>().notNull().default({});
