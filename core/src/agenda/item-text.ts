import type { Language } from '../wire/account';
import type { ActionItem, Child } from '../wire/rows';
import { entryLine, kindName, labelled, listed, shortDate, weekdayName } from '../wording';

type When = Pick<ActionItem, 'date' | 'endDate' | 'time' | 'weekdays'>;

/** 「5/22(金) 9:00」, 「7/21(火)〜7/24(金)」 or 「毎週 月・木」; empty for an undated item. */
export function whenText({ date, endDate, time, weekdays }: When, language: Language): string {
  const ja = language === 'ja';
  const weekly = listed(
    weekdays.map((weekday) => weekdayName(weekday, language)),
    language,
  );
  const days = [date, date && endDate && endDate > date ? endDate : null]
    .flatMap((day) => (day ? [shortDate(day, language)] : []))
    .join(ja ? '〜' : ' – ');
  return [weekly ? `${ja ? '毎週' : 'Every'} ${weekly}` : days, time?.replace(/^0/, '')].filter(Boolean).join(' ');
}

/** An item as a message to someone who does not have the app. */
export function itemText(
  { item, children, things }: { item: ActionItem; children: Child[]; things: ActionItem[] },
  language: Language,
): string {
  const titles = things.map(({ title }) => title);
  return [
    entryLine({ item: { ...item, time: null }, children, date: null, unchecked: false }, language),
    whenText(item, language),
    titles.length ? labelled(kindName('bring', language), listed(titles, language), language) : null,
    item.note,
  ]
    .filter(Boolean)
    .join('\n');
}
