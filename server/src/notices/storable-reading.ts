import { LIMITS } from '@otayori/core/limits';
import { ReadItem, Reading } from '@otayori/core/wire/reading';
import * as z from 'zod';

/** PostgreSQL refuses these. The stand-in has the same length, so offsets into the text still hold. */
const storable = (text: string): string => text.replace(/[\0\p{Surrogate}]/gu, '\ufffd');

const clipped = (most: number) =>
  z.string().transform((text) =>
    storable(
      text
        .trim()
        .slice(0, most)
        .replace(/\p{Surrogate}$/u, ''),
    ),
  );

const item = ReadItem.shape;

/** A row outside the wire's schemas would break every later pull, so a field that does not fit is left empty. */
const StorableItem = ReadItem.extend({
  title: clipped(LIMITS.itemTitle).transform((title) => title || '?'),
  date: item.date.catch(null),
  endDate: item.endDate.catch(null),
  time: item.time.catch(null),
  note: clipped(LIMITS.itemNote).nullable().catch(null),
  amountYen: z.int().min(0).max(LIMITS.amountYen).nullable().catch(null),
  parent: item.parent.catch(null),
  role: item.role.catch(null),
  audience: item.audience.catch(null),
  movedFrom: item.movedFrom.catch(null),
  doubt: item.doubt.catch(null),
  place: item.place.catch(null),
});

const StorableReading = Reading.extend({
  title: clipped(LIMITS.noticeTitle),
  issuer: clipped(LIMITS.issuer).nullable().catch(null),
  noticeDate: Reading.shape.noticeDate.catch(null),
  fullText: z.string().transform(storable),
  items: z.array(StorableItem).transform((items) => items.slice(0, LIMITS.itemsPerNotice)),
  audience: Reading.shape.audience.catch(null),
  textRuns: Reading.shape.textRuns.catch([]),
});

export const storableReading = (reading: Reading): Reading => StorableReading.parse(reading);
