import { anyOf, pattern, words } from './pattern';
import { BRINGING } from './requests';

/** What a label, or a column's heading, says of the text beside or under it. */
export type Field =
  | 'when'
  | 'hour'
  | 'place'
  | 'name'
  | 'bring'
  | 'leaveAtHome'
  | 'deadline'
  | 'handIn'
  | 'fee'
  | 'rainDate'
  | 'formerly'
  | 'audience'
  | 'remark'
  | 'aside';

/** Earlier rows win, so 提出期限 is a deadline and 集合場所 a place. A label may follow a qualifier: 当日の持ち物. */
const LABELS: [Field, RegExp][] = [
  [
    'leaveAtHome',
    /持って ?(?:きて ?は ?いけない|来てはいけない|こない|来ない|こなくてよい) ?(?:もの|物)|持たせない(?:もの|物)|^(?:園|学校|こちら)で(?:用意|準備)|不要な(?:もの|物)|禁止(?:物|品|事項)|(?:園|学校|こちら|教室)で(?:一括|まとめて)?(?:用意|準備|購入|配[布付])する(?:もの|物)|持ち帰(?:る|り) ?(?:もの|物|品)|配[布付]物|回収(?:品目?|する(?:もの|物))|(?:集め|回収でき|回収し)ない(?:もの|物)|(?:what )?not to bring|do not (?:bring|send)/,
  ],
  [
    'bring',
    /持ち物(?:リスト|一覧|チェック(?:リスト|表)?|・服装|と服装|など|等)?|持参(?:品|物)|携行品|装備品?|^(?:持ってきてね|忘れないでね|忘れずに|各自準備|各自用意)|^(?:用具|ご?用意)|^(?:なに|何)[をが] ?(?:持って ?(?:いく|行く|くる)|いる)の?|準備(?:物|品)|服装(?:など|等|・持ち物)?|(?:持って ?(?:くる|来る|いく|行く|きていただく)|持たせて(?:いただく|ほしい)|持たせる|持つ|お持ちいただく|ご?(?:用意|準備|持参) ?(?:する|して ?(?:いただく|ほしい|おく)|いただく|いただきたい)|必要な|いる|使う|そろえる|(?:かばん|リュック|ランドセル)に入れる) ?(?:もの|物|品)|(?:what|things|items) to (?:bring|wear|pack)|(?:packing|kit|supply|equipment) list|(?:please )?bring|wear|dress code|items needed|you will need/,
  ],
  [
    'aside',
    pattern`${words('問合せ 問合せ先 連絡先 電話 TEL FAX 講師 担当 文責 定員 主催 共催 後援 協賛 ねらい 目的 目標 めあて 献立 宿題 営業時間 住所 引率 交通 アクセス 駐車場 数 数量 個数 contact')}`,
  ],
  [
    'formerly',
    /変更前|旧日程|当初(?:の?(?:予定|日程))?|(?:はじめ|初め|最初|元|もと|以前|これまで|従来)の(?:予定|日程|日時|日)|延期前|original date|old date/,
  ],
  ['rainDate', /予備日|雨天(?:時|の場合|順延日?)|延期日|順延日|rain date/],
  [
    'deadline',
    /締切(?:日時?)?|期限|(?:提出|申込|納入|納付|支払|振込|集金|回答|返却|回収|応募|募集|受付|申請|注文)(?:期間|期日|日時?)|(?:振替|引落)(?:予定)?日|出す日|^いつまで[^。、]{0,8}|deadline|due(?: date| by)?|(?:needed|sign up|register|pay) by|return by|rsvp(?: by)?/,
  ],
  [
    'handIn',
    /提出(?:物|書類)|(?:提出|記入)(?:する|していただく|いただく)(?:もの|物|書類)|(?:出す|出していただく|出してほしい|お出しいただく)(?:もの|物|書類)|(?<=までに)して(?:いただく|ほしい)こと|書類名?|(?:申込|提出|支払|納入|応募|集金)(?:方法|先)?/,
  ],
  ['when', /(?:日時|期日|日程|期間|訪問日|実施日)(?:・|と|および)[^ ・]{2,4}/],
  ['place', /場所|^どこ[でへに]?|会場|ところ|行き?先|目的地|方面|宿舎|宿泊先|見学先|place|venue|location|where/],
  [
    'hour',
    /時間帯?|時刻|集合|受付|開場|開演|開式|^開会式?|開始|出発|解散|登[校園]|下校|降園|^(?:あつまる|集まる)時間|^お(?:むかえ|迎え)|帰[校着園]|times?|meet|return|depart(?:ure)?|arriv(?:e|al)|drop[- ]off|pick[- ]?up/,
  ],
  [
    'when',
    /日時|期日|日程|期間|日にち|ひにち|月日|日付|とき|^いつ|いつ|(?:作業|活動|撮影|出発|訪問|体験|実施|開催|開講|予定|公演|試験|検査|検診|健診)日|変更後|延期後|新日程|新しい(?:予定|日)|(?:new )?dates?|when/,
  ],
  ['fee', /(?:参加|会|材料|受講|教材)?費用?|(?:参加|受講|入場)料|経費|料金|代金|金額|集金額|cost|fees?|price|amount/],
  ['audience', /対象(?:者|学年|児童?|年齢|クラス)?|学年|クラス|だれが?|who/],
  [
    'name',
    /行事(?:名|予定|等|など)?|内容|項目|品名|品目|費目|名称|件名|予定|コース|種目|講座名|^なにを|演題|テーマ|event|activity|item|what|subject/,
  ],
  ['remark', /備考|理由|対応|その他|注意(?:事項|点)?|留意(?:事項|点)|お願い|連絡(?:事項)?|notes?|details/],
];
const ENDS_LIKE_A_LABEL = pattern`${anyOf(LABELS.map(([, label]) => label))}$`;
const WHOLE_LABELS = LABELS.map(
  ([field, label]) => [field, pattern`^(?<qualifier>[^。、:□☐☑]{0,16}?) ?[おご]?(?<word>${label})$`] as const,
);

