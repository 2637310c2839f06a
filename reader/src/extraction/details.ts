import { findAmounts } from '../language/amounts';
import { CONTACT, PAST } from '../language/cues';
import type { Finding, Notice } from './finding';
import { sharedWord } from './naming';
import type { Occasions } from './occasions';
import { join } from './span';
import type { Statement } from './statement';

/** 集合は9時ではなく9時半です */
const CORRECTION = /ではなく|に変更|に変わ/;

/** The hours of an undated statement that bear on when to arrive. */
function hoursOf({ span, label, times, isSentence }: Statement): Statement['times'] {
  if (CONTACT.test(span.text) || PAST.test(span.text) || label?.field === 'aside' || label?.field === 'deadline')
    return [];
  const labelText = label && ['hour', 'when', 'place'].includes(label.field) ? label.span.text : null;
  if (labelText === null)
    return times.filter(
      ({ role, start }) =>
        role === 'meeting' ||
        role === 'start' ||
        role === 'reception' ||
        (isSentence && role === 'plain' && /^[^、。]{0,12}(?:から|より)/.test(span.text.slice(start))),
    );
  const role = /集合|登[校園]/.test(labelText)
    ? 'meeting'
    : /受付|開場/.test(labelText)
      ? 'reception'
      : /解散|下校|降園|帰|終了/.test(labelText)
        ? 'end'
        : /出発/.test(labelText)
          ? 'departure'
          : null;
  return times.map((time) => (role && (time.role === 'plain' || time.role === 'limit') ? { ...time, role } : time));
}

/** Gives events the hours, places and costs that stand on other lines, and rain dates and deadlines their event. */
export function addDetails(findings: readonly Finding[], notice: Notice, occasions: Occasions): void {
  for (const statement of notice.statements) {
    const field = statement.label?.field;
    const hours = hoursOf(statement);
    if (statement.row || statement.section.isSlip || (!hours.length && field !== 'place' && field !== 'fee')) continue;
    const [day] = statement.days;
    const event = day
      ? occasions.on(day, statement.span.text)
      : occasions.of(statement, statement.isSentence ? statement.span.text : '')?.event;
    if (!event || (day && (statement.days.length > 1 || field === 'fee'))) continue;
    const sessions = findings.filter(
      (each) =>
        each === event ||
        (each.kind === 'event' &&
          each.name.text === event.name.text &&
          each.statement.section === event.statement.section &&
          !day &&
          !each.times.length),
    );
    for (const session of sessions) {
      if (hours.length && CORRECTION.test(statement.span.text)) session.times = [];
      const knowsStart = session.times.some(({ role }) => role === 'start' || role === 'plain');
      session.times = [...session.times, ...hours.filter(({ role }) => role === 'meeting' || !knowsStart)];
      if (statement.line.label && (field === 'place' || field === 'fee'))
        session.notes = [...session.notes, join([statement.line.label.span, statement.span], ': ')];
      if (field === 'fee') session.amountYen ??= findAmounts(statement.span.text)[0]?.yen;
    }
  }
  for (const finding of findings) {
    const { kind, role, name, subject, statement, day } = finding;
    if (role === 'rainDate') {
      const above = findings.find((each) => each.statement.order === statement.order - 1 && each.statement.row);
      if (above?.kind === 'submit') {
        Object.assign(finding, {
          kind: 'submit',
          subject: above.name,
          name: statement.label?.span ?? name,
          parent: above,
        });
        continue;
      }
      const earlier = findings.filter(
        (each) => each.kind === 'event' && !each.role && (each.day?.date ?? '') < (day?.date ?? ''),
      );
      const beside = earlier.findLast((each) => each.statement.line === statement.line);
      finding.parent = beside ?? occasions.named(name.text) ?? occasions.of({ ...statement, row: null }, '')?.event;
    } else if (kind === 'submit') {
      const event = occasions.named(`${subject?.text ?? ''} ${name.text}`);
      if (
        event &&
        (event.day?.date ?? '') >= (day?.date ?? '') &&
        sharedWord(event.name.text, `${subject?.text}${name.text}`) >= 2
      )
        finding.parent = event;
    }
  }
}
