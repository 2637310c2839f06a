import type { Mark } from '../engine';

/** Two readings agree on a character if they put it within this many pixels. */
const SAME_PLACE = 8;

const worthOf = (marks: Mark[]) =>
  marks.reduce((sum, { text, confidence }) => sum + (text === ' ' ? 0 : confidence - 0.5), 0);

/** Keeps what two readings of a strip agree on, and between those places the one that is surer. */
export function betterOfBoth(first: Mark[], second: Mark[]): Mark[] {
  const merged: Mark[] = [];
  let [firstFrom, secondFrom] = [0, 0];
  const settle = (firstTo: number, secondTo: number) => {
    const [one, other] = [first.slice(firstFrom, firstTo), second.slice(secondFrom, secondTo)];
    const mean = (marks: Mark[]) => worthOf(marks) / Math.max(1, Math.sqrt(marks.length));
    merged.push(...(mean(other) > mean(one) ? other : one));
    [firstFrom, secondFrom] = [firstTo + 1, secondTo + 1];
  };
  first.forEach((mark, index) => {
    const twin = second.findIndex(
      ({ text, x }, at) => at >= secondFrom && text === mark.text && Math.abs(x - mark.x) <= SAME_PLACE,
    );
    if (twin < 0) return;
    settle(index, twin);
    merged.push({ ...mark, confidence: Math.max(mark.confidence, second[twin]!.confidence) });
  });
  settle(first.length, second.length);
  return merged;
}
