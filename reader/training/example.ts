import { draftOf } from '../src/extraction/draft';
import { slice } from '../src/extraction/span';
import { anchorsOf } from '../src/extraction/tagger/anchors';
import { type Inputs, inputsOf } from '../src/extraction/tagger/inputs';
import { glyphsOf, Tokens } from '../src/extraction/tagger/tokens';
import { holdsCentre } from '../src/layout/geometry';
import type { Mark, MarkedNotice } from './corpus';
import type { PrintedPage } from './print';

/** A mark, by its tokens and by indices of the inputs' `dates`. `days` is empty where no anchor has the mark's day. */
interface Answer extends Pick<Mark, 'kind' | 'words' | 'isOptional' | 'isRepeat'> {
  tokens: number[];
  days: number[];
}

export interface Example extends Inputs {
  id: string;
  answers: Answer[];
}

/** What the tagger would be given of a printed notice, and what it should answer. */
export function exampleOf({ id, capturedOn, marks }: MarkedNotice, pages: PrintedPage[]): Example {
  const draft = draftOf(
    pages.map(({ text }) => text),
    capturedOn,
  );
  const tokens = new Tokens(draft);
  const inputs = inputsOf(draft, tokens, anchorsOf(draft, tokens));
  const marksByBox = new Map(
    pages.flatMap(({ text, marked }) =>
      text.lines
        .flatMap(({ glyphs }) => glyphs)
        .map(({ box }) => [box, marked.find((each) => holdsCentre(each.box, box))?.marks] as const),
    ),
  );
  const marksAt = tokens.list.map(({ passage, start, end }) =>
    glyphsOf(slice(passage.span, start, end)).flatMap(({ box }) => marksByBox.get(box) ?? []),
  );
  // The box of a narrowed comma may lie within the link after it.
  const isIn = (words: string, at: number): boolean =>
    !/^[、。]$/.test(tokens.list[at]?.text ?? '') || /[、。]/.test(words);
  const answers = marks.map(({ days, time: _, ...mark }, index) => ({
    ...mark,
    tokens: marksAt.flatMap((each, at) => (each.includes(index) && isIn(mark.words, at) ? [at] : [])),
    days: inputs.dates.flatMap((date, at) => ((date ? days.includes(date.slice(5)) : !days.length) ? [at] : [])),
  }));
  return { id, ...inputs, answers };
}
