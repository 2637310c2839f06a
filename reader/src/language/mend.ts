import { OCCASIONS } from './events';
import { THINGS } from './things';

/** Frequent words of notices, beside the names of things and events. A word here is also safe from being "mended". */
const EVERYDAY_WORDS = `
  レジャーシート ザリガニ ビニール袋 ビーチサンダル バスタオル ペットボトル リュックサック エコバッグ プールバッグ ハンドタオル ポリ袋
  ゼミナール こども園 保育園 幼稚園 ウォーキング コンサート アンケート アレルギー インフルエンザ グラウンド ホール プール クラブ クラス バス コース グループ スポーツ ボランティア ページ ホームページ アプリ
  メール フォーム スケジュール カレンダー サッカー ピアノ バレエ ダンス レッスン スタート センター パスワード ポスト ペア ペン パン ピン ポール
  ガード ハード パート パーク ベスト ブレザー ビニール プラスチック ガラス ゲーム スピーチ プレート ボード ボタン バザー ピーマン リトミック
  カウンセラー チェック チャレンジ キャリア コーチ チーム サークル スタジオ ステージ ロッカー トイレ ルール ポイント サイズ サイン コピー
  ください ございます いただき おねがい ありがとう ましょう ありません できません かけっこ おたより だより よてい もちもの しめきり すいどう
  懇談 教諭 締切 申込 保護者 提出 持参 卒業 令和 雨天 順延 延期 振替 徴収 休園 登園 降園 歯科 休業 のつどい なつ休み 正午 懇談会 職員室 こいのぼり`;

/** Letters that a recogniser takes for one another, beside voicing marks and small kana. */
const CONFUSED = [
  'ぁあ',
  'ぃい',
  'ぅう',
  'ぇえ',
  'ぉお',
  'っつ',
  'ゃや',
  'ゅゆ',
  'ょよ',
  'ァア',
  'ィイ',
  'ゥウワ',
  'ェエ工',
  'ォオ才',
  'ッツ',
  'ャヤ',
  'ュユ',
  'ョヨ',
  'ー一',
  'ニ二',
  'ミ三',
  'カ力',
  'タ夕',
  'ロ口',
  'ト卜',
  'ハ八',
  'へヘ',
  'りリ',
  'ンソ',
  '懇想墾',
  '諭論',
  '園圍圈圏困国',
  '績積',
  '持特待',
  '雨両',
  '検険',
  '休体',
  '遠達違遼',
  '動勤',
  '着看',
  '椀腕',
  '観親',
  '訓馴',
  '練錬',
  '測則側',
  '筒簡筍',
  '弁并井',
  '帽幅',
  '靴軌',
  '袋装',
  '午牛生',
  '歯菌',
  '業案葉',
  '雑維',
];
const FIRST_OF_GROUP = new Map(CONFUSED.flatMap((group) => [...group].map((char) => [char, group.charAt(0)])));

function shapeOf(word: string): string {
  return word.replace(/./gs, (char) => {
    const unvoiced = char.normalize('NFD').charAt(0);
    return FIRST_OF_GROUP.get(unvoiced) ?? unvoiced;
  });
}

const KNOWN = new Set(`${EVERYDAY_WORDS} ${THINGS} ${OCCASIONS}`.trim().split(/\s+/));
const BY_SHAPE = new Map([...KNOWN].reverse().map((word) => [shapeOf(word), word]));
const LONGEST_WORD = 10;
/** A letter read with more confidence than this is left as it is. */
const SURE = 0.97;
/** Unless the word is this long, and so no coincidence. */
const LONG_WORD = 4;

/** Grammar shows what the letter must have been. No replacement changes the length. */
const GRAMMAR: [RegExp, string][] = [
  [/(?<=[\d日時分月末曜)）] ?ま)て|(?<=ま)て(?=に)/gu, 'で'], // 10日まてに
  [/(?<=[\p{sc=Han}ァ-ヺー)）\d])(?<![見出着来似建立育当捨慌寝経果全])て(?=す[。がのね]?|した|は|も[^ら])/gu, 'で'], // 予定てす
  [/こ(?=(?:協力|理解|確認|提出|用意|持参|参加|連絡|家庭|案内|挨拶|遠慮|記入|注意))(?<![そこどあ]こ)/gu, 'ご'], // こ協力
  [/(?<=[\d日時分曜)）]か)[5ち](?=[^\dゃ]|$)/gu, 'ら'], // 10日か5
  [/(?<=[\p{sc=Han}ァ-ヺー])ヘ(?=[\p{sc=Han}ぁ-ん。])/gu, 'へ'], // ロッカーヘ入れて
  [/(?<=\p{sc=Han})リ(?=ま[しすせ]|[、。])/gu, 'り'], // 語リました
  [/(?<=[シジチキギ])ヤ(?!ノン|チハタ)/gu, 'ャ'], // Tシヤツ
  [/(?<=[シジチキニリ])ユ(?=[ーッ])/gu, 'ュ'], // シユーズ
  [/(?<=[シジチ])ヨ(?=[ーッンコ])/gu, 'ョ'], // ミッシヨン
  [/(?<![ぁ-ん])[べぺ](?=ン(?![チト]))/gu, 'ペ'], // 油性べン
  [
    /(?<=[ァ-ヺ][カガサザタダナバパラャ])一(?![式覧般部緒同人日つ本枚個組足着回番年周斉時方度点杯袋箱冊台泊対体色丁二三四五六七八九十〇])/gu,
    'ー',
  ], // マナ一講座
  [/(?<=のお知らせ|のご案内|のお願い)。$/gu, ' '], // an ornament after a title
];

/** Three letters are a word only with no more of their script beside them: カード, but not the start of ガードレール. */
function isWholeWord(text: string, start: number, end: number): boolean {
  const word = text.slice(start, end);
  if (word.length >= 4 || /\p{sc=Han}/u.test(word) || /^.っ.$/.test(word)) return true;
  return /^[ァ-ヺー一]{3}$/.test(word) && !/[ァ-ヺー]/.test(text.charAt(start - 1) + text.charAt(end));
}

/**
 * Puts right the letters of a recognised line that spell a known word but for a look-alike: エブロン, 個人想談.
 * `confidences` has one entry for each UTF-16 unit. Every character keeps its offset.
 */
export function mendText(line: string, confidences: readonly number[]): string {
  let text = GRAMMAR.reduce((mended, [misread, meant]) => mended.replace(misread, meant), line);
  const shape = shapeOf(text);
  for (let start = 0; start < text.length - 1; start++) {
    for (let end = Math.min(text.length, start + LONGEST_WORD); end > start + 1; end--) {
      const [read, word] = [text.slice(start, end), BY_SHAPE.get(shape.slice(start, end))];
      if (!word) continue;
      const isUnsure = (char: string, at: number): boolean =>
        char === read[at] || word.length >= LONG_WORD || (confidences[start + at] ?? 1) < SURE;
      if (!KNOWN.has(read) && !(isWholeWord(text, start, end) && word.split('').every(isUnsure))) continue;
      if (!KNOWN.has(read)) text = text.slice(0, start) + word + text.slice(end);
      start = end - 1;
      break;
    }
  }
  return text;
}
