import { use as withPlugin, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { appName } from '@/environment/settings';
import { preferredLanguage } from './language';
import { resources, type Texts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type TextKey = ParseKeys;

export async function startTexts(): Promise<void> {
  await withPlugin(initReactI18next).init({
    resources,
    lng: await preferredLanguage(),
    fallbackLng: 'en',
    // React escapes what it draws.
    interpolation: { escapeValue: false, defaultVariables: { app: appName } },
  });
}
