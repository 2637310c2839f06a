import { findAmounts } from '../../language/amounts';
import { CONTACT, PAST } from '../../language/cues';
import { isClosure, isRoutine } from '../../language/events';
import { BARE_NAME } from '../../language/paperwork';
import type { TimeMention, TimeRole } from '../../language/times';
import type { Finding, Notice } from '../finding';
import { subjectOf } from '../naming';
import type { Occasions } from '../occasions';
import type { Statement } from '../outline/statement';
import { join } from '../span';

/** 集合は9時ではなく9時半です */
const CORRECTION = /ではなく|に変更|に変わ/;
/** 9時10分までに楽屋口へ。 */
const BE_THERE_BY = /^までに[^、。]{1,10}(?:へ。?$|[へに](?:お?入り|お?連れ|送って))/;
/** What a label makes of the hour beside it. */
const HOUR_LABELS: [TimeRole, RegExp][] = [
  ['meeting', /集合|登[校園]|meet|arriv/i],
  ['reception', /受付|開場/],
  ['end', /解散|下校|降園|帰|終了|迎え|return|pick/i],
  ['departure', /出発|depart/i],
];

/** The hours of a statement that bear on when an event begins or ends. In prose, an hour needs a word to say so. */
export function hoursOf({ span, label, times, isSentence: isProse }: Statement): TimeMention[] {
  if (CONTACT.test(span.text) || PAST.test(span.text) || label?.field === 'aside' || label?.field === 'deadline')
    return [];
  // A chat's time stamp, or a step of a programme whose words stand elsewhere.
  if (!label && /^\d{1,2}:\d\d$/.test(span.text)) return [];
  // 出発 8:30 → 見学 10:00 → 学校着 15:00 begins with its first step.
  if (times.length > 2 && span.text.includes('→'))
    return times.filter(({ role }, at) => at === 0 || role === 'meeting');
  if (label && ['hour', 'when', 'place'].includes(label.field)) {
    const role = HOUR_LABELS.find(([, word]) => word.test(label.span.text))?.[0];
    return times.map((time) => (role && (time.role === 'plain' || time.role === 'limit') ? { ...time, role } : time));
  }
  const arrives = times.filter(({ role, end }) => role === 'limit' && BE_THERE_BY.test(span.text.slice(end)));
  if (arrives.length) return arrives.map((time) => ({ ...time, role: 'meeting' }));
  const startsThen = ({ start }: TimeMention): boolean =>
    !isProse || /^[^、。]{0,12}(?:から|より)/.test(span.text.slice(start));
  return times.filter((time) => (time.role === 'plain' ? startsThen(time) : time.role !== 'limit'));
}

/** Under a heading about something that is no event, such as 学校生活. */
function isElsewhere({ section, span }: Statement, occasions: Occasions): boolean {
  const subject = subjectOf(section.heading);
  return subject !== null && !CORRECTION.test(span.text) && !occasions.named(`${subject.text} ${span.text}`);
}

function addTo(event: Finding, statement: Statement, hours: TimeMention[]): void {
  const { line, span } = statement;
  const field = statement.label?.field;
  if (hours.length && CORRECTION.test(span.text)) event.times = [];
  const knowsStart = event.times.some(({ role }) => role === 'start' || role === 'plain');
  event.times = [...event.times, ...hours.filter(({ role }) => role === 'meeting' || !knowsStart)];
  if (line.label && span.text && (field === 'place' || field === 'fee'))
    event.notes = [...event.notes, join([line.label.span, span], ': ')];
  if (field === 'audience') event.audience ??= span.text;
  if (field === 'fee') event.amountYen ??= findAmounts(span.text)[0]?.yen;
}

/** Gives events the hours, places and costs that stand on other lines. One hour serves all the days of one event. */
export function addDetails(findings: readonly Finding[], notice: Notice, occasions: Occasions): void {
  for (const statement of notice.statements) {
    const { label, days, row, section, span } = statement;
    const [hours, isDetail] = [
      hoursOf(statement),
      label?.field === 'place' || label?.field === 'audience' || (label?.field === 'fee' && !days.length),
    ];
    const isOfficeHours =
      label?.span.text === '受付時間' &&
      CONTACT.test(notice.statements[statement.order - 1]?.line.paragraph.text ?? '');
    if (section.isSlip || isOfficeHours || days.length > 1 || !(isDetail || (hours.length && !row))) continue;
    const occasion = days[0]
      ? { event: occasions.on(days[0], span.text), guessed: false }
      : occasions.of(statement, statement.isSentence ? span.text : '');
    // 登校時刻は8時15分です, far from any event, is about every day.
    const event =
      occasion?.guessed &&
      statement.isSentence &&
      isElsewhere(statement, occasions) &&
      occasion.event?.statement.section !== section
        ? undefined
        : occasion?.event;
    if (!event) continue;
    const isSession = (each: Finding): boolean =>
      each.kind === 'event' &&
      !row &&
      !days.length &&
      each.statement.section === event.statement.section &&
      (each.name.text === event.name.text || Boolean(each.subject && each.subject.text === event.subject?.text)) &&
      !each.times.length;
    for (const each of findings.filter((finding) => finding === event || isSession(finding)))
      addTo(each, statement, row ? [] : hours);
  }
}

function rainedOff(rainDate: Finding, findings: readonly Finding[], occasions: Occasions): Finding | undefined {
  const { statement, name, day } = rainDate;
  const earlier = findings.filter((each) => each.role !== 'rainDate' && (each.day?.date ?? '') < (day?.date ?? ''));
  const beside = earlier.findLast((each) => each.kind === 'event' && each.statement.line === statement.line);
  const above = earlier.find(
    (each) => each.kind === 'submit' && each.statement.row && each.statement.order === statement.order - 1,
  );
  const dayBefore = earlier.findLast(
    (each) => each.kind === 'event' && !isRoutine(each.name.text) && !isClosure(each.name.text),
  );
  return (
    beside ??
    occasions.named(name.text) ??
    (statement.label && above) ??
    occasions.of({ ...statement, row: null }, '')?.event ??
    dayBefore
  );
}

/** Ties rain dates, deadlines and the things of a row to their event. The reserve day of a deadline is a deadline too. */
export function addParents(orphans: readonly Finding[], findings: readonly Finding[], occasions: Occasions): void {
  for (const finding of orphans) {
    const { kind, role, name, subject, statement, day } = finding;
    if (role === 'rainDate') {
      finding.parent = rainedOff(finding, findings, occasions) ?? undefined;
      if (finding.parent?.kind === 'submit')
        Object.assign(finding, {
          kind: 'submit',
          subject: finding.parent.name,
          name: statement.label?.span,
          parent: undefined,
        });
    } else if (kind === 'bring' && day) {
      finding.parent = occasions.on(day, statement.row?.statements[0]?.span.text);
    } else if (kind === 'submit') {
      const event = occasions.named(`${subject?.text ?? ''} ${name.text}`);
      const isAhead = (each?: Finding): boolean => (each?.day?.date ?? '') >= (day?.date ?? '');
      const about =
        event ??
        (BARE_NAME.test(name.text) && !subject
          ? occasions.of({ ...statement, row: null }, statement.span.text)?.event
          : undefined);
      if (about && isAhead(about)) Object.assign(finding, { parent: about, subject: event ? subject : about.name });
    }
  }
}
