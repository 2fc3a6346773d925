import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { messages } from './en';
import { formatNumber, setFormatLocale } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof messages };
  }
}

/** Text is English. `formatLocale`, a BCP 47 tag, decides how dates and numbers are written. */
export function initializeI18n(formatLocale: string, uses24HourClock?: boolean): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: messages } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  setFormatLocale(formatLocale, uses24HourClock);
  i18next.services.formatter?.add('number', (value: number) => formatNumber(value));
}
