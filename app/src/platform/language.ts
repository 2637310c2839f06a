import type { Language } from '@otayori/core/wire/account';
import { getCalendars, getLocales } from 'expo-localization';
import { spokenAmong } from './spoken';

export function deviceLanguage(): Language {
  return spokenAmong(getLocales().map((locale) => locale.languageTag));
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'Asia/Tokyo';
}
