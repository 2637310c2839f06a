import { addDays } from '@otayori/core/dates';
import { findAudience } from '../../language/audience';
import { ALSO_CALLED, CLOSURE, EARLY_DISMISSAL } from '../../language/events';
import { BARE_NAME, DEBIT, PAYMENT } from '../../language/paperwork';
import { ASIDE } from '../../language/phrases';
import type { Finding } from '../finding';
import { sharedWord } from '../naming';
import { join } from '../span';

const fullName = ({ subject, name }: Finding): string => `${subject?.text ?? ''}${name.text}`;
const plainName = ({ name }: Finding): string => name.text.replace(ASIDE, '').replace(/[①-⑳ ]|\d日目|^[おご]/g, '');
const audienceKey = ({ name, statement }: Finding): string =>
  JSON.stringify(findAudience(`${name.text} ${statement.line.audience ?? ''}`));
const sameAudience = (a: Finding, b: Finding): boolean => audienceKey(a) === audienceKey(b);
const isPayment = (finding: Finding): boolean =>
  PAYMENT.test(finding.name.text) || DEBIT.test(fullName(finding)) || /集金/.test(finding.name.text);

function isSameEvent(kept: Finding, later: Finding): boolean {
  if (kept.role === 'rainDate' || later.role === 'rainDate') return kept.role === later.role;
  if (kept.statement.row && later.statement.row && kept.statement.section === later.statement.section) {
    return (
      kept.name.text === later.name.text &&
      (kept.times[0]?.time === later.times[0]?.time || !kept.times.length || !later.times.length)
    );
  }
  const [first, second] = [kept, later].map(
    ({ times }) => times.find(({ role }) => role === 'plain' || role === 'start')?.time,
  );
  if (first && second && first !== second && kept.name.text !== later.name.text && later.statement.row) return false;
  const bothAre = (sign: RegExp): boolean => sign.test(kept.name.text) && sign.test(later.name.text);
  const isVague = !later.statement.row && (later.borrowedName || later.doubt !== undefined || later.isMention);
  const isOtherName = ALSO_CALLED.some(
    ([said, event]) => said.exec(later.name.text)?.[0] === later.name.text && event.test(kept.name.text),
  );
  return (
    Boolean(isVague) ||
    isOtherName ||
    sharedWord(fullName(later), fullName(kept)) > 0 ||
    bothAre(CLOSURE) ||
    bothAre(EARLY_DISMISSAL)
  );
}

function isSameDeadline(kept: Finding, later: Finding): boolean {
  const [a, b] = [plainName(kept), plainName(later)];
  if (
    !kept.borrowedName &&
    [kept, later].every(({ statement }) => statement.label?.field === 'handIn' && !statement.isSentence)
  )
    return a === b;
  if (a.includes(b) || b.includes(a) || (kept.borrowedName && later.statement.label?.field === 'handIn')) return true;
  if (kept.statement.row && later.statement.row && kept.statement.section === later.statement.section) return false;
  if (isPayment(kept) && isPayment(later))
    return (
      DEBIT.test(kept.statement.span.text + later.statement.span.text) ||
      sharedWord(a, b) > 0 ||
      BARE_NAME.test(a) ||
      BARE_NAME.test(b)
    );
  return BARE_NAME.test(a) || BARE_NAME.test(b) || sharedWord(a, b) * 2 >= Math.min(a.length, b.length);
}

function isSame(kept: Finding, later: Finding): boolean {
  const isMention =
    later.kind === 'event' && (later.doubt === 'maybeNotAnItem' || later.isMention === true) && !later.statement.row;
  if (kept.kind !== later.kind)
    return isMention && kept.kind === 'submit' && kept.day?.date === later.day?.date && Boolean(kept.statement.row);
  const [from, to, date] = [kept.day?.date ?? '', kept.day?.endDate ?? '', later.day?.date ?? ''];
  if (kept.kind === 'bring')
    return (
      (from === date || !date) &&
      ((plainName(kept).endsWith(plainName(later)) && !later.statement.label) || plainName(kept) === plainName(later))
    );
  if (kept.kind === 'submit') return (from === date || !date) && isSameDeadline(kept, later);
  const isWithin = from < date && date <= to && plainName(kept) === plainName(later);
  return isWithin || (from === date && isSameEvent(kept, later));
}

/** 学年末考査① and 学年末考査② on the next day are one period. */
function continues(kept: Finding, later: Finding): boolean {
  if (kept.kind !== 'event' || later.kind !== 'event' || !kept.day || kept.role !== later.role) return false;
  const isNextDay = addDays(kept.day.endDate ?? kept.day.date, 1) === later.day?.date;
  return (
    isNextDay &&
    plainName(kept) === plainName(later) &&
    sameAudience(kept, later) &&
    (kept.times[0]?.time === later.times[0]?.time || !later.times.length)
  );
}

function absorb(kept: Finding, later: Finding): void {
  if (kept.kind !== later.kind) return;
  if (kept.day?.date === later.day?.date) kept.times = [...kept.times, ...later.times];
  kept.notes = [...kept.notes, ...later.notes];
  kept.amountYen ??= later.amountYen;
  if (!later.doubt && kept.doubt === 'maybeNotAnItem') kept.doubt = undefined;
  const isListed = later.statement.label?.field === 'handIn' && (kept.borrowedName || BARE_NAME.test(kept.name.text));
  if (kept.kind === 'submit' && (isListed || (BARE_NAME.test(kept.name.text) && !BARE_NAME.test(later.name.text)))) {
    Object.assign(kept, {
      name: later.name,
      subject: later.subject ?? (BARE_NAME.test(later.name.text) ? kept.subject : undefined),
      borrowedName: false,
      statement: isListed ? later.statement : kept.statement,
    });
  }
  // 願書と受験料 are one errand, whose title names both.
  const isSecondPaper =
    kept.kind === 'submit' &&
    later.isVouchedFor &&
    later.statement === kept.statement &&
    !BARE_NAME.test(later.name.text);
  if (isSecondPaper && !fullName(kept).includes(later.name.text) && !later.name.text.includes(kept.name.text))
    kept.name = join([kept.name, later.name], '・');
  if (!kept.day || !later.day) return;
  const lastDay =
    [kept.day.endDate, later.day.endDate, later.day.date]
      .filter((date) => date !== null)
      .sort()
      .at(-1) ?? null;
  kept.day = {
    ...kept.day,
    movedFrom: kept.day.movedFrom ?? later.day.movedFrom,
    endDate: lastDay === kept.day.date ? null : lastDay,
  };
}

/** One finding for each item, where a grid and the prose, or a letter and its slip, name the same. Earlier ones keep their name. */
export function merge(findings: readonly Finding[]): Finding[] {
  const kept: Finding[] = [];
  for (const finding of [...findings.filter(({ day }) => day), ...findings.filter(({ day }) => !day)]) {
    const same = kept.find((each) => isSame(each, finding) || continues(each, finding));
    if (same) absorb(same, finding);
    else kept.push(finding);
  }
  return kept;
}
