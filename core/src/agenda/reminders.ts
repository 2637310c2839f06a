import { instantOf, wallClockAt } from '../clock';
import { addDays, type CalendarDate, daysBetween, wallTime } from '../dates';
import type { Language, PushMessage, ReminderSettings } from '../wire/account';
import { entryLine, reminderTitle } from '../wording';
import { compareEntries, type Entry } from './entries';

/** iOS keeps 64 pending notifications. */
const MOST_REMINDERS = 60;
export const FALLBACK_TIME = '07:00';
const MOST_LINES = 12;

export interface Reminder {
  at: number;
  message: PushMessage;
  /** Names each item and day that it tells of. Once it has fired, these belong in `told`. */
  covers: string[];
}

export interface ReminderContext extends ReminderSettings {
  now: number;
  timeZone: string;
  language: Language;
  /** What this device was already reminded of, so that the morning's fallback does not say it again. */
  told?: ReadonlySet<string>;
}

type Dated = Entry & { date: CalendarDate };

const coverOf = ({ item, date }: Dated): string => `${item.id}@${date}`;

function messageOf(entries: Dated[], at: number, { timeZone, language }: ReminderContext): PushMessage {
  const [first] = entries as [Dated, ...Dated[]];
  const byItem = new Map<string, Dated[]>();
  for (const entry of entries) byItem.set(entry.item.id, [...(byItem.get(entry.item.id) ?? []), entry]);
  const lines = [...byItem.values()].map((same) => {
    const [entry] = same as [Dated];
    const children = same.flatMap(({ child }) => child ?? []);
    return entryLine({ ...entry, children, date: entry.date === first.date ? null : entry.date }, language);
  });
  const shown =
    lines.length > MOST_LINES ? [...lines.slice(0, MOST_LINES - 1), `… +${lines.length - MOST_LINES + 1}`] : lines;
  const noticeId = first.item.noticeId;
  const oneNotice = noticeId && entries.every(({ item }) => item.noticeId === noticeId);
  return {
    title: reminderTitle(first.date, daysBetween(wallClockAt(at, timeZone).date, first.date), language),
    body: shown.join('\n'),
    data: oneNotice ? { noticeId, date: first.date } : { date: first.date },
  };
}

/** One reminder for each moment still ahead, soonest first. `entries` come from `entriesOf`. */
export function planReminders(entries: Entry[], context: ReminderContext): Reminder[] {
  const { now, timeZone, reminderLeadDays, reminderHour, told } = context;
  const today = wallClockAt(now, timeZone).date;
  const due = entries
    .filter((entry): entry is Dated => entry.date !== null && entry.date >= today)
    .filter(
      ({ done, item }) =>
        !done && item.role !== 'rainDate' && (item.role !== 'routine' || item.kept || item.kind === 'submit'),
    )
    .sort(compareEntries);
  const momentsOfDay = new Map<CalendarDate, [usual: number, fallback: number]>();
  const moments = new Map<number, Dated[]>();
  for (const entry of due) {
    const { date } = entry;
    const [usual, fallback] = momentsOfDay.get(date) ?? [
      instantOf({ date: addDays(date, -reminderLeadDays), time: wallTime(reminderHour) }, timeZone),
      instantOf({ date, time: FALLBACK_TIME }, timeZone),
    ];
    momentsOfDay.set(date, [usual, fallback]);
    const at = usual > now ? usual : fallback;
    if (at <= now || (usual <= now && told?.has(coverOf(entry)))) continue;
    const together = moments.get(at) ?? [];
    together.push(entry);
    moments.set(at, together);
  }
  return [...moments]
    .sort(([a], [b]) => a - b)
    .slice(0, MOST_REMINDERS)
    .map(([at, together]) => ({
      at,
      message: messageOf(together, at, context),
      covers: [...new Set(together.map(coverOf))],
    }));
}
