import {createInstance, type i18n} from 'i18next';
import {getLocales} from 'react-native-localize';
import {en} from '../assets/languages/en';
import {ko} from '../assets/languages/ko';

export type Language = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    // Both languages are whole, and every other place to look slows each text.
    fallbackLng: false,
    load: 'currentOnly',
    resources: {en, ko},
    defaultNS: 'common',
    initAsync: false,
    // React renders values as text, and they must not expand as templates.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  return translator;
}
