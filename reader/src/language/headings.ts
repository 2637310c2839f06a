import { madeOf, pattern, words } from './pattern';

/** What opens a line of a list, or a heading: ・, ■, (1), 1., 一、, an emoji. */
export const BULLET =
  /^(?:(?:[・•·●○◯◎◇◆■□☐☑✓✔√▲△▼▽▶▷►★☆※*＊♪♫♦♢♡♥✿❀❖➤>〇✂×◉①-⑳❶-❿]|\p{Extended_Pictographic}\uFE0F?|[-–—~](?!\d)|\(\d{1,2}\)|\d{1,2}\)|\d{1,2}[.、](?!\d)|[一二三四五六七八九]、|[ロ口](?= )|口(?=[ぁ-んァ-ヺ])|\d (?=[^\d月火水木金土日年時(a-z]|日[時程に ]|[月火水木金土年時][^ 曜がの\d(])) ?)+/iu;

/** Marks that only decorate a heading or a name. */
export const ORNAMENT = /[●○◯◎◇◆■□▲△▼▽▶▷►★☆※*♪♫♦♡♥✿❀✂|_＿━─═]|\p{Extended_Pictographic}|\uFE0F|\u200D/gu;

/** What a title adds to its subject: 遠足(のお知らせ), 引き渡し訓練(の実施について). */
export const TITLE_FRAME = pattern`^(?:【[^】]{1,6}】 ?|(?:令和|平成|R)? ?[\d元]{1,4} ?年度 ?|(?:re|fwd?|subject|件名): ?)+|(?: ?\((?:お願い|お知らせ|(?:最終|ご)?案内|ご?依頼|通知|重要|再)\)|(?:について|に関する|に向けて|にあたって|に伴う|のしおり|だより)の?|[のと]? ?(?:お知らせ|ご?案内|お願い|お誘い|ご?連絡|要項|詳細)|[のと]?(?:実施|開催(?:決定)?|日程変更|日程|延期|変更|持ち物|参加者?募集)|[がを](?:始まります|募集します|ひらきます|開きます|行います|開催します|実施します|あります)|[!。 ]|\b(?:information|reminders?|letter|notice|update))+$`;

/** A rubber stamp beside a title. Its frame makes 回覧 read as 可覧 or 同覧. */
export const STAMP = /^(?:(?:.?覧|至急|家庭数|全戸配布)!* |回覧(?!板))+(?=..)/;

/** Headings that could stand over anything. */
export const EMPTY_HEADING = madeOf(
  pattern`[\d・、]{1,5}(?:月|がつ|学期末?)の?|今[月週後]の?|来[月週]の?|こんげつの|主な|当日の|これから|保健|ご?家庭への?|保護者の(?:方|皆様)への?|おうちの(?:方|かた)への?|${words(`
  _ と や ・ から より の  記 以上 お知らせ お願い ご案内 連絡 ご連絡 事項 その他 注意 諸注意 備考 予定 行事 日程 内容 詳細 概要 重要 流れ スケジュール 事務 担任 園 学校 保健室
  持ち物 提出物 日時 期間 について 回覧 お申込 申込 方法 プログラム タイム 当日 年間 月間 週 表 カレンダー 確認 大切な 各位
  looking_ahead mark coming_up dates for your diary important upcoming events reminders notes key calendar
`)}`,
);

/** The title of a paper that comes round regularly, and has no one subject. */
export const PERIODICAL =
  /だより|たより|通信|つうしん|新聞|ニュース|[月\d]号|予定|カレンダー|献立|時間割|週報|newsletter|\bnotes\b|\bnews\b|bulletin|calendar|term letter|weekly/i;

/** How a notice's title ends, or what it holds. */
export const TITLE_WORD = pattern`${PERIODICAL}|お知らせ|案内|について|お願い|のしおり|募集|始まります|要項|reminder|notice|information|letter`;

/** Whom the letter addresses: 保護者各位, Dear Families. */
export const ADDRESSEE = /(?:各位|[様殿]へ?|さまへ?|みなさんへ?|皆さまへ?|皆さんへ?)$|^(?:dear|to:|宛先)/i;

/** The line along which a reply slip is cut off. */
export const CUT_LINE =
  /(?<!\p{L})[きキ切] ?[りリ]? ?[とト取] ?[りリ] ?(?:線|せん)?(?![\p{L}、])|^切り取って|✂|cut (?:here|along)|tear[- ]off|detach/iu;

/** Parts of a paper or a web page whose days and things are not the family's business. */
export const IDLE_HEADING =
  /最近の(?:記事|投稿)|新着(?:記事|情報)|関連記事|人気の?記事|アーカイブ|過去の|バックナンバー|(?:今月|\d月)の(?:おやつ|うた|歌|献立|メニュー)|生まれの|お誕生日?おめでとう|お誕生(?:日|児|月)の|おめでとう|(?:活動|行事)報告|(?:recent|related) (?:posts|news)|birthdays?/i;

const SCHOOLS = words(`
  小学校 中学校 高等学校 高校 学校 学園 学院 幼稚園 幼稚舎 保育園 保育所 こども園 子ども園 こどもえん ナーサリー プリスクール 保育室 乳児園 乳児院 幼児園 ジュニアーズ 道場 柔道場 同好会 サークル 児童館 児童センター
  公民館 図書館 センター クラブ 倶楽部 教室 スクール スイミング アカデミー スタジオ 塾 ゼミ ゼミナール 道場 少年団 合唱団 自治会 町内会 町会 子ども会
  子供会 こども会 育成会 委員会 協議会 協会 連盟 父母の会 母の会 父母会 保護者会 後援会 PTA 学童 学童保育 育成室 バレエ 教育委員会
`);
const NAME_PART = '[^ 、。:;/|()「」【】<>]';

/** An organisation's name, with its owner before it and its parents' association after. */
export const ORGANISATION = pattern`(?:${NAME_PART}{1,12}(?:法人${NAME_PART}{0,10}|学園|[市区町村県都府]立) )?(?:${NAME_PART}{0,6}(?:こども園|保育園|スイミング|スクール|クラブ|FC)(?!長|だより|通信|生|の|保護者|活動|PTA)${NAME_PART}{2,10}|${NAME_PART}{2,6}(?:教室|塾) ${NAME_PART}{2,8}[堂館舎園会]|${NAME_PART}{1,24}${SCHOOLS})(?: ?(?:PTA|父?母の会|父母会|保護者会))?(?![だ通生]|活動)|(?<![a-z])(?!(?:summer|winter|welcome|no|after|to|at|the|our|dear) )(?:[a-z'’.&]+ ){1,5}(?:school|academy|preschool|kindergarten|nursery|college|club|centre|center|studio|elementary|primary|montessori)(?: (?:school|pta))?\b|\b[FS]C${NAME_PART}{2,10}(?: U-?\d+)?|${NAME_PART}{2,10}[FS]C\b`;

/** A post, before or after a name: 校長, 養護教諭. */
export const OFFICE_HOLDER =
  /(?:校|園|所|会|館|室|塾)長(?!先生|室)|主任|教諭|^担任|^講師|代表|主宰|文責|コーチ$|監督$|先生$/;
