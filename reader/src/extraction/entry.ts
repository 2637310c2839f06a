import { findAmounts } from '../language/amounts';
import { findAudience } from '../language/audience';
import { RULED_OUT } from '../language/cues';
import { EARLY_DISMISSAL, isEventName, isRoutine, PACKED_LUNCH } from '../language/events';
import { ORNAMENT } from '../language/headings';
import { APPLYING, DEADLINE_WORD, DEBIT, FORM, PAYMENT } from '../language/paperwork';
import { blotted } from '../language/pattern';
import { ASIDE, isEnglish } from '../language/phrases';
import { endsInThing, isThing, THING_WORD } from '../language/things';
import { findTimes, type TimeMention } from '../language/times';
import { around, join, type Span, slice, split, stretchesOf, trim, without } from './span';

/** One thing that a list or a calendar names at a day. */
export interface Piece {
  kind: 'event' | 'submit' | 'bring';
  name: Span;
  times: TimeMention[];
  notes: Span[];
}

/** What is left of "午前9時15分集合" or "13:00~" once the hour is gone. */
const HOUR_WORDS =
  /(?<=〓)[ ~]*(?:から|より|まで|頃|ごろ|に|の間)*(?: ?(?:現地|園庭|校庭)?(?:集合|開[始場演会式所]|受付|解散|出発|終了|登[校園]|スタート|キックオフ)(?:予定|時[間刻])?)?(?:です)?|(?:集合|開[始場演会式]|受付|解散|出発|終了|\b(?:at|from|by))(?:時[間刻])?[は :]*(?=〓)/i;
const NO_NAME =
  /^(?:[^\p{L}]|午[前後]中?|予定|まで[にの]?|から|より|です|くらい|雨天決行|雨天中止|小雨決行|厳守|先着順|開催|翌|(?:通常|平常)(?:どおり|通り)|[1-6・~]+(?:校時|時間目|時限目?)|\d泊\d日|全\d+回|\d日間|第\d+週|start)*(?:[ぁ-んァ-ヺ]|[a-z]{1,3})?$/iu;
const BROUGHT = /持参|持って|持たせ|着用|を?忘れず|\b(?:bring|wear)\b/i;
const HANDED_IN = /提出|集金|納入|支払|振込|回収日?$|申込/;
const NOT_HANDED_IN = /資源回収|廃品回収|配[布付]|開始|説明会|始まり/;
const SIDE_REMARK =
  /雨|荒天|延期|順延|予備|まで|~$|^~|にて|ください|ます|場合|希望者|のみ|予定|詳細|別紙|^\d泊|^\d+(?:名|人|分|日間)/;

const isDismissalHour = (text: string): boolean =>
  /^[\d:時分半午前後ごろ頃に ]*(?:完全|一斉)?(?:下校|降園)(?:時[刻間])?[\d:時分半ごろ頃 ]*$/.test(text);

function kindOf(text: string): Piece['kind'] {
  const bare = text.replace(ASIDE, '').trim();
  if (DEADLINE_WORD.test(text) || DEBIT.test(text) || (HANDED_IN.test(bare) && !NOT_HANDED_IN.test(bare)))
    return 'submit';
  if (RULED_OUT.test(bare)) return 'event';
  return BROUGHT.test(bare) ||
    PACKED_LUNCH.test(bare) ||
    (endsInThing(bare) &&
      !isEventName(bare) &&
      !FORM.test(bare) &&
      ((bare.length <= 8 && THING_WORD.test(bare)) || bare.split(/[・と]/).filter(endsInThing).length > 1))
    ? 'bring'
    : 'event';
}

function withoutHours(span: Span): Span {
  const hours = findTimes(span.text);
  const guide = blotted(span.text, hours);
  const gone = [...hours, ...stretchesOf(guide, HOUR_WORDS)]
    .filter(({ start, end }) => end > start)
    .sort((a, b) => a.start - b.start);
  return trim(join(around(span, gone).map((part) => trim(part))), ' ~、,/・:-–');
}

/** Brackets hold an hour, things, a remark, or more of the name: (8:00開所), (長ぐつ・軍手), (雨天中止), (科学館). */
function readAsides(chunk: Span): { name: Span; notes: Span[]; things: Span[] } {
  const [notes, things]: [Span[], Span[]] = [[], []];
  const taken = stretchesOf(chunk.text, ASIDE).filter(({ start, end }) => {
    const inner = slice(chunk, start + 1, end - 1);
    const isThings =
      (BROUGHT.test(inner.text) || inner.text.split(/[・、,]/).every((word) => isThing(word) && !isEventName(word))) &&
      !/^(?:給食|弁当)[なあ]/.test(inner.text);
    const isRemark =
      SIDE_REMARK.test(inner.text) ||
      findTimes(inner.text).length + findAmounts(inner.text).length > 0 ||
      inner.text.length > 14;
    if (isThings || isRemark) (isThings ? things : notes).push(inner);
    return isThings || isRemark;
  });
  return { name: join(around(chunk, taken), ''), notes, things };
}

