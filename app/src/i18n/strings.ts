import type { Language } from '@otayori/core/wire/account';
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

/**
 * A feature's phrases, each in both languages, so that none can lack a translation. They load with the feature's
 * route. The compiler checks the keys and the names of the blanks.
 */
export function defineStrings<const Phrases extends Record<string, Phrase>>(phrases: Phrases): Strings<Phrases> {
  return (key, ...[given]) => {
    const phrase = phrases[key] as Phrase;
    const values: Record<string, string | number> | undefined = given;
    if (!values) return phrase[language];
    const text = (language === 'en' && values.count === 1 && phrase.one) || phrase[language];
    return text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
  };
}
