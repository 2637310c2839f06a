import { type WallTime, wallTime } from '@otayori/core/dates';
import { numberOf, SMALL_NUMBER } from './numerals';
import { anyOf, everywhere, matchesOf, pattern, type Stretch, stretchOf } from './pattern';

/** What happens at an hour. `plain` is an hour with no word beside it. */
export type TimeRole = 'meeting' | 'start' | 'plain' | 'reception' | 'departure' | 'limit' | 'end';

export interface TimeMention extends Stretch {
  time: WallTime;
  until: WallTime | null;
  role: TimeRole;
}

const HALF_OF_DAY = '午前|午後|ごぜん|ごご|朝|あさ|昼|夕方|夜|よる|ゆうがた|ひる|(?<![a-z])[ap]\\.?m\\.?';
const AM_PM = '[ap]\\.?m\\b\\.?';
const AFTERNOON = /午後|ごご|昼|夕方|夜|よる|ゆうがた|ひる|p/i;
const N = SMALL_NUMBER;

const TIME = everywhere(
  pattern`(?:(?<before>${HALF_OF_DAY})の? ?)?(?<![\d一二三四五六七八九十第])(?:${anyOf([
    // 9時15分, 九時半, 1じ30ぷん; never 4時間, 5時限, 一時預かり
    pattern`(?!(?<!午[前後])一時(?![半一二三四五十]))(?<hour>${N}) ?(?:時(?![間限点期的代])|(?<=\d ?)じ(?!かん|げん))(?: ?(?:(?<half>半|はん)|(?<minute>${N}) ?(?:分|[ふぷ]ん)|(?<bareMinute>[0-5]\d)(?![\d日月年名人])))?`,
    // 9:30, 7.45am, 4.00-7.00pm, 3pm, 3-5pm
    pattern`(?<clockHour>\d{1,2})(?: ?: ?(?<clockMinute>[0-5]\d)(?!\d)|(?<=\b(?:at|by|from) \d{1,2})\.(?<atMinute>[0-5]\d)|(?:\.(?<dotMinute>[0-5]\d))?(?= ?(?:${AM_PM}|noon|o'clock|(?:-|to) ?\d{1,2}(?:[.:]\d\d)? ?${AM_PM})))(?: ?(?<after>${AM_PM}|noon))?`,
    // The 10 of 10~12時
    pattern`(?<firstHour>\d{1,2})(?=~\d{1,2}時(?![間限]))`,
    /(?<noon>正午|\b(?:noon|midday)\b)/,
  ])})`,
);
/** After an hour, what shows that it no longer holds: 9時ではなく, 8:00→7:30に変更. */
const SUPERSEDED = /^ ?(?:ではなく|(?:→|から) ?[\d:時分半]{2,6}[にへ]変)/;
const RANGE_LINK = /^ ?(?:[~\-―—ー]|から|より|to|until) ?$/i;

/** The words that give an hour its role, whether they follow it (9:15集合) or lead it (集合 9:15). */
const ROLE_WORDS: [TimeRole, RegExp][] = [
  ['reception', /受付|受け付け|うけつけ|開場|開門|入場|doors|\bopen\b|registration|check-in|gates/i],
  [
    'meeting',
    /集合|しゅうごう|集ま|あつま|集合時[間刻]|登校|とうこう|登園|とうえん|登所|来園|来校|来場|お越し|入室|着席|来て|きて|預け|入り|at school|here by|\bmeet\b|arriv|be (?:in|at)|drop[- ]?off|report/i,
  ],
  [
    'end',
    /下校|げこう|降園|こうえん|降所|解散|終了|閉会|閉所|帰[着校園り]|到着|迎え|むかえ|dismiss|pick[- ]?up|\bends?\b|finish|return|back\b|collect|clos|release/i,
  ],
  ['departure', /出発|しゅっぱつ|発車|depart|leave/i],
  ['start', /開始|開演|開式|開会|開所|開催|スタート|キックオフ|始ま|はじま|start|begin|kick/i],
];

const roleIn = (text: string): TimeRole | undefined => {
  const found = ROLE_WORDS.map(([role, word]) => ({ role, at: text.search(word) })).filter(({ at }) => at >= 0);
  return found.sort((a, b) => a.at - b.at)[0]?.role;
};

function roleOf(before: string, after: string, leads: boolean): TimeRole {
  const led = roleIn(
    before
      .split(/[、,。()/;]/)
      .at(-1)
      ?.slice(-40) ?? '',
  );
  const followed = roleIn(after.split(/[、,。()/※;]/)[0]?.slice(0, 24) ?? '');
  const touches = roleIn(after.trimStart().slice(0, 4)) && !leads;
  const role = touches ? followed : (led ?? followed);
  if (/^ ?(?:まで|迄|必着|締切|〆切)/.test(after) || /\b(?:by|before|until) $/i.test(before)) {
    return role === 'meeting' || role === 'end' ? role : 'limit';
  }
  return role ?? 'plain';
}

interface Clock extends Stretch {
  hour: number;
  minute: number;
  afternoon: boolean | null;
}

function clockOf(match: RegExpExecArray): Clock {
  const parts = match.groups ?? {};
  const half = parts.before ?? parts.after;
  const minute = parts.minute ?? parts.bareMinute ?? parts.clockMinute ?? parts.dotMinute ?? parts.atMinute ?? '0';
  return {
    ...stretchOf(match),
    hour: parts.noon ? 12 : numberOf(parts.hour ?? parts.clockHour ?? parts.firstHour ?? ''),
    minute: parts.half ? 30 : numberOf(minute),
    afternoon: half ? AFTERNOON.test(half) && !(half === '昼' && /1[01]/.test(match[0])) : null,
  };
}

/** No school meets at 3 in the night, so a bare 1 to 5 o'clock is in the afternoon, as is an hour after a 午後. */
function timeOf({ hour, minute, afternoon }: Clock, carried: boolean): WallTime {
  if (hour === 24) return '23:59';
  const isAfternoon = afternoon ?? (carried ? hour < 10 : hour >= 1 && hour <= 5);
  return wallTime(isAfternoon && hour < 12 ? hour + 12 : hour, minute);
}

/** Every hour and range of hours in a text from `cleanText`, in order. */
export function findTimes(text: string): TimeMention[] {
  const clocks = matchesOf(text, TIME)
    .map(clockOf)
    .filter(({ hour, minute, end }) => hour <= 24 && minute < 60 && !SUPERSEDED.test(text.slice(end, end + 20)));
  const ranges: Omit<TimeMention, 'role'>[] = [];
  let carried = false;
  for (let at = 0; at < clocks.length; at++) {
    const [first, next] = [clocks[at] as Clock, clocks[at + 1]];
    const last = next && RANGE_LINK.test(text.slice(first.end, next.start)) ? next : null;
    const sharesPm = Boolean(
      last?.afternoon && /m\.?$/i.test(text.slice(last.start, last.end)) && first.hour <= last.hour && last.hour < 12,
    );
    carried = first.afternoon ?? (carried || sharesPm);
    const time = timeOf(first, carried);
    ranges.push({ start: first.start, end: (last ?? first).end, time, until: last && timeOf(last, time >= '12') });
    if (last) at++;
  }
  // In "開場 13:00 開演 13:30" each word leads its hour; in "9:10開場 9:30開演" each follows.
  const lastWords = text.slice(ranges.at(-1)?.end).trimStart();
  const leads =
    ranges.length > 1 && !roleIn(lastWords.slice(0, 4)) && Boolean(roleIn(text.slice(0, ranges[0]?.start).slice(-8)));
  return ranges.map((range, at) => {
    const before = text.slice(ranges[at - 1]?.end ?? 0, range.start);
    const ownBefore =
      at > 0 && !leads
        ? before.replace(/^ ?[^\s、,。(/]{0,6}?(?:集合|開[始場演会式]|受付|解散|出発|終了|下校|登校)/, '')
        : before;
    const after = text.slice(range.end, ranges[at + 1]?.start);
    return { ...range, role: roleOf(ownBefore, range.until ? after.replace(/^ ?まで/, '') : after, leads) };
  });
}

/** Of an event's hours, the one at which the family must be there comes first. */
export const ARRIVAL_ORDER: readonly TimeRole[] = ['meeting', 'start', 'plain', 'reception', 'departure'];
