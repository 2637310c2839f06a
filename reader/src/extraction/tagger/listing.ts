import { type Candidate, overlap, shareDay } from './candidates';

export interface Judged extends Candidate {
  /** The judge's chance that it is an item. */
  chance: number;
}

/** How likely a candidate must be to be listed. What a parent never sees costs more than what a parent deletes. */
const LEAST = {
  usual: 0.47,
  /** The rules found it too, and had no doubt. They know kinds of notice that training lacked. */
  ruled: 0.2,
  /** A deadline, or a dated entry of a list, without which its day would have nothing. */
  aloneOnItsDay: 0.1,
  /** Other words for a date that has its item already are seldom a second item. */
  secondName: 0.8,
};

function leastFor({ best, ruled }: Candidate, listed: Candidate[]): number {
  const { kind, day, statement, datedBy } = best;
  const usual = ruled && !ruled.finding?.doubt ? LEAST.ruled : LEAST.usual;
  // Rain dates are seldom marked on words that could be a name, so the day alone decides.
  if (ruled?.finding?.role === 'rainDate' && best.dayHolds > LEAST.aloneOnItsDay) return 0;
  if (kind === 'bring' || !day) return usual;
  const onItsDay = listed.map((other) => other.best).filter((other) => shareDay(other, best));
  const atItsDate = onItsDay.filter((other) => other.datedBy === datedBy);
  const isListedBeside = datedBy === statement && atItsDate.every((other) => other.statement === statement);
  if (!ruled && !isListedBeside && atItsDate.some((other) => other.kind === kind)) return LEAST.secondName;
  const isAlone =
    !atItsDate.length &&
    !onItsDay.some((other) => other.kind === kind) &&
    !listed.some((other) => overlap(other.best, best) && (other.best.kind !== kind || !ruled));
  return isAlone && (kind === 'submit' || ruled?.statement.row) ? LEAST.aloneOnItsDay : usual;
}

/** The candidates that become items, likeliest first. */
export function listedOf(judged: Judged[]): Judged[] {
  const listed: Judged[] = [];
  for (const candidate of judged.toSorted((a, b) => b.chance - a.chance))
    if (candidate.chance >= leastFor(candidate, listed)) listed.push(candidate);
  return listed;
}
