import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { en } from '@/locales/en';
import { ko } from '@/locales/ko';
import { languageKey } from './storageKeys';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own words. */
export const languageNames = { en: 'English', ko: '한국어' };
export const languageSchema = z.enum(['en', 'ko']);
type Language = z.infer<typeof languageSchema>;

/** Starts in the device's language, at once, so that every screen can translate. */
export function startTranslations() {
  if (Platform.OS === 'web') {
    i18next.on('languageChanged', (language) => {
      document.documentElement.lang = language;
      document.title = i18next.t('common.appName');
    });
  }
  void i18next.use(initReactI18next).init({
    lng: languageSchema.catch('en').parse(getLocales()[0]?.languageCode),
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native shows text as text.
    interpolation: { escapeValue: false },
  });
}

export async function restoreLanguage() {
  const chosen = languageSchema.safeParse(await AsyncStorage.getItem(languageKey));
  if (chosen.success) await i18next.changeLanguage(chosen.data);
}

export async function chooseLanguage(language: Language) {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(languageKey, language);
}
