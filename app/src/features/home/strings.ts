import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  overdue: { en: 'Overdue', ja: '期限切れ' },
  today: { en: 'Today', ja: '今日' },
  thisWeek: { en: 'This week', ja: 'この1週間' },
  later: { en: 'Later', ja: 'その先' },
  noDate: { en: 'No date', ja: '日付なし' },
  allDone: { en: 'Nothing left to do', ja: 'いまは、やることなし' },
  allDoneHint: { en: 'When the next notice comes home, add it.', ja: '次のおたよりが届いたら、追加しましょう。' },
  addItem: { en: 'Add an item', ja: '予定や持ち物を足す' },

  bagTomorrow: { en: 'Tomorrow’s bag', ja: '明日のしたく' },
  bagToday: { en: 'Today’s bag', ja: '今日のしたく' },
  bagEmpty: { en: 'Nothing extra to pack.', ja: '特別な持ち物はありません。' },
  bagReady: { en: 'All packed', ja: '準備できました' },
  bagLeft: { en: '{{count}} left', ja: 'あと{{count}}個' },
  money: { en: 'Money to hand over: {{amount}}', ja: '持たせるお金 {{amount}}' },

  recoveryPrompt: {
    en: 'Save a recovery code, in case you lose this device.',
    ja: '機種変更に備える復元コード',
  },
  recoveryAction: { en: 'Get code', ja: '保存する' },

  done: { en: 'Done items', ja: '完了したもの' },
  doneEmpty: { en: 'Nothing is done yet', ja: '完了したものはまだありません' },
  doneEmptyHint: {
    en: 'What you tick on Home is kept here, and can be unticked.',
    ja: 'ホームでチェックしたものがここに残ります。チェックは外せます。',
  },
});
