import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Search', ja: '検索' },
  field: { en: 'Search notices', ja: 'おたよりを検索' },
  example: { en: 'e.g. 上履き, field trip', ja: '例：上履き、集合時間' },
  clear: { en: 'Clear', ja: '消す' },
  prompt: { en: 'Where was that written?', ja: 'あれ、どこに書いてあった？' },
  promptHint: {
    en: 'Type {{least}} or more characters to search the whole text of every notice.',
    ja: '{{least}}文字以上で、すべてのおたよりの本文から探します。',
  },
  none: { en: 'Nothing found', ja: '見つかりませんでした' },
  noneHint: { en: 'Try a shorter word, or another one.', ja: '短いことばや、別の言い方で探してみてください。' },
  found: { en: '{{count}} notices', one: '1 notice', ja: '{{count}}件' },
  hits: { en: '{{count}} matches', one: '1 match', ja: '{{count}}か所' },
});
