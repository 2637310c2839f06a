import { anyOf, madeOf, pattern, words } from './pattern';

/** What is left of "午前9時15分集合" or "開演 13:30" once the hour has become 〓. */
export const HOUR_WORDS = anyOf([
  /(?<=〓)[ ~]*(?:から|より|まで|頃|ごろ|に|の間)*(?: ?(?:現地|駅前?|園庭|校庭|学校|試合|競技)?(?:集合|開[始場演会式所席園]|受付|解散|出発|終了|登[校園所]|スタート|キックオフ)(?:予定|時[間刻])?)?(?:です)?/,
  /(?:集合|[開閉]会式|閉[会式]|開[始場演会式]|受付|解散|出発|終了|各日|\b(?:at|from|by|open|start))(?:時[間刻])?[は :]*(?=〓)/,
]);

/** Words beside a date that name nothing: 2校時, 1泊2日, 雨天決行, or a stray letter. */
export const NO_NAME = madeOf(
  anyOf([
    /^(?:p|step)\.? ?\d|[1-6・~]{1,9}(?:校時|時間目|時限目?)|\d泊\d日|全\d+回|^[月火水木金土日]曜日?$|^[^ ・]{0,6}(?:集合|解散)$|の?[\d二三四五]日間|第\d+週/,
    pattern`${words('終了予定 の朝 あさ 朝 午前中 午前 午後 予定 までに までの まで から より です くらい 雨天決行 雨天中止 小雨決行 少雨決行 厳守 先着順 要申込 申込不要 終日 開催 翌 通常どおり 通常通り 平常どおり start')}`,
    /[^\p{L}]|^[ぁ-んァ-ヺ]$|^[a-z]{1,3}$/u,
  ]),
);

/** In brackets, a remark and no part of the name: (雨天中止), (希望者のみ), (体育館にて). */
export const SIDE_REMARK =
  /雨|荒天|延期|順延|予備|まで|~$|^~|にて|ください|ます|ません|場合|希望者|のみ|予定|詳細|別紙|^\d泊|^\d+(?:名|人|分|日間)/;

/** 弁当持参, 体操服を忘れずに, bring a hat. */
export const BROUGHT =
  /持参|持って|持たせ|着用|(?<=[服着]|ジャージ)で登[校園]|(?<=本|図書)の?返却|due back|を?忘れず|\b(?:bring|wear)\b/i;

/** 集金日, 児童票提出, 検尿回収; never 資源回収 or 集金袋配付. */
export const HANDED_IN =
  /^(?!.*(?:資源回収|廃品回収|配[布付]|開始|説明会|始まり|要申込|申込(?:不要|制))).*(?:提出|書の?受付|集金|納入|支払|振込|回収日?$|申込)/;

/** A word that only makes a deadline of the words before it: 諸費袋 締切. */
export const ONLY_DUE = /^(?:提出|申込)?(?:締切|期限|提出)日?$/;

/** 13:10下校, 降園 11:30 */
export const DISMISSAL_HOUR =
  /^[\d:時分半午前後ごろ頃に ]{0,12}(?:完全|一斉)?(?:下校|降園)(?:時[刻間])?[\d:時分半ごろ頃 ]{0,12}$/;

/** What numbers the rows of a table: 第4回, STEP 2, 一次, Aコース, 10月分. */
export const STEP =
  /第?[\d一二三]+(?:回目?|期|次|部|日目|学期|週目?|月分)|(?:step|ステップ|week) ?\d+|[A-Z](?:コース|日程|班)|[前後][期半]/i;

/** Names that tell one session from another and no more: 第1回, Aコース, 年長. */
export const SESSION = madeOf(
  pattern`${STEP}|午[前後]の部|[\d・~]{1,9}年生?|年[少中長]組?|[低中高]学年|[^ ・]{1,4}組|[ ・]`,
);

/** The first day on which to apply, which is no deadline. */
export const OPENING = /(?:受付|申込|募集|販売|配[布付])(?:の?開始|スタート)/;

/** After a date, a condition on that day and no rain date: 5月24日雨天の場合. */
export const IF_IT_RAINS = /^[もが]?(?:雨|荒)天の(?:場合|時|とき)$/;

/** A place, and no closure of it: 市営第二球場, 多目的ホール, 市民プラザ 3F. */
export const PLACE =
  /^(?!.*(?:休|閉|開[館室])).*(?:(?<!教)室前?|各教室|館|ホール|[校園]庭|公園|グラウンド|センター|プラザ|駅前?|門|[動球会広技車]場|コート|スタジオ|\b(?:hall|gym|room|library)) ?(?:\d(?:F|階))?$/i;

/** What fills the ordinary hours of a day at a nursery or an after-school club. */
export const FREE_PLAY = madeOf(
  /(?:自由|外|室内|戸外)(?:遊び|あそび|時間)|学習(?:タイム|時間)?|宿題|おやつ|お?昼寝|午睡|[・、 ]/,
);
