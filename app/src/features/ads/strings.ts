import { LIMITS } from '@otayori/core/limits';
import { defineStrings } from '../../i18n/strings';

const FREE = LIMITS.freeNoticesPerDay;

export const t = defineStrings({
  title: { en: 'One short ad', ja: '短い広告をひとつ' },
  ask: {
    en: `You have added today’s ${FREE} free notices. Watch an ad to add this one.`,
    ja: `今日の無料分（${FREE}件）を使い切りました。広告を見ると、このおたよりを追加できます。`,
  },
  watch: { en: 'Watch an ad', ja: '広告を見る' },
  waiting: {
    en: '{{count}} notices wait for an ad each, or for another day.',
    one: '1 notice waits for an ad, or for tomorrow.',
    ja: '{{count}}件が広告待ちです。明日の無料分でも進みます。',
  },
  loading: { en: 'Loading the ad…', ja: '広告を読み込んでいます…' },
  secondsLeft: { en: '{{count}} seconds to go', one: '1 second to go', ja: 'あと{{count}}秒' },
  verifying: { en: 'Thank you. One moment…', ja: 'ありがとうございます。確認しています…' },
  unavailable: { en: 'Try again later', ja: 'しばらくしてからお試しください' },
  unavailableWhy: {
    en: 'No ad could be shown, so the notice has not been added.',
    ja: '広告を表示できなかったため、おたよりはまだ追加されていません。',
  },
  sponsor: { en: 'Sponsor', ja: 'スポンサー' },
  learnMore: { en: 'Learn more', ja: 'くわしく見る' },
  tip: { en: 'Tip', ja: 'ヒント' },
  tipBag: {
    en: 'In the evening, Home begins with tomorrow’s bag for each child.',
    ja: '夕方になると、ホームのいちばん上に明日の持ち物が並びます。',
  },
  tipPin: {
    en: 'Pin the yearly plan, and it opens even without a connection.',
    ja: '年間予定表はピン留めしておくと、電波がなくても開けます。',
  },
  tipWeekly: {
    en: 'Add indoor shoes as a weekly thing, and they are in the bag every Monday.',
    ja: '上履きや給食袋は「毎週の持ち物」に。月曜日の準備に毎回並びます。',
  },
  tipRain: {
    en: 'Rained off? One tap moves an event and its things to the rain date.',
    ja: '雨で延期になったら、行事も持ち物もワンタップで予備日に移せます。',
  },
});
