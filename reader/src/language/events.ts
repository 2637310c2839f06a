import { anyOf, pattern, words } from './pattern';

export const OCCASIONS = `
  遠足 旅行 合宿 キャンプ 林間学校 臨海学校 自然学校 移動教室 お泊まり お泊り おとまり 宿泊 校外学習 園外保育 見学 探検 体験 実習 参観 公開
  懇談 面談 面接 家庭訪問 個別相談 運動会 発表会 音楽会 学芸会 展覧会 作品展 文化祭 体育祭 合唱 コンクール コンサート リハーサル 総練習 予行
  始業式 終業式 修了式 卒業式 卒園式 入学式 入園式 式典 訓練 検診 健診 健康診断 検査 測定 テスト 試験 考査 模試 検定 学力調査 審査 試合 大会
  記録会 マラソン 持久走 駅伝 プール開き プール納め プールおさめ 着衣泳 水泳学習 水泳指導 水泳授業 水遊び 水あそび 祭り フェスタ フェスティバル バザー
  パーティー ピクニック ハイキング イベント ワークショップ セミナー 講座 講習 講演 教室 鑑賞 観劇 人形劇 撮影 掃除 清掃 除草 草取り 草刈り
  奉仕作業 資源回収 廃品回収 いもほり 芋掘り 芋ほり いも掘り 田植え 稲刈り もちつき 餅つき 豆まき ひな祭り 七夕 たなばた クリスマス ハロウィン
  夕涼み すいか割り 焼きいも やきいも たこあげ 書き初め 書きぞめ かきぞめ 衣替え 衣がえ 引き渡し 保育参加 一日保育 登校日 登園日 出校日
  つどい 集い おたのしみかい おはなしかい おわかれかい むしとり おでかけ 夜回り パトロール 説明会 総会 保護者会 誕生会 採寸 販売 登校再開
  給食開始 給食終了 給食最終 稽古始め 保育始め 保育はじめ オリエンテーション 遠征 練習会 納会 演奏会 上映 出前授業 交流 予防接種
  稽古 特訓 訪問 打合 衣装合わせ ごっこ 月見 節分 水泳 スケート スキー 登山 散歩 さんぽ 点検 開園 開校 観察会 講話 学級会 公演 本番 選考 入試
  出発式 壮行会 音楽鑑賞 収穫 種まき 苗植え 試食 縁日 花火 プレイデー 展示 即売 抽選 選挙 補習 特別授業 土曜授業 授業参観 フリー参観 慣らし保育 ラジオ体操 読書週間 総体 引っ越し ドッジボール バレーボール ソフトボール ボウリング ビンゴ 入所式 退所式 結団式 クッキング 一日入園 体験入園 計測 プールじまい 相撲 すもう 配布会 引継ぎ 飾り付け 試走`;
const ENGLISH_OCCASIONS = `
  trip visit excursion residential camp gala concert recital performance show play production assembly parade party festival fair
  bazaar sale conference meeting evening night morning workshop ceremony graduation test exam assessment match game tournament
  race run meet day week photo photograph drill disco picnic celebration orientation open_house service screening rehearsal
  skating swimming tea lesson session tour exhibition audition tryout fundraiser bee breakfast`;

/** Days without school or lessons: 振替休業日, 学級閉鎖, レッスンはお休み. */
export const CLOSURE = anyOf([
  pattern`${words('運休 休園 休校 休業 休所 休館 休講 休室 休会 閉庁 閉園 閉所 閉館 閉鎖 代休 振休 お休み 夏休み 冬休み 春休み 秋休み 盆休み 自由登園 家庭保育')}|(?<![分昼中業間])休み(?!時間|明け|中|前|帳)`,
  /(?:練習|レッスン|稽古|授業|保育|部活動?|教室)(?:[はが]ありません|は?なし|[はを]?(?:停止|休止))/,
  /\bno (?:after-school )?(?:school|class(?:es)?|lessons?|practice|clubs?)|pupil-free|\bclos(?:ed|ure)|half[- ]term|\b(?:holidays?|break|vacation|recess|inset|in-service)\b/,
]);

