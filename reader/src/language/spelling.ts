/**
 * One spelling for words that teachers write in several, so that every other table needs only that one.
 * The first word of a line stands for the rest. Titles keep the spelling of the paper.
 */
const SPELLINGS = `
ください 下さい
いただ 頂 戴
いただきます 頂戴いたします 頂戴します ちょうだいします
いたし 致し
まで 迄
ご 御
申込締切 申込切
提出締切 提出切
締切 〆切り 〆切 〆め切り 締め切り 締切り しめきり しめ切り 締め切 締めきり 〆
申込 申し込み 申込み もうしこみ 申しこみ 申し込
引落 引き落とし 引き落し 引落とし 引落し 引き落と ひきおとし 引きおとし
振込 振り込み 振込み 振り込 ふりこみ
振替 振り替え 振替え ふりかえ
受付 受け付け 受付け うけつけ
問合せ 問い合わせ 問合わせ 問い合せ おといあわせ
支払 支払い しはらい
持ち物 もちもの 持物 持ちもの もち物
持って もって
持たせ もたせ
お持ちく おもちく
持ち帰 もちかえ 持帰 持ちかえ
持参 じさん
用意 ようい
準備 じゅんび
提出 ていしゅつ
出して だして
出しま だしま
忘れ わすれ
必要 ひつよう
使いま つかいま
使う つかう
着て来 着てき
集合 しゅうごう
集金 しゅうきん
予定 よてい
予備日 よびび
行事 ぎょうじ
お知らせ おしらせ
ご案内 ごあんない
お願い おねがい
お休み おやすみ
休み やすみ
服装 ふくそう
日時 にちじ
場所 ばしょ
時間 じかん
当日 とうじつ
小学校 しょうがっこう
幼稚園 ようちえん
保育園 ほいくえん
学校 がっこう
登校 とうこう
下校 げこう
登園 とうえん
授業 じゅぎょう
参観 さんかん
懇談 こんだん
給食 きゅうしょく
弁当 べんとう
遠足 えんそく
運動会 うんどうかい
発表会 はっぴょうかい
音楽会 おんがくかい
誕生 たんじょう
始業式 しぎょうしき
終業式 しゅうぎょうしき
修了式 しゅうりょうしき
卒業式 そつぎょうしき
卒園式 そつえんしき
入学式 にゅうがくしき
避難 ひなん
訓練 くんれん
測定 そくてい
検診 けんしん
検査 けんさ
見学 けんがく
探検 たんけん
教室 きょうしつ
大会 たいかい
集会 しゅうかい
朝会 ちょうかい
学習 がくしゅう
練習 れんしゅう
宿題 しゅくだい
掃除 そうじ
夏休み なつやすみ
冬休み ふゆやすみ
春休み はるやすみ
休業 きゅうぎょう
休日 きゅうじつ
開き びらき
祭り まつり
始ま はじま
行きま いきま
だより 便り
献立 こんだて
および 及び 並びに ならびに
または 又は もしくは 若しくは
卒業式 卒業証書授与式
卒園式 保育証書授与式 修了証書授与式
打合 打ち合わせ 打合せ 打ち合せ うちあわせ
面談 めんだん
会場 かいじょう
対象 たいしょう
参加 さんか
担任 たんにん
前日 ぜんじつ
開催 かいさい
`;

const rows = SPELLINGS.trim()
  .split('\n')
  .map((row) => row.split(' '));

const USUAL_SPELLING: ReadonlyMap<string, string> = new Map(
  rows.flatMap(([usual = '', ...others]) => others.map((other) => [other, usual])),
);

/** Any of the other spellings, also with the spaces that first graders' letters put between words. */
export const OTHER_SPELLING = new RegExp(
  [...USUAL_SPELLING.keys()]
    .sort((a, b) => b.length - a.length)
    .map((word) => [...word].join(' ?'))
    .join('|'),
  'g',
);

export function respelled(text: string): string {
  return text.replace(OTHER_SPELLING, (word) => USUAL_SPELLING.get(word.replaceAll(' ', '')) ?? word);
}
