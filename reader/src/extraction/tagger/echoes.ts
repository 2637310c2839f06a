import { ALSO_CALLED } from '../../language/events';
import { isEnglish } from '../../language/phrases';
import type { Day } from '../days';
import type { Draft } from '../draft';
import { sharedWord } from '../naming';
import { slice } from '../span';
import type { Anchor } from './anchor';
import type { Tokens } from './tokens';

/** In a long document a name is looked for only among the statements this near, so that the work stays linear. */
const REACH = 150;
const MOST_AT_A_PLACE = 6;
/** Among this many dated entries, each has its own day and needs no echo. */
const LONG_SCHEDULE = 50;
const LONGEST_ENTRY = 16;
const SIGN = /^(?:[★☆●○◎◆◇■□▲△▼▽♪♥♡]|\p{Extended_Pictographic})$/u;
/** After a sign, what shows that it is explained and no bullet: ★の日は, ◎印, ★…. */
const EXPLAINED = /^\uFE0F? ?[)」]?(?:印|マーク|の[日つ付]|[はが]|[…‥:=→])/;

/** Where a text names something again: by its longest telling word, or by another name for it. */
function echoIn(name: string, text: string): { start: number; tie: string } | null {
  const tried: string[] = [];
  const length = sharedWord(name, text, (word) => tried.push(word) > 0);
  if (!length) {
    const start = ALSO_CALLED.find(([said, event]) => event.test(name) && said.test(text))?.[0].exec(text)?.index;
    return start === undefined ? null : { start, tie: 'alias' };
  }
  const words = isEnglish(name) ? (name.match(/[a-z]{3,}/gi) ?? []) : tried;
  const start = Math.max(0, ...words.map((word) => text.toLowerCase().indexOf(word.toLowerCase())));
  const share = length >= name.length ? 'whole' : name.endsWith(tried[0] ?? name) ? 'end' : 'part';
  return { start, tie: `${Math.min(length, 6)} ${share}` };
}

/** A word that names many entries, such as 練習 in a club's schedule, points to its first few at most. */
function withoutCommonplaces(echoes: Anchor[]): Anchor[] {
  const counts = new Map<number, number>();
  return echoes.filter(({ at }) => (counts.set(at, (counts.get(at) ?? 0) + 1).get(at) ?? 0) <= MOST_AT_A_PLACE);
}

/** The places that name an event or a paper whose day stands elsewhere: 遠足には水筒を, under a table that dates 遠足. */
export function echoesOf({ findings, notice }: Draft, tokens: Tokens): Anchor[] {
  const named = findings.filter(({ kind }) => kind !== 'bring');
  const read = new Set(named.map(({ statement }) => statement));
  const listed = notice.rows.flatMap(({ day, statements }) =>
    statements
      .filter((each) => !each.isSentence && !each.label && !read.has(each))
      .map((statement) => ({ name: slice(statement.span, 0, LONGEST_ENTRY), day, statement })),
  );
  const texts = tokens.statements.filter(({ row, span }) => !row?.inCalendar && span.text.length > 1);
  const echoes = [...named, ...listed].flatMap(({ name, day, statement }) => {
    const [source] = tokens.of(name);
    if (!day || source === undefined) return [];
    return texts
      .filter((each) => each !== statement && Math.abs(each.order - statement.order) < REACH)
      .filter(({ row }) => !row || notice.rows.length < LONG_SCHEDULE)
      .flatMap(({ span }): Anchor[] => {
        const echo = echoIn(name.text, span.text);
        const [at] = echo ? tokens.of(slice(span, echo.start, echo.start + 1)) : [];
        return at === undefined ? [] : [{ day, kind: 'echo', reading: 'same', at, source, tie: echo?.tie }];
      });
  });
  return withoutCommonplaces(echoes);
}

/** The places that explain a sign which a schedule sets at some of its days: ★の日は水筒を持たせてください. */
export function signEchoesOf(tokens: Tokens, dated: Anchor[]): Anchor[] {
  const signs = [...tokens.list.entries()].filter(([, { text }]) => SIGN.test(text));
  const keys = signs.filter(([, { passage, end }]) => EXPLAINED.test(passage.span.text.slice(end, end + 8)));
  const dayAt = (at: number): Day | null | undefined =>
    tokens.statementOf(at).row?.day ??
    dated.find((anchor) => anchor.kind === 'cell' && tokens.list[anchor.at]?.passage === tokens.list[at]?.passage)?.day;
  return keys.flatMap(([at, key]) =>
    signs.flatMap(([source, { text }]): Anchor[] => {
      const day = text === key.text && source !== at && Math.abs(source - at) < 10 * REACH && dayAt(source);
      return day ? [{ day, kind: 'echo', reading: 'same', at, source, tie: 'sign' }] : [];
    }),
  );
}
