import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  everyone: { en: 'Everyone', ja: 'みんな' },
  childFilter: { en: 'Show for', ja: '子どもで絞り込む' },
  packed: { en: 'All packed', ja: '準備できました' },
  thingsFor: { en: 'Things for {{event}}', ja: '{{event}}の持ち物' },
  dueBy: { en: 'by {{time}}', ja: '{{time}}まで' },
  until: { en: 'until {{date}}', ja: '{{date}}まで' },
  weekly: { en: 'Every week', ja: '毎週' },
  noPaper: { en: 'Added by hand', ja: '手入力' },
  assignee: { en: '{{name}} will do it', ja: '担当 {{name}}' },
  tickedBy: { en: 'Done by {{name}}', ja: '{{name}}が完了' },
  ticked: { en: 'Done', ja: '完了' },
  forChild: { en: '{{title}} ({{name}})', ja: '{{title}}（{{name}}）' },
  rainDate: { en: 'Rain date', ja: '予備日' },
  closure: { en: 'Closed', ja: 'お休み' },
  earlyDismissal: { en: 'Early dismissal', ja: '早帰り' },
  weekday: { en: '{{name}}', ja: '({{name}})' },
});
