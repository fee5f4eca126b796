import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next, { changeLanguage } from 'i18next';

export type Language = 'tr' | 'en';
export const languageNames: Record<Language, string> = { tr: 'Türkçe', en: 'English' };

const KEY = 'language';

export function currentLanguage(): Language {
  return i18next.language === 'tr' ? 'tr' : 'en';
}

/** The one chosen in the app, or else the first of the device's languages that we speak. */
export async function preferredLanguage(): Promise<string> {
  const device = getLocales().find(({ languageCode }) => languageCode && languageCode in languageNames);
  return (await AsyncStorage.getItem(KEY)) ?? device?.languageCode ?? 'en';
}

export function chooseLanguage(language: Language): void {
  void changeLanguage(language);
  void AsyncStorage.setItem(KEY, language);
}