/** Days on which children come home early: 4時間授業, 午前保育, 13:10下校. */
export const EARLY_DISMISSAL = anyOf([
  /[1-5一二三四五] ?(?:時間|校時|時限)(?:授業|日課)|午前(?:中?授業|保育|日課|降園)|半日(?:保育|授業)|短縮(?:授業|日課|保育)|早帰り|給食後(?:下校|降園)/,
  /(?:一斉|集団)下校|\d{1,2}[:時](?:\d\d分?|半)?(?:頃|ごろ)?に? ?(?:完全)?(?:下校|降園)|[時分半] ?(?:下校|降園)|\d{1,2}時(?:\d\d分|半)?(?:まで)?の?お迎え(?=$|にご|です|とな|を?お願)|(?:下校|降園)(?:時[刻間])? ?\d/,
  /early (?:dismissal|release|finish|closure)|(?:school|class(?:es)?) (?:will )?(?:finish|end|close|be dismissed|dismiss)(?:e?s)? early|half[- ]day|minimum day/,
]);

/** 10時20分登校とします */
export const LATE_START =
  /\d{1,2}[:時](?:\d\d分?|半)?(?:登[校園])(?=と|に|です)|(?:始業|登[校園])(?:時[刻間])?を[^、。]{0,6}(?:遅らせ|繰り下げ)|(?:late|delayed) (?:start|opening)/i;

/** Words that name an event wherever they stand in a phrase. */
export const EVENT_WORD = pattern`${words(OCCASIONS)}`;
export const ENGLISH_EVENT_WORD = pattern`\b${words(ENGLISH_OCCASIONS)}s?\b`;

/** Endings that make a phrase an event's name: お楽しみ会, 離任式, 創立記念日. */
const EVENT_ENDING =
  /(?:(?<!機|社|自治|父母の|協議|教育委員|学習の機)会|(?<![形方様正公一書算])式|祭|展|戦|杯|(?<=.{3})(?<!計量|プリン|ゼリー|マグ|アルミ|プラ|透明|チック|ルト|の|紙)カップ|狩り|掘り|開き|納め|(?<!使い)始め|(?<!使い)はじめ|デー|スクール|ツアー|教育|指導|作業|練習|保育|授業|学習|レッスン|研修|(?<!\d)週間|タイム|記念日|ラリー|カフェ|シアター|合わせ|づくり|作り|遊び|あそび|つり|釣り|ショー|ライブ|フェア|ウォーク|リレー|講義|相談|拾い|の ?かい|の会)$/;

export function isEventName(name: string): boolean {
  return [EVENT_WORD, EVENT_ENDING, CLOSURE, EARLY_DISMISSAL, ENGLISH_EVENT_WORD].some((sign) => sign.test(name));
}

/** Public holidays, which every calendar has already. */
const HOLIDAY = pattern`^(?:${words(`
  元日 元旦 成人の日 建国記念の日 建国記念日 天皇誕生日 春分の日 昭和の日 憲法記念日 みどりの日 こどもの日 海の日 山の日 敬老の日 秋分の日
  スポーツの日 体育の日 文化の日 勤労感謝の日 国民の休日 振替休日 祝日 大晦日 冬至 夏至 立春
`)}|(?:けいろう|しゅうぶん|しゅんぶん|ぶんか|こども|うみ|スポーツ|きんろう ?かんしゃ|せいじん|こくみん)の ?(?:ひ|日|休日))$`;

/** What comes round every week, or concerns the staff alone. */
const ROUTINE = pattern`${words(`
  朝会 朝礼 児童集会 全校集会 音楽集会 委員会 クラブ 部活 カウンセラー 職員 研修 読み聞かせ 朝読書 リトミック 英語あそび 英語教室 体操教室 体育教室
  安全点検 定時退 校庭開放 園庭開放 あいさつ運動 登校指導 縦割り たてわり 放課後 評議員 運営協議会
`)}|\b(?:SC|ALT|SSW)\b|staff meeting`;

export function isRoutine(name: string): boolean {
  return HOLIDAY.test(name) || ROUTINE.test(name);
}

