import type { WallTime } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { Audience, ItemKind, ItemRole, Place, ReadItem } from '@otayori/core/wire/reading';
import { type AudienceContext, findAudience } from '../../language/audience';
import { IF_NEEDED } from '../../language/cues';
import { EARLY_DISMISSAL, isClosure, isRoutine } from '../../language/events';
import { ARRIVAL_ORDER, type TimeRole } from '../../language/times';
import type { Finding } from '../finding';
import { join, NO_SPAN, placeOfSpan, printed } from '../span';
import { doubtOf } from './doubt';
import { storable, titleOf } from './item-titles';

const KIND_ORDER: ItemKind[] = ['event', 'submit', 'bring'];
/** 1・2年生は…, 年長組の… at the start of a sentence. */
const ADDRESSED = /^.{0,16}?[はのも]/;

function roleOf({ kind, role, name, times, notes, borrowedName, statement }: Finding): ItemRole | null {
  if (kind !== 'event' || role) return role ?? null;
  if (isClosure(name.text)) return 'closure';
  const onlyEnds = times.length > 0 && times.every((hour) => hour.role === 'end');
  if (EARLY_DISMISSAL.test(name.text) || (onlyEnds && EARLY_DISMISSAL.test(join(notes).text))) return 'earlyDismissal';
  return isRoutine(name.text) && statement.row && !borrowedName ? 'routine' : null;
}

/** A deadline's last hour, the hour at which to be at an event, or that at which a short day ends. */
function timeOf({ kind, times }: Finding, role: ItemRole | null): WallTime | null {
  if (kind === 'submit') return times.map(({ time, until }) => until ?? time).at(-1) ?? null;
  if (role === 'closure' || role === 'rainDate') return null;
  const order: TimeRole[] = [...ARRIVAL_ORDER, ...(role === 'earlyDismissal' ? (['end'] as const) : [])];
  return order.map((wanted) => times.find((hour) => hour.role === wanted)).find(Boolean)?.time ?? null;
}

/** Its own words come first, then its sentence, its row or 対象, its heading and its event. */
function audienceOf(finding: Finding, context: AudienceContext): Audience | null {
  const { name, notes, statement, parent, audience } = finding;
  const addressed = statement.isSentence ? ADDRESSED.exec(statement.span.text)?.[0] : undefined;
  // 6年生を送る会 is for everyone.
  const own = name.text.replace(/\S*を(?:送る|迎える).*|.*(?:との|と一緒)/, '');
  const only = notes.map(({ text }) => text).filter((text) => /のみ|だけ|対象/.test(text));
  const heading = statement.section.heading?.text.replace(/\S*を(?:送る|迎える).*/, '');
  const named = [own, ...only, addressed, statement.line.audience, audience, heading].map((text) =>
    findAudience(text ?? '', context),
  );
  return named.find(Boolean) ?? (parent ? audienceOf(parent, context) : null);
}

/** The sentence, or the entry with its date. */
function placeOfFinding({ statement: { row, span, line } }: Finding): Place | null {
  const date = row?.dateSpan.letters[0]?.paragraph === line.paragraph || !span.text ? row?.dateSpan : undefined;
  return placeOfSpan(join([span, date ?? NO_SPAN]));
}

function noteOf({ kind, notes, statement }: Finding): string | null {
  const isConditional = kind !== 'event' && statement.isSentence && IF_NEEDED.test(statement.span.text);
  const texts = [...notes, isConditional ? statement.span : NO_SPAN].map((note) => printed(note));
  return storable([...new Set(texts)].filter(Boolean).join(' / '), LIMITS.itemNote) || null;
}

function itemOf(finding: Finding, all: readonly Finding[], context: AudienceContext): ReadItem {
  const { kind, day, parent } = finding;
  const role = roleOf(finding);
  return {
    kind,
    title: titleOf(finding),
    date: day?.date ?? null,
    endDate: day?.endDate ?? null,
    time: timeOf(finding, role),
    note: noteOf(finding),
    amountYen: finding.amountYen ?? null,
    parent: parent && all.includes(parent) ? all.indexOf(parent) : null,
    role,
    audience: audienceOf(finding, context),
    movedFrom: day?.movedFrom ?? null,
    doubt: doubtOf(finding),
    place: placeOfFinding(finding),
  };
}

/** The findings as items, by day, with each day's events before its deadlines and things. Undated ones come last. */
export function itemsOf(findings: readonly Finding[], context: AudienceContext): ReadItem[] {
  const sortKey = ({ day, kind }: Finding): string => `${day?.date ?? '9'}${KIND_ORDER.indexOf(kind)}`;
  const sorted = findings
    .filter((finding) => titleOf(finding) !== '')
    .sort((a, b) => sortKey(a).localeCompare(sortKey(b)))
    .slice(0, LIMITS.itemsPerNotice);
  return sorted.map((finding) => itemOf(finding, sorted, context));
}
