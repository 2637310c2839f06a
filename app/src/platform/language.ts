import type { Language } from '@otayori/core/wire/account';
import { getCalendars, getLocales } from 'expo-localization';

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'Asia/Tokyo';
}
