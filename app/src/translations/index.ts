import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // Strings are drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

/** For code outside components, and for chats and threads, where `useTranslation` in each part is slow. */
export const { t } = i18next;
