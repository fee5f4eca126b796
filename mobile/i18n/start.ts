import { changeLanguage, use as withPlugin, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { appName } from '@/environment/settings';
import type { DeskTexts } from './deskTexts';
import { currentLanguage, preferredLanguage } from './language';
import { resources, type Texts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts & DeskTexts };
  }
}

export type TextKey = ParseKeys;

const defaultVariables = { app: appName };

/** Sets what `{{app}}` stands for. Choosing the same language again redraws the texts on screen. */
export function setServiceNameInTexts(name: string): void {
  if (defaultVariables.app === name) return;
  defaultVariables.app = name;
  void changeLanguage(currentLanguage());
}

export async function startTexts(): Promise<void> {
  await withPlugin(initReactI18next).init({
    resources,
    lng: await preferredLanguage(),
    fallbackLng: 'en',
    // React escapes what it draws.
    interpolation: { escapeValue: false, defaultVariables },
  });
}
