import { LIMITS } from '@otayori/core/limits';
import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Notice', ja: 'おたより' },
  photo: { en: 'Photo', ja: '写真' },
  screenshot: { en: 'Screenshot', ja: 'スクリーンショット' },
  pdf: { en: 'PDF', ja: 'PDF' },
  text: { en: 'Text', ja: '文章' },
  source: { en: '{{source}} · {{count}} pages', one: '{{source}} · 1 page', ja: '{{source}}・{{count}}ページ' },
  unchecked: { en: 'Nobody has checked this reading yet.', ja: '読み取った内容は、まだ確認されていません。' },
  noItems: { en: 'This notice has no dates or things to bring.', ja: 'このおたよりに、予定や持ち物はありません。' },
  moved: { en: '{{title}} moved to {{date}}', ja: '「{{title}}」を{{date}}に移しました' },
  seenBy: { en: 'Seen by {{names}}', ja: '既読 {{names}}' },
  notSeenBy: { en: 'Not yet: {{names}}', ja: '未読 {{names}}' },
  pin: { en: 'Pin', ja: 'ピン留め' },
  unpin: { en: 'Unpin', ja: 'ピン留めを外す' },
  pinned: { en: 'Pinned. It opens without a connection too.', ja: 'ピン留めしました。電波がなくても開けます。' },

  fullText: { en: 'Full text', ja: '全文' },
  matchOf: { en: '{{number}} of {{total}}', ja: '{{number}} / {{total}}件' },
  previousMatch: { en: 'Previous match', ja: '前の一致' },
  nextMatch: { en: 'Next match', ja: '次の一致' },

  shareOriginal: { en: 'Share original', ja: '元のファイルを共有' },
  whichFile: { en: 'Which page?', ja: 'どのページを共有しますか？' },
  readAgain: { en: 'Read again', ja: 'もう一度読み取る' },
  readAgainWhy: { en: 'Your edits and ticks are kept.', ja: '編集やチェックはそのまま残ります。' },
  betterEngine: {
    en: 'A better reader has arrived since this was read. Your edits and ticks are kept.',
    ja: 'より正確に読み取れるようになりました。編集やチェックはそのまま残ります。',
  },
  readAgainDone: { en: 'It has been read again', ja: '読み取り直しました' },
  delete: { en: 'Delete notice', ja: 'おたよりを削除' },
  deleteTitle: { en: 'Delete this notice?', ja: 'このおたよりを削除しますか？' },
  deleteMessage: {
    en: `It goes for the whole family, with its items and reminders. Trash keeps it for ${LIMITS.trashDays} days.`,
    ja: `家族全員の画面から、予定や通知と一緒に消えます。${LIMITS.trashDays}日間はごみ箱から戻せます。`,
  },
  deleted: { en: 'Notice deleted', ja: 'おたよりを削除しました' },
  inTrash: { en: 'This notice is in Trash.', ja: 'このおたよりはごみ箱にあります。' },
  restore: { en: 'Restore', ja: '元に戻す' },
});
