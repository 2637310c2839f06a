import { fold } from '../accuracy/score';
import { sharedWord } from '../src/extraction/naming';
import { NO_SPAN, printed } from '../src/extraction/span';
import type { Candidate } from '../src/extraction/tagger/candidates';
import { signsOf } from '../src/extraction/tagger/signs';
import type { Mark } from './corpus';

/** A candidate's signs, and whether it should have been listed. */
export interface Trial {
  signs: Record<string, number>;
  isRight: boolean;
  isOptional: boolean;
}

function names({ best, ruled }: Candidate, { kind, words }: Mark): boolean {
  return [best.name, kind === 'bring' ? NO_SPAN : (ruled?.name ?? NO_SPAN)].some((name) => {
    const [found, marked] = [fold(printed(name)), fold(words)];
    const isPart =
      marked.includes(found) && (2 * found.length >= marked.length || (found.length > 1 && marked.endsWith(found)));
    return (
      found.includes(marked) || isPart || (kind !== 'bring' && sharedWord(words.normalize('NFKC'), printed(name)) > 1)
    );
  });
}

/** Each marked item makes one candidate right: the likeliest that has its kind, its day and one of its names. */
export function trialsOf(candidates: Candidate[], marks: Mark[]): Trial[] {
  const open = marks
    .filter(({ isRepeat }) => !isRepeat)
    .flatMap((mark) => (mark.days.length ? mark.days : [undefined]).map((day) => ({ mark, day })));
  return candidates.map((candidate) => {
    const { kind, day } = candidate.best;
    const date = day?.date.slice(5);
    const onDay = open.filter((item) => item.mark.kind === kind && item.day === date);
    const isRenamed = marks.some(
      (mark) => mark.isRepeat && mark.kind === kind && mark.days.includes(date ?? '') && names(candidate, mark),
    );
    const item =
      onDay.find(({ mark }) => names(candidate, mark)) ?? (isRenamed && kind !== 'bring' ? onDay[0] : undefined);
    if (item) open.splice(open.indexOf(item), 1);
    return {
      signs: signsOf(candidate, candidates),
      isRight: item !== undefined,
      isOptional: item?.mark.isOptional ?? false,
    };
  });
}
