import { type CalendarDate, partsOf, weekdayOf } from './dates';
import type { Language, PushMessage } from './wire/account';
import type { ActionItem, Child } from './wire/rows';

// Words that both sides write: the server into pushes and feeds, the app into local reminders and onto screens.

const WORDS = {
  ja: {
    weekdays: ['日', '月', '火', '水', '木', '金', '土'],
    days: ['今日', '明日', 'あさって'],
    kinds: { event: '予定', bring: '持ち物', submit: '提出' },
    unchecked: '（未確認）',
    and: '・',
    colon: '：',
  },
  en: {
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    days: ['Today', 'Tomorrow', 'In two days'],
    kinds: { event: 'Event', bring: 'Bring', submit: 'Submit' },
    unchecked: ' (unchecked)',
    and: ', ',
    colon: ': ',
  },
} as const;

export const weekdayName = (weekday: number, language: Language): string => WORDS[language].weekdays[weekday] ?? '';

export const kindName = (kind: ActionItem['kind'], language: Language): string => WORDS[language].kinds[kind];

/** 5/22(金), or Fri 5/22. */
export function shortDate(date: CalendarDate, language: Language): string {
  const { month, day } = partsOf(date);
  const weekday = weekdayName(weekdayOf(date), language);
  return language === 'ja' ? `${month}/${day}(${weekday})` : `${weekday} ${month}/${day}`;
}

export function yen(amount: number, language: Language): string {
  const digits = String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
  return language === 'ja' ? `${digits}円` : `¥${digits}`;
}

const NURSERY_YEARS = ['年少', '年中', '年長'];

/** A grade on the scale of `Audience`. */
export function gradeName(grade: number, language: Language): string {
  if (grade > 12) return language === 'ja' ? '卒業' : 'Graduated';
  if (language === 'en') return grade > 0 ? `Grade ${grade}` : `Age ${Math.max(0, grade + 5)} class`;
  if (grade <= 0) return NURSERY_YEARS[grade + 2] ?? `${Math.max(0, grade + 5)}歳児`;
  if (grade <= 6) return `小${grade}`;
  return grade <= 9 ? `中${grade - 6}` : `高${grade - 9}`;
}

export function labelled(label: string, text: string, language: Language): string {
  return `${label}${WORDS[language].colon}${text}`;
}

export const listed = (names: string[], language: Language): string => names.join(WORDS[language].and);

interface Line {
  item: Pick<ActionItem, 'kind' | 'title' | 'time' | 'amountYen'>;
  children: Pick<Child, 'name'>[];
  /** Left out of the line where null. */
  date: CalendarDate | null;
  unchecked: boolean;
}

/** 「[はな] 提出：遠足の参加票 1,200円」 */
export function entryLine({ item, children, date, unchecked }: Line, language: Language): string {
  const names = children.map(({ name }) => name);
  const parts = [
    names.length ? `[${listed(names, language)}]` : null,
    date && shortDate(date, language),
    item.time,
    item.kind === 'event' ? item.title : labelled(kindName(item.kind, language), item.title, language),
    item.amountYen ? yen(item.amountYen, language) : null,
  ];
  return parts.filter(Boolean).join(' ') + (unchecked ? WORDS[language].unchecked : '');
}

export function reminderTitle(date: CalendarDate, daysAhead: number, language: Language): string {
  return [WORDS[language].days[daysAhead], shortDate(date, language)].filter(Boolean).join(' ');
}

/** The push that tells the family of one confirmed notice, or of a whole batch. */
export function newNoticesMessage(notices: { id: string; title: string }[], language: Language): PushMessage {
  const titles = listed(
    notices.map(({ title }) => title),
    language,
  );
  const [only] = notices;
  if (only && notices.length === 1) {
    const text = labelled(language === 'ja' ? '新しいおたより' : 'New notice', titles, language);
    return { title: text, body: '', data: { noticeId: only.id } };
  }
  const title = language === 'ja' ? `新しいおたより ${notices.length}件` : `${notices.length} new notices`;
  return { title, body: [...titles].slice(0, 300).join(''), data: {} };
}
