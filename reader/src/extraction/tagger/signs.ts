import { isEnglish } from '../../language/phrases';
import { doubtOf, isKnown } from '../items/doubt';
import type { Span } from '../span';
import { type Candidate, overlap, shareDay, shareName, strengthOf } from './candidates';
import { KINDS } from './names';
import type { Proposal } from './proposals';

/** What speaks for and against a candidate. */
export function signsOf(candidate: Candidate, all: Candidate[]): Record<string, number> {
  const { best, ruled, repeats } = candidate;
  const { kind, name, statement, datedBy, day, chance, dayChance } = best;
  const bears = (other?: Proposal): boolean =>
    other !== undefined && (shareDay(other, best) || overlap(other, best) || shareName(other, best));
  const related = all.filter((other) => bears(other.best) || bears(other.ruled));
  const others = related.filter((other) => other !== candidate);
  const stronger = related.slice(0, related.indexOf(candidate)).map((other) => other.best);
  const strongest = (holds: (other: Proposal) => boolean): number => {
    const other = stronger.find(holds);
    return other ? strengthOf(other) : 0;
  };
  const isRuled = (holds: (other: Proposal) => boolean): boolean =>
    others.some((other) => other.ruled && overlap(other.ruled, best) && holds(other.ruled));
  const isBeside = (other: Proposal): boolean => other.kind === kind && shareDay(other, best);
  const mates = others
    .map((other) => other.best)
    .filter((other) => isBeside(other) && other.statement.section === statement.section && !overlap(other, best));
  const [initial] = name.letters;
  const isOwn = (letter: Span['letters'][number]): boolean =>
    letter.paragraph === initial?.paragraph && letter.at === initial.at;
  const doubt = ruled?.finding && doubtOf(ruled.finding)?.reason;
  const signs = {
    kind: KINDS.indexOf(kind),
    name: chance,
    day: dayChance,
    also: best.alsoChance,
    both: strengthOf(best),
    dayHolds: best.dayHolds,
    borrowed: best.isBorrowed,
    repeated: Math.max(0, ...repeats.map(strengthOf)),
    optional: best.optional,
    agreed: ruled && ruled !== best,
    agreedWords: ruled && ruled !== best && shareName(best, ruled),
    onlyRuled: ruled === best,
    ruled: ruled !== undefined,
    ruledMaybe: doubt === 'maybeNotAnItem',
    ruledGuess: doubt === 'guessedDate',
    ruledOtherDay: isRuled((other) => other.kind === kind && !shareDay(other, best)),
    ruledOtherKind: isRuled((other) => other.kind !== kind),
    withinRuled: others.some(
      (other) => other.ruled && other.best.kind === kind && shareDay(other.best, best) && overlap(other.ruled, best),
    ),
    inRuledNote: all.some(({ ruled: other }) => other?.finding?.notes.some(({ letters }) => letters.some(isOwn))),
    ruledOnDay: others.some((other) => other.ruled && isBeside(other.ruled)),
    formerly: all.some(({ ruled: other }) => day && other?.day?.movedFrom === day.date),
    rivalled:
      Math.max(
        0,
        ...others
          .filter((other) => other.best.kind === kind && overlap(other.best, best))
          .map((other) => other.best.dayChance),
      ) - dayChance,
    known: isKnown({ kind, name }),
    length: Math.min(name.text.length, 12),
    endsInKana: /[ぁ-ん]$/.test(name.text),
    inBrackets: /\([^)]*$/.test(statement.span.text.slice(0, Math.max(0, statement.span.text.indexOf(name.text)))),
    inList: statement.label?.field === 'bring',
    listMates: mates.length ? mates.reduce((sum, mate) => sum + strengthOf(mate), 0) / mates.length : -1,
    undated: !day,
    inRow: statement.row !== null,
    inProse: statement.isSentence,
    datedElsewhere: datedBy !== statement,
    english: isEnglish(statement.line.paragraph.text),
    otherDay: strongest((other) => other.kind === kind && overlap(other, best)),
    otherKind: strongest((other) => other.kind !== kind && overlap(other, best)),
    namedOtherDay: strongest((other) => other.kind === kind && !overlap(other, best) && shareName(other, best)),
    namedOtherKind: strongest((other) => other.kind !== kind && !overlap(other, best) && shareName(other, best)),
    sharesDate: strongest((other) => isBeside(other) && other.datedBy === datedBy && other.statement !== statement),
    sharesStatement: strongest((other) => isBeside(other) && other.statement === statement),
    sharesDay: strongest(isBeside),
    dateTaken: strongest((other) => other.kind !== kind && shareDay(other, best) && other.datedBy === datedBy),
  };
  return Object.fromEntries(Object.entries(signs).map(([sign, value]) => [sign, Number(value ?? 0)]));
}
