import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Trash', ja: 'ごみ箱' },
  empty: { en: 'Trash is empty', ja: 'ごみ箱は空です' },
  hint: {
    en: 'A deleted notice stays here for {{days}} days, and is then erased with its files.',
    ja: '削除したおたよりは{{days}}日間ここに残り、その後ファイルごと消去されます。',
  },
  daysLeft: { en: '{{count}} days left', one: '1 day left', ja: 'あと{{count}}日' },
  restore: { en: 'Restore', ja: '戻す' },
  restoreNamed: { en: 'Restore {{title}}', ja: '{{title}}を戻す' },
  restored: { en: 'Restored “{{title}}”', ja: '「{{title}}」を戻しました' },
  erase: { en: 'Delete for ever', ja: '完全に削除' },
  eraseNamed: { en: 'Delete {{title}} for ever', ja: '{{title}}を完全に削除' },
  eraseQuestion: { en: 'Delete “{{title}}” for ever?', ja: '「{{title}}」を完全に削除しますか？' },
  emptyTrash: { en: 'Empty Trash', ja: 'ごみ箱を空にする' },
  emptyQuestion: { en: 'Delete {{count}} notices for ever?', ja: '{{count}}件のおたよりを完全に削除しますか？' },
  eraseMessage: {
    en: 'The pages and items are erased for the whole family. This cannot be undone.',
    ja: '画像や予定も、家族全員の分が消去されます。元には戻せません。',
  },
});
