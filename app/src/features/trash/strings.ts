import { defineStrings } from '../../i18n/strings';

export const t = defineStrings('trash', {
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
});
