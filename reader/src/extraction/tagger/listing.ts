import { type Candidate, overlap, shareDay, shareName } from './candidates';

export interface Judged extends Candidate {
  /** The judge's chance that it is an item. */
  chance: number;
}

/** How likely a candidate must be to be listed. What a parent never sees costs more than what a parent deletes. */
const LEAST = {
  usual: 0.47,
  /** The rules found it too, and had no doubt. They know kinds of notice that training lacked. */
  ruled: 0.2,
  /** Without it, its day would have nothing. */
  alone: 0.1,
  /** The same, where the rules found it as a dated entry of a list, or as a deadline. */
  ruledEntry: 0.04,
  ruledDeadline: 0.02,
  /** A thing that is surely asked for is listed on its likeliest day, with a doubt, sooner than lost. */
  unplaced: 0.3,
  /** Other words for a date that has its item, or the same words as another kind, are seldom a second item. */
  secondName: 0.8,
};

const SURE_NAME = 0.9;

const isUndoubted = ({ ruled }: Candidate): boolean => ruled !== undefined && !ruled.finding?.doubt;
const usualFor = (candidate: Candidate): number => (isUndoubted(candidate) ? LEAST.ruled : LEAST.usual);

function leastForThing(candidate: Candidate, listed: Candidate[]): number {
  const { best } = candidate;
  const isPlaced = listed.some((other) => overlap(other.best, best) || shareName(other.best, best));
  return Math.min(usualFor(candidate), best.chance > SURE_NAME && !isPlaced ? LEAST.unplaced : 1);
}

/** An event or a deadline, by what its day has already. */
function leastOnItsDay(candidate: Candidate, listed: Candidate[]): number {
  const { best, ruled } = candidate;
  const { kind, statement, datedBy } = best;
  const onItsDay = listed.filter((other) => shareDay(other.best, best));
  const atItsDate = onItsDay.filter((other) => [datedBy, ruled?.statement].includes(other.best.datedBy));
  const isListedBeside = datedBy === statement && atItsDate.every((other) => other.best.statement === statement);
  const isRenaming = atItsDate.some((other) => other.best.kind === kind && !(ruled && other.ruled));
  if (isRenaming && !isListedBeside) return LEAST.secondName;
  const isAlone =
    !atItsDate.some((other) => other.best.kind !== 'bring' || best.dayHolds < LEAST.usual) &&
    !onItsDay.some((other) => other.best.kind === kind) &&
    !listed.some((other) => overlap(other.best, best) && (other.best.kind !== kind || !ruled));
  if (!isAlone) return usualFor(candidate);
  if (kind === 'submit') return isUndoubted(candidate) ? LEAST.ruledDeadline : LEAST.alone;
  if (ruled?.statement.row) return LEAST.ruledEntry;
  return isUndoubted(candidate) || (ruled && !listed.length) ? LEAST.alone : LEAST.usual;
}

function leastFor(candidate: Candidate, listed: Candidate[]): number {
  const { best, ruled } = candidate;
  // Rain dates seldom have words that could be a name, so the day alone decides.
  if (ruled?.finding?.role === 'rainDate' && best.dayHolds > LEAST.alone) return 0;
  const isOtherKind = ({ best: other }: Candidate): boolean =>
    other.kind !== best.kind && shareDay(other, best) && other.name.text === best.name.text;
  if (listed.some(isOtherKind)) return LEAST.secondName;
  if (best.kind === 'bring') return leastForThing(candidate, listed);
  return best.day ? leastOnItsDay(candidate, listed) : usualFor(candidate);
}

/** The candidates that become items, likeliest first. */
export function listedOf(judged: Judged[]): Judged[] {
  const listed: Judged[] = [];
  for (const candidate of judged.toSorted((a, b) => b.chance - a.chance))
    if (candidate.chance >= leastFor(candidate, listed)) listed.push(candidate);
  return listed;
}
