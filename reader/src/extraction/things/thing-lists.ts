import { RULED_OUT, SUPPLIED } from '../../language/cues';
import { ORNAMENT } from '../../language/headings';
import type { Stretch } from '../../language/pattern';
import { ASIDE, isEnglish, skeletonOf } from '../../language/phrases';
import { endsInThing, isThing, NO_THING, THING_WORD } from '../../language/things';
import { around, type Span, slice, split, stretchesOf, trim, without } from '../span';

export interface Thing {
  name: Span;
  notes: Span[];
}

const SEPARATOR =
  /(?<![\p{sc=Han}ァ-ヺ名])[口ロ](?=名)|[、,;/□☐☑✓✔■○●◯・+&①-⑳。]|(?<=[名〼\p{sc=Han}ァ-ヺー])(?:と|や|および|及び)(?=[名おご\p{sc=Han}ァ-ヺ])|(?<=名)[ノに](?=名)|(?<=〼)(?=[名\p{sc=Han}ァ-ヺ])| (?!〼)/u;
const ENGLISH_SEPARATOR = /[,;•□☐/]| (?:and|plus|&) /;
/** 2枚, 1人2本ずつ, ×2 */
const QUANTITY =
  /(?:各|[1一]人 ?)?[×x]? ?[\d一二三]+(?:~\d+)? ?(?:枚|本|個|組|足|着|冊|箱|袋|合|つ|セット|まい|ほん|ぼん|こ|日分)(?:ずつ|程度|ほど|くらい|以上)?|[\d,]+円(?:以内|程度|まで|分)?|[×x] ?\d+$/;
const FRAME =
  /^(?:要|各自|全員|必ず|その他|[a-z ]*\b(?:bring|wear|pack)|an?|the|their|your|his|her|some|own)\b ?|^(?:要|各自|全員|必ず)|^[^:]{1,8}:|^[〔【[][^〕】\]]{1,6}[〕】\]]|(?:など|等|ほか|[をの]?ご?(?:持参|着用|用意|準備)(?:日|のこと|する)?|を?(?:持って|持たせ|忘れず).*|で登[校園]|の日|あり|です|(?<![ぁ-ん])と|を入れる| and| due back|の?返却日?)$/i;
const NOT_LISTED =
  /^(?:特に)?(?:なし|ありません)|^(?:and|or|it|them|one|pair)$|^(?:以上|記|その他|など|等|各自|全員|持ち物|服装|\d+年生?|.{0,6}(?:のみ|だけ|用|共通|場合|方|人|の中|るもの|る物|[はもで]))$|[:@]|https?|\d{3}/;

/** リュック(お弁当・水筒・敷物) lists what to pack, each to be ticked. */
function withContents(thing: Thing): Thing[] {
  const contents = /リュック|かばん|カバン|ナップ|大き[いな]バッグ|ボストン/.test(thing.name.text)
    ? thing.notes.flatMap(listedThings)
    : [];
  return contents.length > 1 && contents.every(({ name }) => endsInThing(name.text))
    ? [{ ...thing, notes: [] }, ...contents]
    : [thing];
}

/** What a thing's name may end in while still being one thing: ランドセルカバー. */
const PART_OF_A_NAME =
  /^(?:カバー|ケース|バッグ|バック|カード|シート|キャップ|ファイル|ノート|タオル|シューズ|シャツ|ズボン|パンツ|ソックス|マット|テープ|パック|ネット|ウェア|ドリル|ぶくろ|ふくろ|エプロン|プリント)$/;

/** 懐中電灯レジャーシート: where the gaps or tick boxes of a list were lost, its things stand end to end. */
function unglued(member: Span): Span[] {
  const known = stretchesOf(member.text.replace(/\(.*/, ''), THING_WORD);
  const isWhole = ({ start, end }: Stretch): boolean =>
    (end - start >= 3 || /^(?:軍手|水筒|雑巾)$/.test(member.text.slice(start, end))) &&
    !PART_OF_A_NAME.test(member.text.slice(start, end));
  const cuts = known.filter(
    (each, at) => at > 0 && known[at - 1]?.end === each.start && isWhole(each) && isWhole(known[at - 1] as Stretch),
  );
  return around(
    member,
    cuts.map(({ start }) => ({ start, end: start })),
  );
}

/** The things of a list: お弁当、水筒(お茶か水)・着替え1組. Brackets and quantities become notes. */
export function listedThings(list: Span): Thing[] {
  const inEnglish = isEnglish(list.text);
  const whole = /^\([^()]*\)$/.test(list.text) ? slice(list, 1, -1) : list;
  const guide = skeletonOf(whole.text, []).replace(/(?<=[\d大小白黒赤青])[・,](?=[\d大小白黒赤青])/g, '名');
  const members = inEnglish
    ? split(
        whole,
        ENGLISH_SEPARATOR,
        whole.text.replace(ASIDE, (aside) => '〼'.repeat(aside.length)),
      )
    : split(whole, SEPARATOR, guide).flatMap(unglued);
  return members.flatMap((member) => {
    const asides = stretchesOf(member.text, ASIDE).map(({ start, end }) => slice(member, start + 1, end - 1));
    const bare = without(without(member, ASIDE), /\(.*$|^[^(]*\)/);
    const quantities = stretchesOf(bare.text, QUANTITY).map(({ start, end }) => slice(bare, start, end));
    const unframed = (span: Span): Span => trim(without(span, FRAME), ' 。.:…※「」【】()');
    const name = unframed(unframed(without(without(bare, QUANTITY), ORNAMENT)));
    const isRuledOut =
      RULED_OUT.test(bare.text) ||
      asides.some(({ text }) => /^(?:不要|なし)$/.test(text) || (SUPPLIED.test(text) && !RULED_OUT.test(text)));
    const isPlausible =
      (isThing(name.text) &&
        !/NG$|[てを]$|から$|[はを].*(?:使用|用意)$|ます|ません|ください|です|の中$|(?:るもの|る物)$/.test(name.text)) ||
      (/^\p{sc=Han}$/u.test(name.text) &&
        members.length > 2 &&
        !NO_THING.test(name.text) &&
        !/[各他等上下大小男女白黒赤青紺用]/.test(name.text)) ||
      (name.text.length >= 2 &&
        !/NG|OK/.test(name.text) &&
        name.text.length <= (inEnglish ? 30 : 14) &&
        !NO_THING.test(name.text) &&
        /\p{L}{2}/u.test(name.text) &&
        !/[てたるすいずにん]$|[をがは]./.test(skeletonOf(name.text, []).replace(/^[ぁ-んー]{2,6}$/, '')));
    return isPlausible && !isRuledOut && !NOT_LISTED.test(name.text)
      ? withContents({ name, notes: [...quantities, ...asides] })
      : [];
  });
}

/** 上靴、水筒、タオル is a list of things with or without its label, and whatever stands before it. */
export function thingsInRun(span: Span): Thing[] {
  const runs = split(span, /[①-⑳:]/)
    .filter(({ text }) => /[、・]/.test(text))
    .map(listedThings);
  return runs.find((things) => things.length >= 3 && things.every(({ name }) => endsInThing(name.text))) ?? [];
}