/** These are everyday words too, so they are labels only alone: 内容, but not 学習の内容 or 5月の予定. */
const UNQUALIFIED: readonly Field[] = ['name', 'audience', 'remark', 'fee'];
const EVERYDAY_WORD =
  /^(?:とき|いつ|ところ|時間|開始|開演|開場|出発|集合|受付|登[校園]|下校|降園|解散|申込|提出|支払|集金|数|電話|担当|交通|期間|[a-z ]+)$/i;
const USUAL_QUALIFIER =
  /^(?:集合|開始|受付|終了|解散|出発|登[校園]|下校|降園|開催|実施|開講|開演|活動|参加|児童|園児|保護者|お迎え|お|ご|start|arrival|meeting|event|trip)$/i;

export interface Label {
  field: Field;
  /** Length of the words that say whose label it is: 遠足の in 遠足の持ち物. */
  qualifierLength: number;
}

/** What a text is the label of, if it is a label and nothing else. */
export function labelOf(text: string): Label | null {
  if (text.length > 32 || !ENDS_LIKE_A_LABEL.test(text)) return null;
  for (const [field, label] of WHOLE_LABELS) {
    const { qualifier, word = '' } = label.exec(text)?.groups ?? {};
    if (qualifier === undefined) continue;
    if (!qualifier || USUAL_QUALIFIER.test(qualifier)) return { field, qualifierLength: 0 };
    if (!UNQUALIFIED.includes(field) && !EVERYDAY_WORD.test(word)) return { field, qualifierLength: qualifier.length };
  }
  return null;
}

const LIST_FOLLOWS =
  /(?:次|以下|下記|左記|つぎ)の ?(?:とおり|通り|もの|物|品|持ち物|書類|\d[点つ]|用品|教材)|(?:the following|with|bring|need|wear|pack|bag)[^.]{0,24}:$/i;

/** The list that a sentence announces: 持ち物は次のとおりです, 次の書類をご提出ください, please send your child with: */
export function announcedField(sentence: string): Field | null {
  if (!LIST_FOLLOWS.test(sentence)) return null;
  if (/持たせない|持ってこない|持ち帰|禁止|\bnot\b/i.test(sentence)) return 'leaveAtHome';
  if (/書類|提出|\b(?:return|submit|forms)\b/i.test(sentence)) return 'handIn';
  return BRINGING.test(sentence) || /持ち物|\b(?:with|bring|need|wear|pack|bag)\b/i.test(sentence) ? 'bring' : null;
}
