import { LIMITS } from '@otayori/core/limits';
import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  takePhoto: { en: 'Take photo', ja: '写真を撮る' },
  choosePhotos: { en: 'Choose from photos/screenshots', ja: '写真・スクリーンショットから選ぶ' },
  importPdf: { en: 'Import PDF', ja: 'PDFを取り込む' },
  pasteText: { en: 'Paste text', ja: '文章を貼り付ける' },
  noPaper: { en: 'Item with no paper', ja: 'おたよりのない予定' },
  weekly: { en: 'Weekly thing', ja: '毎週の持ち物' },
  freeLeft: {
    en: '{{count}} free notices left today',
    one: '1 free notice left today',
    ja: '今日はあと{{count}}件、無料で追加できます',
  },
  noneLeft: { en: 'The next notice today needs a short ad', ja: '今日の次の1件には、短い広告の視聴が必要です' },
  offline: { en: 'Notices are queued until you are back online', ja: 'おたよりは、オンラインに戻ってから送信します' },

  text: { en: 'Text from a mail or chat', ja: 'メールやLINEの文章' },
  paste: { en: 'Paste', ja: '貼り付け' },
  read: { en: 'Read it', ja: '読み取る' },
  textTooLong: {
    en: 'This text is too long. Paste only the part with the dates.',
    ja: '文章が長すぎます。日付のある部分だけを貼り付けてください。',
  },
  pasteByHand: {
    en: 'Nothing could be pasted. Press and hold the box to paste.',
    ja: '貼り付けできませんでした。入力欄を長押しして貼り付けてください。',
  },

  notAdded: { en: 'Not added', ja: '追加できませんでした' },
  named: { en: '{{name}}: {{reason}}', ja: '{{name}}：{{reason}}' },
  emptyFile: { en: 'This file is empty.', ja: 'ファイルの中身が空です。' },
  tooMany: {
    en: `Up to ${LIMITS.batchSheets} files can be added at once. Add the other {{count}} afterwards.`,
    ja: `一度に追加できるのは${LIMITS.batchSheets}枚までです。残りの{{count}}枚は、あとで追加してください。`,
  },

  sortTitle: { en: '{{count}} sheets', one: '1 sheet', ja: '{{count}}枚のおたより' },
  allApart: { en: 'Each a notice', ja: '1枚ずつ別々' },
  allTogether: { en: 'All one notice', ja: 'まとめて1件' },
  position: { en: 'Notice {{notice}} · page {{page}}', ja: '{{notice}}件目・{{page}}ページ' },
  wholeNotice: { en: 'Notice {{notice}}', ja: '{{notice}}件目' },
  sheetNumber: { en: 'Sheet {{number}}', ja: '{{number}}枚目' },
  nextPage: { en: 'Next page', ja: '次のページ' },
  nextNotice: { en: 'Next notice', ja: '次のおたより' },
  addNotices: { en: 'Add {{count}} notices', one: 'Add 1 notice', ja: '{{count}}件を追加' },
});
