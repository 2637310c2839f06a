import type { Language } from '@otayori/core/wire/account';
import { createInstance } from 'i18next';
import { deviceLanguage } from '../platform/language';

/** `one` is the English for a `count` of 1. */
type Phrase = Record<Language, string> & { one?: string };
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Blanks<Rest> : never;
type Values<P extends Phrase> = [Blanks<P['en']>] extends [never] ? [] : [Record<Blanks<P['en']>, string | number>];
export type Strings<Phrases extends Record<string, Phrase>> = <Key extends keyof Phrases & string>(
  key: Key,
  ...values: Values<Phrases[Key]>
) => string;

export const language: Language = deviceLanguage();

// Hermes has no Intl.PluralRules. i18next then tells 1 from the rest, which is all that these two languages need.
const i18n = createInstance({ lng: language, resources: {}, initAsync: false, interpolation: { escapeValue: false } });
void i18n.init();

/**
 * A feature's phrases, each in both languages, so that none can lack a translation. They load with the feature's
 * route. The compiler checks the keys and the names of the blanks.
 */
export function defineStrings<const Phrases extends Record<string, Phrase>>(
  feature: string,
  phrases: Phrases,
): Strings<Phrases> {
  for (const [key, phrase] of Object.entries(phrases)) {
    i18n.addResource(language, feature, key, phrase[language]);
    if (language === 'en' && phrase.one) i18n.addResource(language, feature, `${key}_one`, phrase.one);
  }
  return (key, ...[values]) => {
    // Most phrases have no blanks, and asking i18next for each is a good part of drawing a row.
    if (!values) return (phrases[key] as Phrase)[language];
    const count = (values as { count?: number }).count;
    return i18n.t(key as string, { ns: feature, count, replace: values });
  };
}
