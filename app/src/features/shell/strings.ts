import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  tabs: { en: 'Main', ja: 'メイン' },
  home: { en: 'Home', ja: 'ホーム' },
  calendar: { en: 'Calendar', ja: 'カレンダー' },
  notices: { en: 'Notices', ja: 'おたより' },
  family: { en: 'Family', ja: '家族' },
  search: { en: 'Search', ja: '検索' },
  settings: { en: 'Settings', ja: '設定' },
  offline: { en: 'Offline — changes will sync', ja: 'オフライン — 変更はあとで同期されます' },
  refused: {
    en: 'Your change to “{{subject}}” was not saved. {{reason}}',
    ja: '「{{subject}}」の変更は保存されませんでした。{{reason}}',
  },
  refusedUnnamed: { en: 'A change was not saved. {{reason}}', ja: '変更は保存されませんでした。{{reason}}' },
  chooseNotice: { en: 'The notice that you choose opens here.', ja: '選んだおたよりが、ここに開きます' },
  open: { en: 'Open', ja: '開く' },
  notFound: { en: 'Page not found', ja: 'ページが見つかりません' },
  notFoundHint: { en: 'There is nothing at this address.', ja: 'このアドレスのページはありません。' },
  toHome: { en: 'Go to Home', ja: 'ホームへ' },
  crashed: { en: 'This screen could not be shown', ja: '画面を表示できませんでした' },
  crashedHint: {
    en: 'Your notices are safe. Check your connection and try again.',
    ja: 'おたよりは消えていません。通信状況を確認して、もう一度お試しください。',
  },
});
