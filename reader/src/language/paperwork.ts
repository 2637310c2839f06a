import { anyOf, madeOf, pattern, words } from './pattern';

/** The ending of a form's name: 参加票, 同意書, 口座変更届, 出欠. */
export const FORM = pattern`(?:(?<![図辞科清板読])書|票|届け?|願|(?:委任|承諾)状|(?<![発代公])表|用紙|書類|問診|調査|調べ|アンケート|(?<!ユニ)フォーム|出欠|出欠確認|しらべ|(?<!損じ)(?:はがき|葉書|ハガキ)|申込|申請|応募|エントリー|予約|返事|回答|登録|注文|(?:申込|注文|集金|月謝)(?:袋|封筒)|ひょう|同意|承諾|控え?)$`;

/** What may be handed in like a form, or carried like a thing: 健康観察カード, 作品. */
export const WORK =
  /(?:カード|シート|プリント|作品|短歌|俳句|標語|ポスター|作文|感想文|研究|課題|宿題|レポート|原稿|コメント|メッセージ|写真|検尿|尿|検査|検体|ファイル|あゆみ|写し|コピー|名簿|封筒|ワーク|ノート|ドリル|(?<!連絡|手|通)帳|清書)$/;

/** The ending of a payment's name: 給食費, バス代, 入館料, 積立金. */
export const PAYMENT =
  /(?:(?<![無資材飲燃原食時交世年])[費代料](?:用|金|等)?|(?<=[材食])費|(?<![年針料])金|月謝|謝礼|残高|ひよう|おかね)$/;

export const ENGLISH_PAPERWORK = pattern`\b${words(`
  form slip consent waiver application registration survey questionnaire order rsvp reply response contract agreement sign-up booking
  fee payment balance deposit tuition contribution donation cost money dues invoice report_card homework project essay entry entries
`)}s?\b`;

/** Money taken from the family's account: 引き落とし, 口座振替; never 振替休日. */
export const DEBIT =
  /引落|自動払込|(?<!授業の?|レッスンの?)振替(?!休|授業|レッスン|練習|保育|え?の?お休み|登[校園])(?<=(?:口座|[費代料金謝再]|回目?|分)の? ?振替)|振替(?:予定)?日|(?<=口座[^。]{0,6})振替|(?<=[費代料謝円][はを][^。]{0,18}に)振替(?=と|ま|さ|で)|direct debit|debited|withdrawn|deducted|auto-?pay/i;

/** Asking for money. */
export const PAYING =
  /支払|納入(?!が)|納付|お納め|納め[てる]|振込|入金|集金|徴収|(?<=[費代料円金][^。]{0,30})(?:いただき|お預かりし|申し受け)ます|(?<=[費代料円金][^。]{0,30})集め(?:ます|させ)|\bpa(?:y|id|yable)\b/i;

/** Asking for a reply or an application. */
export const APPLYING =
  /申込|申請|応募|募集|エントリー|予約|注文|受付|登録|\b(?:appl(?:y|ications?)|regist(?:er|ration)|sign[- ]up|(?<=(?:to|please) )book|booking|order|enrol)/i;

/** Asking for something to be handed in or answered. */
export const HANDING_IN = anyOf([
  /提出|お出し|出して|出しま|お渡し(?:く|願|いただ)|渡して|手渡し|お届け|届けて|お返し(?!(?:いた)?しま)|返して|返却(?!日)|返送|返信|回答|お答え|入力|送信|郵送|お送り|お寄せ|お申し出|ご一報|申し出て|回収|(?:ポスト|箱|ボックス|BOX)[へに](?:お?入れ)/,
  /お知らせ(?:ください|願|いただ)|ご?連絡(?:を?(?:ください|お願い)|願|して|いただ)|お伝えください|ご記入/,
  /\b(?:return|submit|hand(?:ed)? in|turn(?:ed)? in|send (?:in|back)|complete|sign|reply|respond|rsvp|let us know|confirm|fill)/,
]);

/** A word that makes its date a last day. */
export const DEADLINE_WORD =
  /締切|期限|(?:受付|募集|申込)終了|が最終日|必着|厳守|消印|\b(?:deadline|due|no later than|closing date|closes|close on)\b/i;

/** Names that say nothing alone on Home, and need their subject: 参加票, 申込書, 代金. */
export const BARE_NAME = madeOf(
  pattern`^(?:[おご]|この|本)|(?:\d{1,2}月|\d学期|[前後]期|今月|来月)分|${words(`
    参加 出欠 出席 希望 利用 購入 注文 申込 確認 同意 承諾 調査 回答 受講 出演 提出 必要 応募 募集 予約 申請 集金 会費 返事 返信 フォーム アンケート カード
    はがき 葉書 封筒 エントリー 受付 登録 支払 振込 納入 連絡 申し出 届け出 口座 振替 引落 締切 期限 期間 物 要 再 日 額 実 残 費 代 料 金 用 書 票 届 表 紙 袋 類 の
    rsvp sign up register apply pay _ form forms slip fee fees payment reply cost balance deposit
  `)}`,
);
