import type { Language } from '@otayori/core/wire/account';

/** The first of the device's language tags (`ja-JP`) that the app speaks. */
export function spokenAmong(tags: readonly string[]): Language {
  return tags.map((tag) => tag.split('-')[0]).find((code) => code === 'ja' || code === 'en') ?? 'en';
}