/** What a lunch menu lists. */
export const DISH = pattern`${words(`
  ごはん ご飯 パン 牛乳 みそ汁 味噌汁 スープ サラダ カレー シチュー うどん そば ラーメン スパゲ 丼 煮 焼き 揚げ あげ 炒め 和え あえ おひたし ゼリー ヨーグルト
  果物 くだもの 豆腐 フライ コロッケ ハンバーグ 汁
`)}`;

/** Events that parents attend, which are items of their own even as one line of a day's programme. */
export const FOR_PARENTS = /参観|懇談|総会|説明会|保護者会|講演会|面談|引き渡し訓練/;

/** A timetable's lessons, which are no events. */
export const LESSON = pattern`^(?:${words(`
  国語 算数 数学 理科 社会 生活 音楽 図工 美術 体育 保体 家庭 技術 技家 道徳 総合 学活 英語 外国語 書写 図書 こくご さんすう せいかつ おんがく ずこう
  たいいく どうとく がっかつ しょしゃ
`)}科?|[国算数理社生音図美体家道総英外書])(?:$|[ (・/:…])`;

/** What a lunch menu or a timetable says of a day without school lunch. */
export const PACKED_LUNCH = /お?弁当(?!箱|給食|なし|不要|[はも]?(?:いり|要り|必要あり|不要))/;

const CLOSURE_ITSELF = pattern`${CLOSURE}(?:日|期間|開始|です|の日)?(?:$|[(・、)~]| (?!.*${EVENT_WORD})|[にとで])`;

/** A name that is a closure, and not one that mentions it: 夏休み, but not 夏休みプール教室. */
export function isClosure(name: string): boolean {
  return CLOSURE_ITSELF.test(name);
}

/** Ways to speak of an event without its name: 3学期のはじめの日 is the day of the 始業式. */
export const ALSO_CALLED: [said: RegExp, event: RegExp][] = [
  [
    /新学期|学期の?(?:はじめ|始め|初め|最初|初日)|休み明け|first day/i,
    /始業式|保育(?:始め|はじめ)|登校再開|term (?:starts|begins)|first day/i,
  ],
  [/学期の?(?:最後|最終日|おわり|終わり)|last day/i, /終業式|修了式|term ends|last day/i],
  [/本番/, /発表会|音楽会|学芸会|運動会|コンクール|大会$/],
  [/出発/, /旅行|合宿|キャンプ|宿泊|林間|臨海|自然|移動教室|遠足/],
  [/試合/, /大会|戦/],
];

/** Things that go with a kind of event. It only settles a tie. */
export const GOES_WITH: [thing: RegExp, event: RegExp][] = [
  [/弁当|敷物|しきもの|シート|リュック|おやつ|しおり|雨具/, /遠足|見学|校外|園外|旅行|ハイキング/],
  [/エプロン|三角巾/, /調理|クッキング|もちつき|餅つき/],
  [/軍手|ぐんて|長[靴ぐ]|ながぐつ/, /[掘ほ]り|田植|稲刈|除草|作業|清掃/],
  [/雑巾|ぞうきん|上[履靴ばぐ]|通知表|宿題|ずきん|頭巾/, /始業式|掃除/],
  [/スリッパ|名札|保護者証/, /参観|懇談|面談|公開|説明会|保護者会|発表会/],
  [/水着|ゴーグル|水泳帽/, /プール|水泳|水遊び|スイミング/],
  [/体操[服着]|体育着|[赤紅]白帽|はちまき/, /運動会|体育|測定|マラソン|持久走/],
];

/** What comes before or stands in for an event, and is not meant by the event's bare name: 運動会総練習. */
export const REHEARSAL = /予行|練習(?!試合)|リハーサル|説明会|事前|準備|振替|代休|配[布付]/;

const ENDS_IN_EVENT = pattern`(?:${EVENT_WORD}|${EVENT_ENDING}|${CLOSURE})(?:日|の日)?$`;

/** Stricter than `isEventName`: 町探検 is an event, 探検ボード is not. */
export function endsInEvent(name: string): boolean {
  return ENDS_IN_EVENT.test(name);
}
