import type { CalendarDate } from '../dates';
import { foldText } from '../search/fold';
import type { Child, Notice, Tag } from '../wire/rows';
import { fitsAudience, gradeOn } from './grades';
import { sameIssuer } from './issuers';

export type EarlierNotice = Pick<Notice, 'title' | 'issuer' | 'childIds' | 'tagIds'>;
type NewNotice = Pick<Notice, 'title' | 'issuer' | 'audience' | 'fullText'>;

interface FamilySoFar {
  children: Child[];
  tags: Pick<Tag, 'id' | 'name'>[];
  /** Confirmed notices, newest first. */
  earlier: EarlierNotice[];
}

/** The grades that a kind of school teaches, by a word in its name. */
const SCHOOL_KINDS: { name: RegExp; from: number; to: number }[] = [
  { name: /保育|幼稚園|こども園|nursery|preschool/i, from: -6, to: 0 },
  { name: /小学校|学童|primary|elementary/i, from: 1, to: 6 },
  { name: /中学校|junior high/i, from: 7, to: 9 },
  { name: /高等学校|高校/, from: 10, to: 12 },
];

const RECENT = 5;

/** 「たんぽぽ 5月号」 and 「たんぽぽ 6月号」 are one series. */
const seriesOf = (title: string): string => foldText(title).replace(/[\d\p{P}]|[月号第]|no/gu, '');

/** The first list that is not empty. */
const firstOf = <T>(...lists: T[][]): T[] => lists.find((list) => list.length) ?? [];

function suggestChildren(notice: NewNotice, children: Child[], related: EarlierNotice[], date: CalendarDate): Child[] {
  const text = foldText(notice.fullText);
  const kind = SCHOOL_KINDS.find(({ name }) => name.test(notice.issuer ?? ''));
  const chosenFor = (earlier: EarlierNotice[]): Child[] =>
    children.filter(({ id }) => earlier.some(({ childIds }) => childIds.includes(id)));
  const attending = (child: Child): boolean => child.places.some((place) => sameIssuer(place, notice.issuer));
  const chosen = chosenFor(related.slice(0, RECENT));
  const candidates = firstOf(
    children.filter((child) => attending(child) || chosen.includes(child)),
    children.filter(({ places }) => places.some((place) => text.includes(foldText(place)))),
    children.filter((child) => {
      const grade = gradeOn(child, date);
      return kind && grade !== null && grade >= kind.from && grade <= kind.to;
    }),
    children.length === 1 || notice.audience ? children : [],
  );
  const addressed = (child: Child): boolean => fitsAudience(child, notice.audience, date);
  const sameSeries = related.filter(({ title }) => seriesOf(title) === seriesOf(notice.title));
  return firstOf(
    chosenFor(sameSeries.slice(0, 1)).filter(addressed),
    candidates.filter(addressed),
    // A primary school's letter to 新1年生 is for a child who is not there yet.
    notice.audience?.schoolYear ? children.filter(addressed) : [],
    candidates.filter(attending),
  );
}

/** Whose a new notice is and how it is tagged, from its issuer and what the family chose before. */
export function suggestChildrenAndTags(
  notice: NewNotice,
  { children, tags, earlier }: FamilySoFar,
  date: CalendarDate,
): { childIds: string[]; tagIds: string[] } {
  const related = earlier.filter(({ issuer, title }) =>
    notice.issuer && issuer
      ? sameIssuer(issuer, notice.issuer)
      : seriesOf(title) === seriesOf(notice.title) && notice.audience,
  );
  const suggested = suggestChildren(notice, children, related, date);
  const childIds = suggested.map(({ id }) => id);
  const ofTheseChildren = related.filter((other) => other.childIds.some((id) => childIds.includes(id)));
  const precedents = firstOf(ofTheseChildren, related).slice(0, RECENT);
  const heading = foldText(`${notice.title}${notice.issuer ?? ''}`);
  const fitting = tags.filter(({ id, name }) => {
    const named = children.find((child) => foldText(child.name) === foldText(name));
    if (named) return suggested.includes(named);
    const usual = 2 * precedents.filter(({ tagIds }) => tagIds.includes(id)).length > precedents.length;
    return usual || (foldText(name).length > 1 && heading.includes(foldText(name)));
  });
  return { childIds, tagIds: fitting.map(({ id }) => id) };
}
