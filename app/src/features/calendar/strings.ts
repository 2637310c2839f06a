import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  addItem: { en: 'Add an item', ja: 'この日に足す' },
  freeDay: { en: 'Nothing on this day.', ja: 'この日は何もありません。' },
  print: { en: 'Print a week', ja: '1週間を印刷' },
  printHint: { en: 'A week fits on one A4 sheet, for the fridge.', ja: 'A4 1枚にまとめて印刷します。冷蔵庫にどうぞ。' },
  thisWeek: { en: 'This week', ja: '今週' },
  nextWeek: { en: 'Next week', ja: '来週' },
  chosenWeek: { en: 'The week of the chosen day', ja: '選んだ日の週' },
  wholeFamily: { en: 'Family', ja: 'みんな' },
});
