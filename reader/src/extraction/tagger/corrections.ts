import { addDays } from '@otayori/core/dates';
import type { ItemKind } from '@otayori/core/wire/reading';
import { RULED_OUT } from '../../language/cues';
import { HANDING_IN } from '../../language/paperwork';
import { isThing } from '../../language/things';
import type { Day } from '../days';
import { isPaperwork } from '../deadlines/paper-names';
import type { Statement } from '../outline/statement';
import type { Span } from '../span';

// Where a sentence's own words settle a question, they overrule the network.

const BY_THE_EVE = /前日(?:まで|の朝|のうち)?に/;
const CARRIED = /持たせ|持って|お持ちくだ|持参/;

/** 水を、訓練の前日までに: the eve of the event's day. */
export function eveIn({ span, days }: Statement, name: Span, day: Day): Day {
  const asksEarly = !days.length && BY_THE_EVE.test(span.text.slice(Math.max(0, span.text.indexOf(name.text))));
  return asksEarly ? { date: addDays(day.date, -1), endDate: null } : day;
}

/** 写真を22日までに持たせてください: what is carried in, and is no form or fee, is a thing even if it has a last day. */
export function kindOf(kind: ItemKind, name: Span, { span: { text } }: Statement): ItemKind {
  const isCarried =
    text.includes(name.text) && CARRIED.test(text) && !HANDING_IN.test(text) && !/記入|署名|押印|サイン/.test(text);
  return kind === 'submit' && isCarried && !isPaperwork(name.text) && !/袋|封筒|カード/.test(name.text)
    ? 'bring'
    : kind;
}

/** 〃 names nothing, 弁当不要 no thing, and 体をふく only describes the thing after it. */
export function isNoName(kind: ItemKind, { text }: Span, { span }: Statement): boolean {
  if (!/\p{L}/u.test(text)) return true;
  const after = span.text.slice(span.text.indexOf(text) + text.length);
  const describes = /(?:ても|を[^を]{1,4}[うくすつぶむるた])$/.test(text) && /^[^、。 とやをはが]/.test(after);
  return kind === 'bring' && (RULED_OUT.test(text.slice(-2)) || (describes && !isThing(text)));
}
