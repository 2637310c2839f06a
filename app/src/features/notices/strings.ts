import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  empty: { en: 'No notices yet — add your first one.', ja: 'おたよりはまだありません。\n最初の1枚を追加しましょう。' },
  emptyHint: {
    en: 'Take a photo, and its dates, things to bring and deadlines are listed for you.',
    ja: '撮るだけで、予定・持ち物・提出物が並びます。',
  },
  photograph: { en: 'Photograph or pick one', ja: 'おたよりを取り込む' },
  sample: { en: 'Try a sample notice', ja: '見本のおたよりで試す' },
  searchField: { en: 'Search notices', ja: 'おたよりを検索' },
  filters: { en: 'Filter', ja: '絞り込み' },
  noMatch: { en: 'No notice fits all of these', ja: 'あてはまるおたよりがありません' },
  clearFilters: { en: 'Clear the filter', ja: '絞り込みを解除' },
  shown: { en: '{{count}} notices', one: '1 notice', ja: '{{count}}件のおたより' },
  tags: { en: 'Tags', ja: 'タグ' },
  trash: { en: 'Trash', ja: 'ごみ箱' },
  pinned: { en: 'Pinned', ja: 'ピン留め' },
  unseen: { en: 'New', ja: '未読' },
  duplicate: { en: 'Added twice?', ja: '重複？' },
  uploading: { en: 'Uploading', ja: '送信中' },
  processing: { en: 'Reading…', ja: '読み取り中…' },
  failed: { en: 'Failed', ja: '読み取り失敗' },
  pages: { en: '{{count}} pages', ja: '{{count}}ページ' },
});
