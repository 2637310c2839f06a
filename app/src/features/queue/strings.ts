import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  draft: { en: 'Not added yet', ja: '撮影の途中' },
  queued: { en: 'Queued', ja: '送信待ち' },
  uploading: { en: 'Uploading…', ja: '送信中…' },
  adRequired: { en: 'Waiting for an ad', ja: '広告の視聴待ち' },
  reading: { en: 'Reading…', ja: '読み取り中…' },
  refused: { en: 'Not added', ja: '追加できませんでした' },
  failed: { en: 'Failed', ja: '読み取れませんでした' },
  ready: { en: 'Ready to review', ja: '確認できます' },

  queuedWhy: {
    en: 'It is safe on this device, and will be uploaded and read when the connection returns.',
    ja: 'この端末に保存しました。つながったら自動で送信して読み取ります。',
  },
  uploadingWhy: { en: 'You can go on using the app meanwhile.', ja: 'ほかの画面に移っても続きます。' },
  readingWhy: { en: 'You can leave; the reading goes on.', ja: 'この画面を閉じても、読み取りは続きます。' },
  readingOffline: { en: 'The result will show when the connection returns.', ja: 'つながったら結果を表示します。' },
  elsewhere: {
    en: 'It is being sent from another of your devices. Open Otayori there to finish.',
    ja: 'ほかの端末から送信中です。その端末でアプリを開くと続きを送ります。',
  },
  leave: { en: 'Look later', ja: 'あとで見る' },
  chooseAnother: { en: 'Choose another', ja: '選び直す' },
  page: { en: 'Page {{number}}', ja: '{{number}}ページ目' },
  pageAction: { en: '{{action}}: {{page}}', ja: '{{page}}：{{action}}' },
  retake: { en: 'Retake', ja: '撮り直す' },
  replace: { en: 'Replace', ja: '差し替える' },
  drop: { en: 'Leave out', ja: '除く' },
  discardTitle: { en: 'Discard this notice?', ja: 'このおたよりを破棄しますか？' },
  discardMessage: {
    en: 'It will not be read, and its pages are removed.',
    ja: '読み取りは行わず、ページも削除します。',
  },
  gone: { en: 'This notice is not here', ja: 'おたよりが見つかりません' },
  goneWhy: {
    en: 'It may have been deleted, or not have reached this device yet.',
    ja: '削除されたか、まだこの端末に届いていないようです。',
  },
  toHome: { en: 'Go to Home', ja: 'ホームへ' },

  title: { en: 'New notices', ja: '新しいおたより' },
  progress: { en: '{{read}} of {{total}} read', ja: '{{total}}件中{{read}}件を読み取りました' },
  sheet: { en: 'Notice {{number}}', ja: '{{number}}件目' },
  review: { en: 'Review {{count}} notices', one: 'Review 1 notice', ja: '{{count}}件を確認する' },
  empty: { en: 'Nothing is waiting', ja: 'すべて確認しました' },
  emptyWhy: { en: 'Every notice has been read and reviewed.', ja: '読み取り待ち・確認待ちのおたよりはありません。' },

  drafts: {
    en: '{{count}} photos have not been added yet.',
    one: '1 photo has not been added yet.',
    ja: '撮影の途中の写真が{{count}}枚あります。',
  },
  goOn: { en: 'Continue', ja: '続ける' },
  stuck: {
    en: '{{count}} notices could not be read.',
    one: '1 notice could not be read.',
    ja: '読み取れなかったおたよりが{{count}}件あります。',
  },
  waitingOffline: {
    en: '{{count}} notices queued until you are online.',
    one: '1 notice queued until you are online.',
    ja: '{{count}}件が送信待ちです。つながったら送ります。',
  },
  underWay: { en: 'Reading {{count}} notices…', one: 'Reading 1 notice…', ja: '{{count}}件を読み取り中…' },
  unreviewed: {
    en: '{{count}} notices are ready to review.',
    one: '1 notice is ready to review.',
    ja: '確認待ちのおたよりが{{count}}件あります。',
  },
  startReview: { en: 'Review', ja: '確認する' },
  show: { en: 'Show', ja: '見る' },
});
