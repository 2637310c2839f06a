import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Tags', ja: 'タグ' },
  newTag: { en: 'New tag', ja: '新しいタグ' },
  editTag: { en: 'Edit tag', ja: 'タグを編集' },
  name: { en: 'Tag name', ja: 'タグの名前' },
  count: { en: '{{count}} notices', one: '1 notice', ja: '{{count}}件' },
  empty: { en: 'No tags yet', ja: 'タグはまだありません' },
  emptyHint: {
    en: 'Tag notices by school, by lesson or “needs action”, and filter the list by them.',
    ja: '学校や習いごと、「要対応」などのタグで、おたよりを絞り込めます。',
  },
  deleteTitle: { en: 'Delete “{{name}}”?', ja: '「{{name}}」を削除しますか？' },
  deleteMessage: {
    en: 'The tag is taken off its notices. The notices stay.',
    ja: 'おたよりからこのタグが外れます。おたよりは残ります。',
  },
});
