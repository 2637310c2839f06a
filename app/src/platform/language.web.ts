import type { Language } from '@otayori/core/wire/account';
import { spokenAmong } from './spoken';

// Not expo-localization, which works out every locale's number formats each time that it is asked.
export function deviceLanguage(): Language {
  return spokenAmong(navigator.languages);
}

export function deviceTimeZone(): string {
  return typeof Temporal === 'undefined' ? Intl.DateTimeFormat().resolvedOptions().timeZone : Temporal.Now.timeZoneId();
}