function chunksOf(span: Span): Span[] {
  const text = blotted(span.text, findTimes(span.text));
  const guide = text.replace(ASIDE, (aside) => `${'〼'.repeat(aside.length - 1)})`);

  return split(span, isEnglish(guide) ? / [-–—] |;|: / : / (?!〼)|[、/]|(?<=\))(?=[^ のはがをに・~])/, guide);
}

/** Whether a piece is an item of its own beside the one before, and not the rest of that one's name. */
function standsApart(piece: Piece, previous: Piece): boolean {
  const [a, b] = [previous.name.text, piece.name.text];
  if (/^(?:提出|申込)?(?:締切|期限|提出)日?$/.test(b) && !isEventName(a)) return false;
  if (piece.kind === 'bring' || previous.kind === 'bring') return true;
  if (piece.kind !== previous.kind) {
    const [event, other] = piece.kind === 'event' ? [b, a] : [a, b];
    const namesItself =
      FORM.test(other.replace(/提出|締切|日/g, '')) ||
      /[費代料金]/.test(other.replace(/集金|入金/, '')) ||
      APPLYING.test(other.slice(2));
    return isEventName(event) && !FORM.test(event) && !PAYMENT.test(event) && namesItself;
  }
  if (/ため$|[のとやにへは]$/.test(a) || isEnglish(a) || piece.kind === 'submit') return false;
  const isWhole = (name: string): boolean => isEventName(name.replace(ASIDE, '')) || isRoutine(name);
  if (!isWhole(a) || !isWhole(b) || isDismissalHour(b))
    return isRoutine(a) !== isRoutine(b) && !isDismissalHour(b) && b.length > 3 && a.length > 3;
  const hasHour = (each: Piece): boolean => each.times.some(({ role }) => role !== 'end');
  return (
    isRoutine(a) !== isRoutine(b) ||
    hasHour(previous) ||
    Boolean(findAudience(a) ?? findAudience(b)) ||
    a.length + b.length > 22
  );
}

/** Reads the words at one day of a list or a calendar: 大掃除、4時間授業(12:15下校) 弁当持参. */
export function piecesOf(spans: readonly Span[]): Piece[] {
  const pieces: Piece[] = [];
  const things: Piece[] = [];
  let loose: Pick<Piece, 'times' | 'notes'> = { times: [], notes: [] };
  for (const span of spans.map((each) => without(each, ORNAMENT, ' '))) {
    const lineTimes = findTimes(span.text);
    for (const chunk of chunksOf(span)) {
      const asides = readAsides(chunk);
      const times = lineTimes.splice(0, findTimes(chunk.text).length);
      const keepsHour =
        isDismissalHour(asides.name.text) && !pieces.some(({ name }) => EARLY_DISMISSAL.test(name.text));
      const name = keepsHour ? asides.name : withoutHours(join(around(asides.name, findAmounts(asides.name.text)), ''));
      things.push(...asides.things.map((thing) => ({ kind: 'bring' as const, name: thing, times: [], notes: [] })));
      const previous = pieces.at(-1);
      const isNameless = NO_NAME.test(name.text) || (isDismissalHour(name.text) && !keepsHour);
      const piece = {
        kind: kindOf(name.text),
        name,
        times: [...loose.times, ...times],
        notes: [...loose.notes, ...asides.notes],
      };
      loose = isNameless && !previous ? piece : { times: [], notes: [] };
      if (!isNameless && (!previous || standsApart(piece, previous))) pieces.push(piece);
      else if (previous) {
        if (!isNameless)
          Object.assign(previous, {
            name: join([previous.name, name]),
            kind: [piece.kind, kindOf(`${previous.name.text} ${name.text}`)].includes('submit')
              ? 'submit'
              : previous.kind,
          });
        previous.times.push(...piece.times);
        previous.notes.push(...piece.notes);
      }
    }
  }
  const hoursAlone = pieces.length
    ? []
    : [{ kind: 'event' as const, name: slice(spans[0] as Span, 0, 0), times: loose.times, notes: loose.notes }];
  return [...pieces, ...hoursAlone, ...things];
}
