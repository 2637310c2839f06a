import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Children', ja: '子ども' },
  add: { en: 'Add a child', ja: '子どもを追加' },
  why: {
    en: 'Notices are then sorted by child, and rows for other grades folded away.',
    ja: 'だれのおたよりかを自動で分け、ほかの学年の予定はたたみます。',
  },
  name: { en: 'Child’s name', ja: '名前' },
  grade: { en: 'Grade', ja: '学年' },
  gradeHint: {
    en: 'For the school year from April {{year}}. It goes up by itself each April.',
    ja: '{{year}}年度の学年です。4月になると自動で進級します。',
  },
  noGrade: { en: 'Not set', ja: '未設定' },
  nursery: { en: 'Nursery and kindergarten', ja: '保育園・幼稚園' },
  elementary: { en: 'Elementary school', ja: '小学校' },
  secondary: { en: 'Junior and senior high', ja: '中学校・高校' },
  classes: { en: 'Nursery class', ja: 'クラス（園）' },
  classesExample: { en: 'e.g. ひよこ組, うさぎ組', ja: '例：ひよこ組、うさぎ組' },
  classesHint: {
    en: 'This year’s, then those of the coming years if you know them, with commas between.',
    ja: '来年度からのクラスも「、」で続けて書くと、4月に切り替わります。',
  },
  places: { en: 'Schools and lessons', ja: '園・学校・習いごと' },
  placesExample: { en: 'One on each line', ja: '1行にひとつずつ' },
  placesHint: {
    en: 'As their notices name them. A notice from one of them is marked as this child’s.',
    ja: 'おたよりの差出人と同じ名前にすると、この子のおたよりとして登録されます。',
  },
  deleteTitle: { en: 'Delete {{name}}?', ja: '「{{name}}」を削除しますか？' },
  deleteMessage: {
    en: 'Notices and items stay, without this name on them.',
    ja: 'おたよりや予定は残り、名前だけが外れます。',
  },
});
