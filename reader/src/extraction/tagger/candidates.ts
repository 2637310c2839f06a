import { bestOf, weightOf } from '../evidence';
import { sharedWord } from '../naming';
import type { Proposal } from './proposals';

/** One possible item: the tagger's likeliest proposal of it, the rules' own, or both. */
export interface Candidate {
  /** The tagger's where there is one. */
  best: Proposal;
  ruled?: Proposal;
  /** The tagger's other proposals of the same item, such as its name in the title. */
  repeats: Proposal[];
}

export const strengthOf = ({ chance, dayChance, alsoChance }: Proposal): number =>
  chance * Math.max(dayChance, 0.8 * alsoChance);
export const overlap = (a: Proposal, b: Proposal): boolean => a.tokens.some((at) => b.tokens.includes(at));
export const shareDay = (a: Proposal, b: Proposal): boolean => a.day?.date === b.day?.date;

export function shareName({ kind, name: { text: a } }: Proposal, { name: { text: b } }: Proposal): boolean {
  return a === b || (kind !== 'bring' && Math.min(a.length, b.length) > 1 && (a.includes(b) || b.includes(a)));
}

/** How surely a proposal of the rules is the same item as one of the tagger's. */
function likenessOf(tagged: Proposal, ruled: Proposal): number {
  if (tagged.kind !== ruled.kind || !shareDay(tagged, ruled)) return 0;
  const isWhole = tagged.kind !== 'bring';
  return weightOf([
    [overlap(tagged, ruled), 8],
    [shareName(tagged, ruled), 4],
    [isWhole && sharedWord(tagged.name.text, `${ruled.finding?.subject?.text ?? ''}${ruled.name.text}`), 2],
    [isWhole && [tagged.statement, tagged.datedBy].includes(ruled.statement), 1],
  ]);
}

/** Puts together the proposals that mean one item. The likeliest come first. */
export function candidatesOf(proposals: Proposal[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const proposal of proposals.filter(({ finding }) => !finding).sort((a, b) => strengthOf(b) - strengthOf(a))) {
    // Two entries of one list are two items, however alike: 運動会 and 運動会の練習.
    const same = candidates.find(
      ({ best }) =>
        best.kind === proposal.kind &&
        shareDay(best, proposal) &&
        shareName(best, proposal) &&
        (best.name.text === proposal.name.text || !best.statement.row || !proposal.statement.row),
    );
    if (same) same.repeats.push(proposal);
    else candidates.push({ best: proposal, repeats: [] });
  }
  const tagged = [...candidates];
  for (const ruled of proposals.filter(({ finding }) => finding)) {
    const twin = bestOf(tagged, ({ best, repeats, ruled: taken }) => {
      const likeness = taken ? 0 : Math.max(...[best, ...repeats].map((each) => likenessOf(each, ruled)));
      return likeness && likeness + 3 * strengthOf(best);
    });
    if (twin) twin.ruled = ruled;
    else candidates.push({ best: ruled, ruled, repeats: [] });
  }
  return candidates.sort((a, b) => strengthOf(b.best) - strengthOf(a.best));
}
