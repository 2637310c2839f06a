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
  unplaced: 0.3,
  /** Other words for a date that has its item, or the same words as another kind, are seldom a second item. */
  secondName: 0.8,
};

const SURE_NAME = 0.9;

function leastFor({ best, ruled }: Candidate, listed: Candidate[]): number {
  const { kind, day, statement, datedBy } = best;
  const usual = ruled && !ruled.finding?.doubt ? LEAST.ruled : LEAST.usual;
  // Rain dates are seldom marked on words that could be a name, so the day alone decides.
  if (ruled?.finding?.role === 'rainDate' && best.dayHolds > LEAST.alone) return 0;
  if (
    listed.some(
      (other) => other.best.kind !== kind && shareDay(other.best, best) && other.best.name.text === best.name.text,
    )
  )
    return LEAST.secondName;
  // A thing that is surely asked for is listed on its likeliest day, with a doubt, sooner than lost.
  const isUnplaced =
    best.chance > SURE_NAME && !listed.some((other) => overlap(other.best, best) || shareName(other.best, best));
  if (kind === 'bring' && isUnplaced) return Math.min(usual, LEAST.unplaced);
  if (kind === 'bring' || !day) return usual;
  const onItsDay = listed.filter((other) => shareDay(other.best, best));
  const atItsDate = onItsDay.filter(
    (other) => other.best.datedBy === datedBy || (ruled && other.best.datedBy === ruled.statement),
  );
  const isListedBeside = datedBy === statement && atItsDate.every((other) => other.best.statement === statement);
  const isRenaming = atItsDate.some((other) => other.best.kind === kind && !(ruled && other.ruled));
  if (isRenaming && !isListedBeside) return LEAST.secondName;
  const isAlone =
    !atItsDate.some((other) => other.best.kind !== 'bring' || best.dayHolds < LEAST.usual) &&
    !onItsDay.some((other) => other.best.kind === kind) &&
    !listed.some((other) => overlap(other.best, best) && (other.best.kind !== kind || !ruled));
  if (!isAlone) return usual;
  if (kind === 'submit') return usual === LEAST.ruled ? LEAST.ruledDeadline : LEAST.alone;
  if (ruled?.statement.row) return LEAST.ruledEntry;
  return usual === LEAST.ruled || (ruled && !listed.length) ? LEAST.alone : usual;
}

/** The candidates that become items, likeliest first. */
export function listedOf(judged: Judged[]): Judged[] {
  const listed: Judged[] = [];
  for (const candidate of judged.toSorted((a, b) => b.chance - a.chance))
    if (candidate.chance >= leastFor(candidate, listed)) listed.push(candidate);
  return listed;
}
